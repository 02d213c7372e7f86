import { frozenBundle } from '@/testing/frozen-bundle';

import {
  BLANK_FORM,
  filled,
  picked,
  settled,
  swapped,
  tripBetween,
  withLinkedEnds,
  typed,
} from './trip-form';

const TAJRISH = { kind: 'station', stationId: 'tajrish' };
const tripIn = (bundle, { from, to }, fix = null) =>
  tripBetween(bundle, from.end, to.end, fix);
const typedIn = (from, to) => typed(typed(BLANK_FORM, 'from', from), 'to', to);
const planned = (form) => settled(frozenBundle, form, ['from', 'to']);

it('moves on from From to an empty To, and closes after To', () => {
  expect(picked(BLANK_FORM, 'from', TAJRISH).openSide).toBe('to');
  expect(picked(BLANK_FORM, 'to', TAJRISH).openSide).toBeNull();
});

it('asks about From first, and then about To', () => {
  const form = planned(typedIn('Shahid', 'airport'));
  expect(form).toMatchObject({ openSide: 'from', from: { isAsking: true } });
  expect(picked(form, 'from', TAJRISH)).toMatchObject({
    openSide: 'to',
    to: { text: 'airport', isAsking: true },
  });
});

it('leaves To open when a late location fills From', () => {
  expect(filled(typed(BLANK_FORM, 'to', 'Kar'), 'from', TAJRISH).openSide).toBe(
    'to',
  );
});

it('swaps typed text and places too', () => {
  const trip = tripIn(
    frozenBundle,
    planned(swapped(typedIn('Tajrish', 'Pars Hospital'))),
  );
  expect(trip).toEqual({
    from: {
      kind: 'place',
      stationId: 'bustan-e-laleh',
      placeId: expect.any(String),
    },
    to: TAJRISH,
  });
});

it('asks again for a station that an update has removed', () => {
  const form = planned(
    filled(typedIn('', 'Karaj'), 'from', { ...TAJRISH, stationId: 'gone' }),
  );
  expect(form.openSide).toBe('from');
  expect(tripIn(frozenBundle, form)).toBeNull();
});

it.each([
  ['on its platform', 35.8047, 'same'],
  [
    '600 m from it',
    35.81,
    { from: { kind: 'rider', stationId: 'tajrish' }, to: TAJRISH },
  ],
])('to a station, from a rider %s', (_, lat, trip) => {
  const form = {
    from: { end: { ...TAJRISH, kind: 'rider' } },
    to: { end: TAJRISH },
  };
  expect(
    tripIn(frozenBundle, form, { lat, lng: 51.4335, accuracyMetres: 20 }),
  ).toEqual(trip);
});

it('gives a linked pin its station, and keeps the other end', () => {
  const form = withLinkedEnds(
    frozenBundle,
    filled(BLANK_FORM, 'from', TAJRISH),
    { toPin: '35.693,51.412' },
  );
  expect(tripIn(frozenBundle, form)).toEqual({
    from: TAJRISH,
    to: {
      kind: 'pin',
      stationId: 'hasan-abad',
      pin: { lat: 35.693, lng: 51.412 },
    },
  });
});

it.each([{ to: 'nowhere' }, { to: 'karaj', toPin: '95,51' }])(
  'asks for the end that %j fails to name',
  (params) => {
    expect(withLinkedEnds(frozenBundle, BLANK_FORM, params)).toMatchObject({
      openSide: 'to',
      to: { end: null, isAsking: true },
    });
  },
);
