import type { Bundle } from './bundle';

/** What would stop the map from being drawn. Empty for a sound bundle. */
export function schematicFaults({
  stations,
  lines,
  schematic,
}: Pick<Bundle, 'stations' | 'lines' | 'schematic'>): string[] {
  const faults: string[] = [];
  const known = new Set(stations.map(({ id }) => id));
  const placed = new Set<string>();
  for (const { stationId } of schematic.stations) {
    if (!known.has(stationId)) {
      faults.push(`The map places an unknown station "${stationId}"`);
    } else if (placed.has(stationId)) {
      faults.push(`The map places station "${stationId}" twice`);
    }
    placed.add(stationId);
  }
  for (const id of known) {
    if (!placed.has(id)) faults.push(`Station "${id}" is not on the map`);
  }

  const departures = new Map(
    lines.map(({ id, stationIds }) => [id, new Set(stationIds.slice(0, -1))]),
  );
  for (const { lineId, afterStationId } of schematic.bends) {
    if (!departures.get(lineId)?.has(afterStationId)) {
      faults.push(
        `The map bends line "${lineId}" after "${afterStationId}", where it has no track`,
      );
    }
  }
  return faults;
}
