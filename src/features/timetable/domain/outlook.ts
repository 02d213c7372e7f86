import type { ServiceTime } from '@/core/domain/minutes';
import type { Disruptions } from '@/features/closures/domain/conditions-on';
import { addDays, type LocalTime } from '@/features/network/domain/calendar';
import { hasTimetable } from '@/features/network/domain/has-timetable';
import {
  closedStations,
  holdsAt,
  suspendedStretch,
  type Closure,
  type Departure,
} from '@/features/routing/domain/router';

import type { Board } from './boards';
import { departuresOn, runningOn } from './departures';

/** What a rider on a platform can expect. */
export interface Outlook {
  /** The next few of today's. One that leaves this very minute counts. */
  readonly coming: readonly Departure[];
  /** Set while a closure keeps trains from this board. */
  readonly shut: Pick<Closure, 'effect' | 'until'> | null;
  /** Why nothing is coming. */
  readonly lack: 'notPublished' | 'noTrainsToday' | 'noMoreTrains' | null;
  /** Looked up only when nothing is coming. */
  readonly firstTomorrow: ServiceTime | null;
}

const TRAINS_AHEAD = 2;

function stopsBoarding(
  { station, line, towards }: Board,
  closure: Closure,
): boolean {
  const stretch = suspendedStretch(closure, line);
  if (!stretch) return closedStations(closure, line).includes(station.id);
  const here = line.stationIds.indexOf(station.id);
  const next = towards.id === line.stationIds[0] ? here - 1 : here + 1;
  return [here, next].every((it) => stretch.first <= it && it <= stretch.last);
}

/** Follows one closure into the next, to the minute when none holds. */
function shutFrom(
  closures: readonly Closure[],
  time: ServiceTime,
): Outlook['shut'] {
  const holding = closures.find((closure) => holdsAt(closure, time));
  if (!holding) return null;
  const { until } = shutFrom(closures, holding.until) ?? holding;
  return { effect: holding.effect, until };
}

export function outlookAt(
  disruptions: Disruptions,
  board: Board,
  now: LocalTime,
): Outlook {
  const { bundle } = disruptions;
  const running = runningOn(disruptions, now.date);
  const today = departuresOn(bundle, board, running);
  const coming = today
    .filter(({ time }) => time >= now.time)
    .slice(0, TRAINS_AHEAD);
  const shut = shutFrom(
    running.closures.filter((closure) => stopsBoarding(board, closure)),
    now.time,
  );
  if (coming.length > 0)
    return { coming, shut, lack: null, firstTomorrow: null };
  if (!hasTimetable(bundle, board.line.id)) {
    return { coming, shut, lack: 'notPublished', firstTomorrow: null };
  }
  const tomorrow = runningOn(disruptions, addDays(now.date, 1));
  return {
    coming,
    shut,
    lack: today.length > 0 ? 'noMoreTrains' : 'noTrainsToday',
    firstTomorrow: departuresOn(bundle, board, tomorrow).at(0)?.time ?? null,
  };
}
