import type { Station } from './bundle';
import { type Faults, type Network, repeatFaults } from './bundle-fault';
import { metresBetween } from './distance';

const MIN_METRES_APART = 100;
/** Further than this from a neighbour, a coordinate has been mistyped. */
const MAX_METRES_APART = 100_000;
/** 111 m of latitude: stations that are too close share a cell or touch. */
const CELL_DEGREES = 0.001;

type StationOf = (id: string) => Station;

function* membershipFaults(network: Network): Faults {
  const callingAt = new Map<string, string[]>();
  for (const { id } of network.stations) callingAt.set(id, []);
  for (const line of network.lines) {
    for (const id of line.stationIds) callingAt.get(id)?.push(line.id);
  }
  for (const [index, { id, lineIds }] of network.stations.entries()) {
    const claimed = [...lineIds].sort().join(', ');
    const actual = callingAt.get(id)?.sort().join(', ');
    if (claimed === actual) continue;
    const cause = `${id} names the lines ${claimed} but is on ${actual || 'none'}`;
    yield { path: ['stations', index], cause };
  }
}

function* transferFaults(network: Network, stationOf: StationOf): Faults {
  const walkName = (stationId: string, from: string, to: string): string =>
    `walk time at ${stationId} from line ${from} to line ${to}`;
  const walks = network.transfers.map((transfer) =>
    walkName(transfer.stationId, transfer.fromLineId, transfer.toLineId),
  );
  yield* repeatFaults(['transfers'], walks);
  for (const [index, transfer] of network.transfers.entries()) {
    const { stationId, fromLineId, toLineId } = transfer;
    const { lineIds } = stationOf(stationId);
    const path = ['transfers', index];
    const absent = [fromLineId, toLineId].find((id) => !lineIds.includes(id));
    if (absent) yield { path, cause: `${stationId} is not on line ${absent}` };
    if (fromLineId === toLineId) {
      yield { path, cause: 'a transfer joins two different lines' };
    }
  }
  const stated = new Set(walks);
  for (const { id, lineIds } of network.stations) {
    for (const from of lineIds) {
      for (const to of lineIds) {
        const walk = walkName(id, from, to);
        if (from === to || stated.has(walk)) continue;
        yield { path: ['transfers'], cause: `there is no ${walk}` };
      }
    }
  }
}

function* cutOffFaults(network: Network, stationOf: StationOf): Faults {
  const stopsOf = new Map(
    network.lines.map((line) => [line.id, line.stationIds]),
  );
  // A set's loop also visits what is added to it on the way.
  const reached = new Set([network.lines[0].id]);
  for (const lineId of reached) {
    for (const id of stopsOf.get(lineId) ?? []) {
      stationOf(id).lineIds.forEach((other) => reached.add(other));
    }
  }
  for (const [index, { id, lineIds }] of network.stations.entries()) {
    if (reached.has(lineIds[0])) continue;
    const cause = `${id} is cut off: no change leads from its line ${lineIds[0]} to line ${network.lines[0].id}`;
    yield { path: ['stations', index], cause };
  }
}

function* strayFaults(network: Network, stationOf: StationOf): Faults {
  for (const { stationIds } of network.lines) {
    const stations = stationIds.map((id) => stationOf(id));
    for (let stop = 1; stop < stations.length; stop++) {
      const [previous, station] = [stations[stop - 1], stations[stop]];
      const metres = metresBetween(previous, station);
      if (metres <= MAX_METRES_APART) continue;
      const cause = `the neighbours ${previous.id} and ${station.id} are ${Math.round(metres / 1000)} km apart: check their coordinates`;
      yield { path: ['stations', network.stations.indexOf(station)], cause };
    }
  }
}

function* crowdingFaults({ stations }: Network): Faults {
  const furthestLat = Math.max(...stations.map(({ lat }) => Math.abs(lat)));
  const cellWidth = CELL_DEGREES / Math.cos((furthestLat * Math.PI) / 180);
  const cells = new Map<string, Station[]>();
  const inCell = (row: number, column: number): Station[] =>
    cells.get(`${row} ${column}`) ?? [];
  for (const [index, station] of stations.entries()) {
    const row = Math.floor(station.lat / CELL_DEGREES);
    const column = Math.floor(station.lng / cellWidth);
    const around = [row - 1, row, row + 1].flatMap((near) =>
      [column - 1, column, column + 1].flatMap((next) => inCell(near, next)),
    );
    for (const other of around) {
      const metres = metresBetween(station, other);
      if (metres >= MIN_METRES_APART) continue;
      const cause = `${station.id} is ${Math.floor(metres)} m from ${other.id}: stations must be at least ${MIN_METRES_APART} m apart`;
      yield { path: ['stations', index], cause };
    }
    cells.set(`${row} ${column}`, [...inCell(row, column), station]);
  }
}

/** The stations form one network, and stand where stations can. */
export function* stationFaults(network: Network): Faults {
  const stations = new Map(network.stations.map((each) => [each.id, each]));
  const stationOf: StationOf = (id) => stations.get(id) as Station;
  yield* membershipFaults(network);
  yield* transferFaults(network, stationOf);
  yield* cutOffFaults(network, stationOf);
  yield* strayFaults(network, stationOf);
  yield* crowdingFaults(network);
}
