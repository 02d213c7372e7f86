import type { Departure } from '../journey';
import type { Conditions } from '../request';
import type { Indexes } from './indexes';
import { CLEAR, passageFrom, stopsAtPosition } from './passage';
import type { Passage } from './passage';
import type { ServiceDay } from './service-days';
import type { Stop } from './stop-graph';

function departuresAt(day: ServiceDay, stop: Stop): Departure[] {
  const { run, position } = stop;
  const callsAfter = (passage: Passage): string[] =>
    run.stationIds.filter(
      (_, later) => later > position && stopsAtPosition(passage, later),
    );
  const usualCalls = callsAfter(CLEAR);
  const obstacles = day.forward.obstacles[stop.runIndex];
  const departures: Departure[] = [];
  for (const start of run.starts ?? []) {
    const time = start + stop.offset - day.clockAhead;
    const passage = passageFrom(obstacles, stop, start);
    if (time < 0 || !stopsAtPosition(passage, position)) continue;
    const isHindered = passage.last < CLEAR.last || passage.closed.length > 0;
    const callsAtIds = isHindered ? callsAfter(passage) : usualCalls;
    if (callsAtIds.length === 0) continue;
    departures.push({
      lineId: run.line.id,
      towardsStationId: run.towardsStationId,
      endsAtStationId: callsAtIds[callsAtIds.length - 1],
      callsAtIds,
      time,
      express: run.express,
      specialServiceId: run.specialServiceId,
      isYesterdays: day.clockAhead > 0,
    });
  }
  return departures;
}

export function departuresFrom(
  { platforms, serviceDays }: Indexes,
  conditions: Conditions,
  stationId: string,
): Departure[] {
  return serviceDays(conditions)
    .flatMap((day) =>
      platforms
        .at(stationId)
        .flatMap(({ index }) => day.forward.stopsAt[index])
        .flatMap((stop) => departuresAt(day, stop)),
    )
    .sort((a, b) => a.time - b.time);
}
