import { parseServiceTime as at } from '@/core/domain/minutes';
import { metresBetween } from '@/features/network/domain/distance';
import { stationOf } from '@/features/network/domain/lookup';
import { routerFor } from '@/features/routing/domain/router';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import cases from './fixtures/doors.json';
import { tripQuestion } from './trip-question';

const walk = (pin, id) =>
  Math.round((metresBetween(pin, stationOf(bundle, id)) * 1.4) / 80) + 2;

// The best door times by any stations and trains, from a separate program.
test.each(cases)(
  '$trip.from.lat to $trip.to.lat on $trip.date',
  ({ trip, reach, setOff }) => {
    const answer = tripQuestion({ bundle, notices: [] }, trip);
    const lost = trip.at
      ? at(answer.reach) - at(reach)
      : at(setOff) - at(answer.setOff);
    expect(lost).toBeGreaterThanOrEqual(0);
    expect(lost).toBeLessThan(10);

    expect(at(answer.leave) - at(answer.setOff)).toBe(
      walk(trip.from, answer.from),
    );
    expect(at(answer.reach) - at(answer.arrive)).toBe(walk(trip.to, answer.to));
    expect(at(answer.setOff)).toBeGreaterThanOrEqual(at(trip.at ?? '00:00'));
    expect(at(answer.reach)).toBeLessThanOrEqual(at(trip.by ?? '47:59'));
    for (const leg of answer.legs) {
      const trains = routerFor(bundle).departures({
        day: { date: answer.date },
        stationId: leg.from,
      });
      expect(
        trains.some(
          (it) =>
            it.lineId === leg.line &&
            it.time === at(leg.depart) &&
            it.callsAtIds.includes(leg.to),
        ),
      ).toBe(true);
    }
  },
);
