import { DAY_TYPES } from '@/features/network/domain/day-type';
import { frozenBundle } from '@/testing/frozen-bundle';

import { agreementOn } from './testing/agreement';

// Every sixth origin by default; ROUTING_ALL_PAIRS=1 takes them all.
const stride = process.env.ROUTING_ALL_PAIRS ? 1 : 6;
const ids = frozenBundle.stations.map(({ id }) => id);
const origins = ids
  .map((from, i) => ({
    from,
    day: DAY_TYPES[(i + Math.floor(i / 6)) % 3],
    time: 300 + ((i * 397) % 1060),
  }))
  .filter((_, i) => i % stride === 0);
const agreements = Object.fromEntries(
  DAY_TYPES.map((dayType) => [
    dayType,
    agreementOn(frozenBundle, { day: { dayType } }),
  ]),
);

test.each(origins)(
  'every trip from $from on $day at minute $time agrees with brute force',
  (origin) => {
    const agreement = agreements[origin.day];
    const trips = ids
      .filter((id) => id !== origin.from)
      .map((to) => ({ ...origin, to }));
    trips.forEach((trip, i) => {
      agreement.standardRoute(trip);
      const journey = agreement.soonestArrival(trip);
      // These two ask the oracle about a new time for each trip.
      if (i % (stride * stride * 2) !== 0 && stride > 1) return;
      if (journey) agreement.leavesLast(journey, trip);
      agreement.latestStart(trip);
    });
  },
);
