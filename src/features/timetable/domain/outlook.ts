import type { ServiceTime } from '@/core/domain/minutes';
import type { Disruptions } from '@/features/closures/domain/conditions-on';
import type { NoTrain, Stoppage } from '@/features/closures/domain/stoppage';
import { addDays, type LocalTime } from '@/features/network/domain/calendar';
import { hasTimetable } from '@/features/network/domain/has-timetable';
import { holdsAt, type Departure } from '@/features/routing/domain/router';

import { stationsAhead, type Board } from './boards';
import { runningOn, shortEndOf } from './departures';
import { listedOn, stopsBoarding, type ListedTrain } from './listed-trains';

/** A board may also lack trains because the timetable never gave it any. */
export type Lack = NoTrain | { readonly reason: 'notPublished' | 'noneToday' };

/** What a rider on a platform can expect. */
export type Outlook =
  | {
      readonly lack: null;
      /** One that leaves this very minute counts. */
      readonly next: Departure;
      /** The train after it, or why that one is missing. */
      readonly then: Departure | NoTrain;
    }
  | {
      readonly lack: Lack;
      /** Today's first after a stoppage. */
      readonly next: Departure | null;
      /** Looked up only when no train is left today. */
      readonly tomorrow: ServiceTime | Stoppage | null;
    };

/** Takes in the notices that prolong a stoppage. */
function prolonged(stoppage: Stoppage, all: readonly Stoppage[]): Stoppage {
  const placeOf = (it: Stoppage): string =>
    [it.reason, it.lineIds, it.stationIds].join(' ');
  const sequel = all.find(
    (it) => placeOf(it) === placeOf(stoppage) && holdsAt(it, stoppage.until),
  );
  return sequel
    ? prolonged({ ...stoppage, until: sequel.until }, all)
    : stoppage;
}

/** The first of these trains that runs, and what takes away those before it. */
function firstOf(
  trains: readonly ListedTrain[],
  stoppages: readonly Stoppage[],
): { train?: Departure; stoppage?: Stoppage } {
  const train = trains.find(({ lostTo }) => !lostTo);
  const lost = train ? trains.slice(0, trains.indexOf(train)) : trains;
  // An express or a short train can be lost while the ordinary ones keep coming.
  const stoppage = lost.find(
    (it) => !train || (!it.express && shortEndOf(it) === null),
  )?.lostTo;
  return { train, stoppage: stoppage && prolonged(stoppage, stoppages) };
}

function firstTomorrow(
  disruptions: Disruptions,
  board: Board,
  today: string,
): ServiceTime | Stoppage | null {
  const date = addDays(today, 1);
  const { train, stoppage } = firstOf(
    listedOn(disruptions, board, date),
    runningOn(disruptions, date).closures,
  );
  return train?.time ?? stoppage ?? null;
}

export function outlookAt(
  disruptions: Disruptions,
  board: Board,
  now: LocalTime,
): Outlook {
  const { closures } = runningOn(disruptions, now.date);
  const today = listedOn(disruptions, board, now.date);
  const left = today.filter(({ time }) => time >= now.time);
  const { train: next, stoppage } = firstOf(left, closures);
  if (next && stoppage) return { lack: stoppage, next, tomorrow: null };
  if (next) {
    const after = firstOf(left.slice(left.indexOf(next) + 1), closures);
    const then = after.stoppage ?? after.train ?? { reason: 'over' };
    return { lack: null, next, then };
  }
  if (today.length === 0 && !hasTimetable(disruptions.bundle, board.line.id)) {
    const [nextId] = stationsAhead(board);
    const holding = closures.find(
      (it) => holdsAt(it, now.time) && stopsBoarding(board, it, nextId),
    );
    return {
      lack: holding ? prolonged(holding, closures) : { reason: 'notPublished' },
      next: null,
      tomorrow: null,
    };
  }
  return {
    lack: stoppage ?? { reason: today.length > 0 ? 'over' : 'noneToday' },
    next: null,
    tomorrow: firstTomorrow(disruptions, board, now.date),
  };
}
