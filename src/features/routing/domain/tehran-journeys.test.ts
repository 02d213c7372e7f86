import { formatServiceTime, parseServiceTime } from '@/core/domain/minutes';
import { frozenBundle } from '@/testing/frozen-bundle';

import journeys from './fixtures/tehran-journeys.json';
import { atStation, routerFor } from './router';

const router = routerFor(frozenBundle);
const clock = (time) => (time == null ? null : formatServiceTime(time));

test.each(journeys)('$from to $to on $day at $at', (row) => {
  const request = {
    from: atStation(row.from),
    to: atStation(row.to),
    day: { dayType: row.day },
    when: { kind: 'leaveAt', time: parseServiceTime(row.at) },
  };
  const { minutes, journey } = router.standardRoute(request);

  expect(row).toMatchObject({
    minutes,
    transfers: journey.transfers,
    legs: journey.legs.map(
      (leg) => `${leg.lineId} ${leg.fromStationId} ${leg.toStationId}`,
    ),
    arrive: clock(router.journey({ ...request, along: journey.legs })?.arrive),
    earliest: clock(router.journey(request)?.arrive),
    lastDeparture: clock(router.lastJourney(request)?.depart),
  });
});
