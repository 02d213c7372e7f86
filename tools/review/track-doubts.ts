import type { Line, Station } from '@/features/network/domain/bundle';
import type { Network } from '@/features/network/domain/bundle-fault';
import { metresBetween } from '@/features/network/domain/distance';

import { originOf } from '../build/origins';
import { byId, middleOf, pairsOf } from '../lists';
import { spotName } from '../tables/table-error';
import { hopName } from './directions';
import type { Doubts } from './doubt';

/** Suburban trains are twice as fast as the middle hop. */
const FASTEST = 2.5;
const SLOWEST = 1 / 6;
/** A right-angled corner is 1.4 times the straight way. */
const LONGEST_DETOUR = 2.2;

interface Hop {
  readonly from: Station;
  readonly to: Station;
  readonly metres: number;
  readonly minutes: number;
}

/** The minutes of a line's hops, by their names. */
export type MinutesOn = (line: Line) => ReadonlyMap<string, number>;

const kilometres = (metres: number): string => (metres / 1000).toFixed(1);
const describe = ({ from, to, metres, minutes }: Hop): string =>
  `${kilometres(metres)} km in ${minutes} minutes ${hopName(from.id, to.id)}`;

/** A station is off its line when the hops on both its sides say so. */
function strayCause(hops: readonly Hop[], speed: number): string | undefined {
  // A timetable's minutes are rounded.
  if (hops.every((it) => it.metres > (it.minutes + 1) * speed * FASTEST)) {
    return `trains would cover ${hops.map(describe).join(', and ')}`;
  }
  if (hops.length < 2) return undefined;
  const [before, after] = hops;
  const straight = metresBetween(before.from, after.to);
  const around = before.metres + after.metres;
  if (around > straight * LONGEST_DETOUR) {
    return `${before.from.id} and ${after.to.id} are ${kilometres(straight)} km apart, and ${kilometres(around)} km by way of it`;
  }
}

/** Holds the stations' positions and the trains' times against each other. */
export function* trackDoubts(network: Network, minutesOn: MinutesOn): Doubts {
  const stations = byId(network.stations);
  const tracks = network.lines.map((line) => {
    const minutesOf = minutesOn(line);
    const stops = line.stationIds.map((id) => stations.get(id) as Station);
    const hops = pairsOf(stops).map(([from, to]) => ({
      from,
      to,
      metres: metresBetween(from, to),
      minutes: minutesOf.get(hopName(from.id, to.id)) as number,
    }));
    return { line, stops, hops };
  });
  const speed = middleOf(
    tracks.flatMap(({ hops }) => hops.map((it) => it.metres / it.minutes)),
  );
  for (const { line, stops, hops } of tracks) {
    for (const [at, station] of stops.entries()) {
      const cause = strayCause(hops.slice(Math.max(at - 1, 0), at + 1), speed);
      if (!cause) continue;
      const index = network.stations.indexOf(station);
      const { file, row } = originOf(network.stations, index);
      yield {
        name: station.id,
        cause: `${station.id} is far off line ${line.id}: ${cause}. Check its lat, lng and order`,
        where: spotName(file, row),
      };
    }
    for (const hop of hops) {
      if (hop.metres >= (hop.minutes - 1) * speed * SLOWEST) continue;
      const cause = `line ${line.id} crawls ${describe(hop)}`;
      yield { name: `line-${line.id}-times`, cause };
    }
  }
}
