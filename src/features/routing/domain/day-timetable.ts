import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Line } from '@/features/network/domain/bundle';
import type { DayType } from '@/features/network/domain/day-type';

import { platformOf, platformsOf } from './platforms';
import type { Change } from './platforms';
import { SAME_LINE_CHANGE } from './rules';
import { mirrorRun } from './run';
import type { Run } from './run';
import { sameLineChangeStations } from './same-line-changes';
import { buildStopGraph } from './stop-graph';
import type { StopGraph } from './stop-graph';
import { typicalRuns } from './typical-runs';

/** One day type's trains, indexed for searching. */
export interface DayTimetable {
  readonly forward: StopGraph;
  /** With time running backwards: see `mirrorRun`. */
  readonly mirrored: StopGraph;
}

function runsOfLine(bundle: Bundle, line: Line, day: DayType): Run[] {
  const runs: Run[] = [];
  bundle.timetable.forEach((pattern, patternIndex) => {
    const { lineId, stationIds, offsets, starts } = pattern;
    if (lineId !== line.id) return;
    runs.push({
      lineId,
      stationIds,
      offsets,
      starts: starts[day],
      patternIndex,
    });
  });
  return runs.length > 0
    ? runs.filter(({ starts }) => starts?.length)
    : typicalRuns(bundle).filter(({ lineId }) => lineId === line.id);
}

function buildDayTimetable(bundle: Bundle, day: DayType): DayTimetable {
  const platforms = platformsOf(bundle);
  const changes = platforms.all.map(({ walks }) => [...walks]);
  const runs: Run[] = [];
  for (const line of bundle.lines) {
    const ofLine = runsOfLine(bundle, line, day);
    runs.push(...ofLine);
    for (const stationId of sameLineChangeStations(line, ofLine)) {
      const to = platformOf(platforms, stationId, line.id);
      changes[to.index].push({ to, minutes: SAME_LINE_CHANGE });
    }
  }
  const mirroredChanges = platforms.all.map((): Change[] => []);
  platforms.all.forEach((from) => {
    for (const { to, minutes } of changes[from.index]) {
      mirroredChanges[to.index].push({ to: from, minutes });
    }
  });
  return {
    forward: buildStopGraph(bundle, runs, changes),
    mirrored: buildStopGraph(bundle, runs.map(mirrorRun), mirroredChanges),
  };
}

const builtDays = oncePer<Bundle, Partial<Record<DayType, DayTimetable>>>(
  () => ({}),
);

export function dayTimetable(bundle: Bundle, day: DayType): DayTimetable {
  return (builtDays(bundle)[day] ??= buildDayTimetable(bundle, day));
}
