import { cancellation, notice } from '@/features/closures/testing/notices';
import { at } from '@/features/routing/domain/testing/small-network';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import { advise, SATURDAY } from './testing/ask';

const closed = (stationId, from, until) => ({
  notices: [notice(from, until, { effect: 'closed', stationIds: [stationId] })],
});
const suspended = (lineId, stationIds = [], from = '05:00') => ({
  notices: [
    notice(from, '23:59', {
      effect: 'suspended',
      lineIds: [lineId],
      stationIds,
    }),
  ],
});
const avoiding = (stationId) => ({ avoided: [{ stationId, date: SATURDAY }] });
const at8 = (trip, disruptions) =>
  advise(disruptions.bundle ?? bundle, trip, 'leaveAt', '08:00', disruptions);
const cancelling = (lineId) => ({
  bundle: { ...bundle, specialServices: [cancellation([lineId])] },
});

test.each([
  ['tajrish baharestan', 'closed', closed('baharestan', '05:00', '23:59')],
  ['tajrish baharestan', 'avoided', avoiding('baharestan')],
  ['tajrish parand', 'avoided', avoiding('shahed')],
  ['azadegan qaem', 'suspended', suspended('3')],
  [
    'tajrish saadi',
    'suspended',
    suspended('1', ['mirdamad', 'not-in-the-data-yet']),
  ],
  ['tajrish meydan-e-ketab', 'cancelled', cancelling('7')],
])(
  '%s has no train because it is %s, and is over only once the timetable is',
  (trip, reason, disruptions) => {
    const on = (kind, time) =>
      advise(disruptions.bundle ?? bundle, trip, kind, time, disruptions)
        .shortfall;
    expect(on('leaveAt', '08:00')).toMatchObject({
      kind: 'stopped',
      stoppage: { reason },
    });
    expect(on('arriveBy', '11:00')).toMatchObject({
      kind: 'stopped',
      stoppage: { reason },
    });
    expect(on('leaveAt', '23:55').kind).toBe('over');
  },
);

test('the reason is the stoppage that leaves no way, not the first that is met', () => {
  const notices = [
    { ...closed('tajrish', '07:00', '09:00').notices[0], id: 'morning' },
    { ...closed('baharestan', '09:00', '23:59').notices[0], id: 'rest' },
  ];
  expect(at8('tajrish baharestan', { notices }).shortfall.stoppage.id).toBe(
    'rest',
  );
});

test('a stoppage counts by the trip’s times, whatever the time is now', () => {
  const on = (time) =>
    advise(bundle, 'azadegan qaem', 'leaveAt', time, {
      ...suspended('3', [], '17:00'),
      now: '12:00',
    });
  expect(on('18:00').stoppages).toMatchObject([{ id: 'works' }]);
  expect(on('12:00').stoppages).toEqual([]);
});

test('a closed, cancelled or avoided change alters the journey, and passing through does not', () => {
  const reasons = (trip, disruptions) =>
    at8(trip, disruptions).stoppages.map(({ reason }) => reason);
  expect(
    reasons('tajrish baharestan', closed('imam-khomeini', '07:00', '14:00')),
  ).toEqual(['closed']);
  expect(reasons('tajrish baharestan', avoiding('imam-khomeini'))).toEqual([
    'avoided',
  ]);
  expect(reasons('towhid mahdiyeh', cancelling('7'))).toEqual(['cancelled']);
  expect(
    reasons('tajrish baharestan', closed('mellat', '07:00', '14:00')),
  ).toEqual([]);
});

test('a closed destination is not waited for on a platform, and offers a station that is sooner on foot', () => {
  const { shown, otherStation } = at8(
    'tajrish baharestan',
    closed('baharestan', '07:00', '14:00'),
  );
  expect(shown.journey.arrive).toBeGreaterThanOrEqual(at('14:00'));
  expect(shown.journey.arrive - shown.journey.setOff).toBeLessThan(75);
  expect(otherStation.side).toBe('to');
  expect(otherStation.journey.reach).toBeLessThan(at('09:10'));
});

test.each([
  ['javanmard-e-ghassab', suspended('1', ['shoush', 'shahr-e-rey'])],
  ['parand', suspended('1-parand')],
])(
  '%s, cut off, offers no station that is beyond the gap or out of reach',
  (stationId, disruptions) => {
    expect(at8(`tajrish ${stationId}`, disruptions)).toMatchObject({
      kind: 'shortfall',
      otherStation: null,
    });
  },
);
