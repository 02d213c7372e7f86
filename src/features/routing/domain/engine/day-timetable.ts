import type { ServiceTime } from '@/core/domain/minutes';
import type {
  Bundle,
  Line,
  SpecialService,
  StopPattern,
} from '@/features/network/domain/bundle';
import type { DayType } from '@/features/network/domain/day-type';
import { hasTimetable } from '@/features/network/domain/has-timetable';

import type { Change, Platforms } from './platforms';
import { createRun, mirrorRun } from './run';
import type { Run } from './run';
import { sameLineChangeStations } from './same-line-changes';
import { buildStopGraph, withSameLineChanges } from './stop-graph';
import type { StopGraph } from './stop-graph';
import { typicalRuns } from './typical-runs';

/** One service day's trains, indexed for searching. */
export interface DayTimetable {
  readonly forward: StopGraph;
  /** With time running backwards: see `mirrorRun`. */
  readonly mirrored: StopGraph;
  /** When its last timetabled train ends. */
  readonly lastCall: ServiceTime;
}

function runsOfLine(
  bundle: Bundle,
  line: Line,
  dayType: DayType,
  specials: readonly SpecialService[],
): Run[] {
  const runsIn = (patterns: StopPattern[], serviceId?: string): Run[] =>
    patterns
      .filter(
        ({ lineId, starts }) =>
          lineId === line.id && starts[dayType].length > 0,
      )
      .map((it) => createRun(line, it, it.starts[dayType], serviceId));
  const ofLine = specials.filter(({ lineIds }) => lineIds.includes(line.id));
  const special = ofLine.flatMap(({ timetable, id }) => runsIn(timetable, id));
  if (ofLine.some(({ effect }) => effect === 'replaces')) return special;
  const usual = hasTimetable(bundle, line.id)
    ? runsIn(bundle.timetable)
    : typicalRuns(bundle, line);
  return [...usual, ...special];
}

function mirroredWalks({ all }: Platforms): Change[][] {
  const walks = all.map((): Change[] => []);
  for (const from of all) {
    for (const { to, minutes } of from.walks) {
      walks[to.index].push({ to: from, minutes });
    }
  }
  return walks;
}

export function buildDayTimetable(
  bundle: Bundle,
  platforms: Platforms,
  dayType: DayType,
  specials: readonly SpecialService[],
): DayTimetable {
  const graphOf = (runsByLine: Run[][], walks: Change[][]): StopGraph =>
    withSameLineChanges(
      buildStopGraph(platforms, runsByLine.flat(), walks),
      bundle.lines.flatMap((line, i) =>
        sameLineChangeStations(line, runsByLine[i]).map((stationId) =>
          platforms.of(stationId, line.id),
        ),
      ),
    );
  const runsByLine = bundle.lines.map((line) =>
    runsOfLine(bundle, line, dayType, specials),
  );
  const lastCallOf = ({ starts, offsets }: Run): ServiceTime =>
    starts ? starts[starts.length - 1] + offsets[offsets.length - 1] : 0;
  return {
    forward: graphOf(
      runsByLine,
      platforms.all.map(({ walks }) => walks),
    ),
    mirrored: graphOf(
      runsByLine.map((runs) => runs.map(mirrorRun)),
      mirroredWalks(platforms),
    ),
    lastCall: Math.max(0, ...runsByLine.flat().map(lastCallOf)),
  };
}
