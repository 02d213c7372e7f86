import type { Minutes, ServiceTime } from '@/core/domain/minutes';

import type { TimedLeg, TrainToLetGo } from '../journey';
import type { Conditions, Sighting } from '../request';
import { NEVER } from '../rules';
import { describeLeg } from './describe-journey';
import type { Indexes } from './indexes';
import { CLEAR, passageFrom, stopsAtPosition } from './passage';
import { nextStart } from './run';
import type { ServiceDay } from './service-days';
import type { Stop } from './stop-graph';

/** No train is taken to be later than this. One may be a minute early by the rider's clock. */
const LATEST: Minutes = 20;
const EARLIEST: Minutes = 1;

interface Passing {
  readonly day: ServiceDay;
  readonly stop: Stop;
  readonly start: ServiceTime;
  /** At the platform, by the request's clock. */
  readonly time: ServiceTime;
}

/** The trains due at a platform in one direction, from a time up to another. */
function trainsBetween(
  { platforms, serviceDays }: Indexes,
  { lineId, stationId, towardsStationId, time, ...conditions }: Sighting,
  until: ServiceTime,
): Passing[] {
  const platform = platforms.find(stationId, lineId);
  if (!platform) return [];
  const found: Passing[] = [];
  for (const day of serviceDays(conditions)) {
    for (const stop of day.forward.stopsAt[platform.index]) {
      if (stop.run.towardsStationId !== towardsStationId) continue;
      const shift = stop.offset - day.clockAhead;
      let start = nextStart(stop.run, time - shift);
      while (start < NEVER && start + shift <= until) {
        found.push({ day, stop, start, time: start + shift });
        start = nextStart(stop.run, start + 1);
      }
    }
  }
  return found.sort((a, b) => a.time - b.time);
}

/**
 * The ride from a station to its end of the train that is due there nearest to
 * a time, with the timetable's own times. Null if none is due near.
 */
export function trainSighted(
  indexes: Indexes,
  sighting: Sighting,
): TimedLeg | null {
  const { time, callsAtIds = [] } = sighting;
  const since = { ...sighting, time: time - LATEST };
  const [train] = trainsBetween(indexes, since, time + EARLIEST)
    .filter(({ stop: { run, position } }) =>
      callsAtIds.every((id) => run.stationIds.indexOf(id) >= position),
    )
    .sort((a, b) => Math.abs(a.time - time) - Math.abs(b.time - time));
  if (!train) return null;
  const board = train.stop;
  const stops = train.day.forward.stopsOf[board.runIndex];
  const alight = stops[stops.length - 1];
  const depart = train.time;
  const arrive = depart + alight.offset - board.offset;
  const ride = { board, alight, passage: CLEAR, ready: depart, depart, arrive };
  return { ...describeLeg(ride, true, 0, 0), waitMinutes: null };
}

export function trainsToLetGo(
  indexes: Indexes,
  conditions: Conditions,
  leg: TimedLeg,
  since: ServiceTime,
): TrainToLetGo[] {
  if (leg.isRough || since >= leg.depart) return [];
  const { lineId, fromStationId: stationId, towardsStationId } = leg;
  const platform = { ...conditions, lineId, stationId, towardsStationId };
  const trains = trainsBetween(
    indexes,
    { ...platform, time: since },
    leg.depart - 1,
  );
  return trains.flatMap(({ day, stop, start, time }) => {
    const { stationIds, offsets } = stop.run;
    const passage = passageFrom(
      day.forward.obstacles[stop.runIndex],
      stop,
      start,
    );
    const goesOn = stationIds.some(
      (_, later) => later > stop.position && stopsAtPosition(passage, later),
    );
    if (!goesOn || !stopsAtPosition(passage, stop.position)) return [];
    const end = stationIds.indexOf(leg.toStationId);
    if (end < 0 || !stopsAtPosition(passage, end))
      return { time, isSlower: false };
    const arrive = time + offsets[end] - stop.offset;
    return arrive > leg.arrive ? { time, isSlower: true } : [];
  });
}
