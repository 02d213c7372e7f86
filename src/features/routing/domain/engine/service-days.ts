import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import type { Minutes } from '@/core/domain/minutes';
import type { Bundle, SpecialService } from '@/features/network/domain/bundle';
import {
  addDays,
  serviceDayOn,
  specialServicesOnDate,
} from '@/features/network/domain/calendar';
import type { DayType } from '@/features/network/domain/day-type';

import type { Closure } from '../closure';
import type { Conditions } from '../request';
import { FOREVER } from '../rules';
import type { DayTimetable } from './day-timetable';
import { byLine, withObstacles } from './obstacles';
import type { Platforms } from './platforms';
import { stationsBeside } from './same-line-changes';
import { withSameLineChanges } from './stop-graph';
import type { StopGraph } from './stop-graph';

/** A day's trains under a request's conditions. A journey keeps to one. */
export interface ServiceDay extends DayTimetable {
  /** What its clock reads at the start of the request's day. */
  readonly clockAhead: Minutes;
}

/**
 * By a service day's own clock. One that outlasts the day never ends, or a line
 * with no timetable would offer a train days ahead.
 */
function closuresOnDay(
  closures: readonly Closure[],
  clockAhead: Minutes,
): Closure[] {
  const dayEnds = 2 * MINUTES_PER_DAY - clockAhead;
  return closures
    .filter(({ from, until }) => from < until && until > -clockAhead)
    .map((closure) => ({
      ...closure,
      from: Math.max(closure.from + clockAhead, -FOREVER),
      until: closure.until < dayEnds ? closure.until + clockAhead : FOREVER,
    }));
}

/** The one place that brings in yesterday's late trains. */
export function buildServiceDays(
  bundle: Bundle,
  platforms: Platforms,
  timetableOf: (dayType: DayType, specials: SpecialService[]) => DayTimetable,
  conditions: Required<Conditions>,
): ServiceDay[] {
  const { day, extraMinutes } = conditions;

  function apply(timetable: DayTimetable, clockAhead: Minutes): ServiceDay {
    const onDay = closuresOnDay(conditions.closures, clockAhead);
    const closures = byLine(bundle.lines, platforms, onDay);
    const beside = closures.flatMap(({ line, closed }) =>
      closed
        .flatMap(({ stationId }) => stationsBeside(line, stationId))
        .map((stationId) => platforms.of(stationId, line.id)),
    );
    const graph = (direction: 'forward' | 'mirrored'): StopGraph => ({
      ...withSameLineChanges(
        withObstacles(timetable[direction], closures, direction),
        beside,
      ),
      extraMinutes,
    });
    return {
      forward: graph('forward'),
      mirrored: graph('mirrored'),
      lastCall: timetable.lastCall,
      clockAhead,
    };
  }

  if ('dayType' in day) return [apply(timetableOf(day.dayType, []), 0)];
  const [today, yesterday] = [day.date, addDays(day.date, -1)].map((date) =>
    timetableOf(
      serviceDayOn(bundle, date).dayType,
      specialServicesOnDate(bundle, date),
    ),
  );
  return yesterday.lastCall > MINUTES_PER_DAY
    ? [apply(today, 0), apply(yesterday, MINUTES_PER_DAY)]
    : [apply(today, 0)];
}
