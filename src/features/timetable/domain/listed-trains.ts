import type { ServiceTime } from '@/core/domain/minutes';
import { oncePer } from '@/core/domain/once-per';
import type { Disruptions } from '@/features/closures/domain/conditions-on';
import type { Stoppage } from '@/features/closures/domain/stoppage';
import type { Bundle } from '@/features/network/domain/bundle';
import { serviceDayOn } from '@/features/network/domain/calendar';
import { NIGHT_ENDS } from '@/features/network/domain/night';
import {
  closedStations,
  holdsAt,
  suspendedStretch,
  type Conditions,
  type Departure,
} from '@/features/routing/domain/router';

import { stationsAhead, type Board } from './boards';
import { departuresOn, runningOn, type Running } from './departures';

/** A train that the timetable has, whether or not it runs. */
export interface ListedTrain extends Departure {
  /** Set if nobody can take it from this board. */
  readonly lostTo?: Stoppage;
}

/** Whether a stoppage closes a board's platform, or the track to a station ahead. */
export function stopsBoarding(
  { station, line }: Board,
  stoppage: Stoppage,
  nextCallId: string,
): boolean {
  const stretch = suspendedStretch(stoppage, line);
  if (!stretch) return closedStations(stoppage, line).includes(station.id);
  const hop = [station.id, nextCallId].map((id) => line.stationIds.indexOf(id));
  return Math.min(...hop) < stretch.last && Math.max(...hop) > stretch.first;
}

/**
 * The router has already dropped the train, so either it cannot be boarded or
 * every call ahead is shut, and with them the first.
 */
function causeOfLoss(
  board: Board,
  { time, callsAtIds: [nextCallId] }: Departure,
  stoppages: readonly Stoppage[],
): Stoppage | undefined {
  const begins = ({ from }: Stoppage): ServiceTime => Math.max(from, time);
  const isHere = (it: Stoppage) => stopsBoarding(board, it, nextCallId);
  const isAhead = (it: Stoppage) =>
    closedStations(it, board.line).includes(nextCallId);
  return stoppages
    .filter((it) => it.until > time && (isHere(it) || isAhead(it)))
    .sort(
      (a, b) =>
        begins(a) - begins(b) ||
        Number(isHere(b)) - Number(isHere(a)) ||
        b.until - a.until,
    )
    .at(0);
}

const unhindered = oncePer((running: Running): Conditions =>
  running.closures.length === 0 ? running : { day: running.day },
);

/** A date's own timetable already lacks a cancelled line, so its day type's stands in. */
function timetabled(bundle: Bundle, board: Board, running: Running) {
  const trains = departuresOn(bundle, board, unhindered(running));
  const isCancelled = running.closures.some(
    (it) =>
      it.reason === 'cancelled' &&
      it.lineIds.includes(board.line.id) &&
      holdsAt(it, NIGHT_ENDS),
  );
  if (!isCancelled) return trains;
  const { dayType } = serviceDayOn(bundle, running.day.date);
  return [
    ...trains.filter(({ isYesterdays }) => isYesterdays),
    ...departuresOn(bundle, board, { day: { dayType } }),
  ];
}

/** A train that is cut short keeps its time, and ends at one of its usual calls. */
function runsAmong(actual: readonly Departure[]): (it: Departure) => boolean {
  const byTime = new Map<ServiceTime, Departure[]>();
  for (const it of actual)
    byTime.set(it.time, [...(byTime.get(it.time) ?? []), it]);
  return ({ time, express, callsAtIds }) =>
    (byTime.get(time) ?? []).some(
      (it) => it.express === express && callsAtIds.includes(it.endsAtStationId),
    );
}

/** A date's trains, in order: those that run as they will run, and the rest with their reason. */
export function listedOn(
  disruptions: Disruptions,
  board: Board,
  date: string,
): ListedTrain[] {
  const { bundle } = disruptions;
  const running = runningOn(disruptions, date);
  const actual = departuresOn(bundle, board, running);
  if (running.closures.length === 0) return actual;
  const runs = runsAmong(actual);
  const lost = timetabled(bundle, board, running)
    .filter((planned) => !runs(planned))
    .map((train) => ({
      ...train,
      lostTo: causeOfLoss(board, train, running.closures),
    }));
  return [...actual, ...lost].sort((a, b) => a.time - b.time);
}

/** The stations ahead that a board's trains pass, or turn short of, at some time. */
export function closedAhead(board: Board, { closures }: Running): string[] {
  const closed = closures.flatMap((it) => closedStations(it, board.line));
  return stationsAhead(board).filter((id) => closed.includes(id));
}
