import type { ServiceTime } from '@/core/domain/minutes';

import type { Access, Conditions } from '../request';
import { NEVER } from '../rules';
import { platformsOf } from './access';
import type { Indexes } from './indexes';
import { scan } from './scan';

export function arrivalsFrom(
  { platforms, serviceDays }: Indexes,
  conditions: Conditions,
  from: readonly Access[],
  time: ServiceTime,
): Map<string, ServiceTime> {
  const origins = platformsOf(platforms, from);
  const soonest = new Array<ServiceTime>(platforms.all.length).fill(NEVER);
  for (const { to, minutes } of origins) soonest[to.index] = time + minutes;

  for (const { forward, clockAhead } of serviceDays(conditions)) {
    scan(forward, {
      origins,
      goals: [],
      time: time + clockAhead,
      before: NEVER,
      maxTrains: NEVER,
      opposite: null,
      // The scan skips most stops, so each train is carried down its run here.
      onRide({ stop, start, passage: { closed } }, last) {
        const stops = forward.stopsOf[stop.runIndex];
        const end = Math.min(last, stops.length - 1);
        for (let position = stop.position + 1; position <= end; position++) {
          const { platform, offset } = stops[position];
          const arrival = start + offset - clockAhead;
          if (arrival >= soonest[platform.index]) continue;
          if (closed.length > 0 && closed.includes(position)) continue;
          soonest[platform.index] = arrival;
        }
      },
    });
  }

  const arrivals = new Map<string, ServiceTime>();
  for (let index = 0; index < soonest.length; index++) {
    const id = platforms.all[index].stationId;
    if (soonest[index] < (arrivals.get(id) ?? NEVER)) {
      arrivals.set(id, soonest[index]);
    }
  }
  return arrivals;
}
