import type { Faults, Network } from './bundle-fault';
import { metresBetween } from './distance';

const FURTHEST_METRES = 1000;

/** A slip in a number would send a rider to another part of town. */
export function* entranceFaults({ stations, entrances = [] }: Network): Faults {
  const byId = new Map(stations.map((station) => [station.id, station]));
  for (const [index, entrance] of entrances.entries()) {
    const station = byId.get(entrance.stationId) ?? entrance;
    const metres = Math.round(metresBetween(station, entrance));
    if (metres <= FURTHEST_METRES) continue;
    const cause = `it is ${metres} m from ${entrance.stationId}, which is over the limit of ${FURTHEST_METRES}`;
    yield { path: ['entrances', index], cause };
  }
}
