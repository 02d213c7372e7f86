import { formatServiceTime, parseServiceTime } from '@/core/domain/minutes';
import { adviseTrip } from '@/features/advice/domain/advise-trip';
import { frozenBundle } from '@/testing/frozen-bundle';

import journeys from './fixtures/tehran-journeys.json';
import { wayByAnyTrains } from './way';

const clock = (time) => (time == null ? null : formatServiceTime(time));

test.each(journeys)('$from to $to on $day at $at', (row) => {
  const { from, to, day } = row;
  const time = parseServiceTime(row.at);
  const advice = adviseTrip(frozenBundle, {
    fromStationId: from,
    toStationId: to,
    days: { yesterday: day, today: day, tomorrow: day },
    when: { kind: 'leaveAt', time },
  })._unsafeUnwrap();
  const { journey } = advice.route;
  const soonest = wayByAnyTrains(frozenBundle, from, to).leaveAt(day, time);

  expect(row).toMatchObject({
    minutes: advice.minutes,
    transfers: journey.transfers,
    legs: journey.legs.map(
      (leg) => `${leg.lineId} ${leg.fromStationId} ${leg.toStationId}`,
    ),
    arrive: clock(journey.arrive),
    earliest: clock(soonest?.arrive),
    lastDeparture: clock(advice.lastDeparture),
  });
});
