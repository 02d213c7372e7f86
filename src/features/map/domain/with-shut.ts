import type { ServiceTime } from '@/core/domain/minutes';
import type { Line } from '@/features/network/domain/bundle';
import {
  closedStations,
  holdsAt,
  suspendedStretch,
  type Conditions,
} from '@/features/routing/domain/router';

import { stretchOf, type Diagram, type Stop } from './diagram';
import { scaled } from './geometry';
import { lengthOf, pointAlong } from './polyline';
import { scaledTrack, type Scene } from './scene';

/** In pixels: where only one line's platforms close, its cross is on its track. */
const PLATFORM_OFFSET = 11;

/** Crosses out the stations and stretches that are shut at a minute. */
export function withShut(
  scene: Scene,
  diagram: Diagram,
  { closures = [] }: Pick<Conditions, 'closures'>,
  time: ServiceTime,
): Scene {
  const holding = closures.filter((closure) => holdsAt(closure, time));
  if (holding.length === 0) return scene;
  const { scale, strokes } = scene;

  const gaps = diagram.tracks.flatMap((track, at) =>
    holding.flatMap((closure) => {
      const stretch = suspendedStretch(closure, track.line);
      if (!stretch) return [];
      const ids = track.line.stationIds;
      const { points } = stretchOf(
        track,
        ids[stretch.first],
        ids[stretch.last],
      );
      return { ...strokes[at], points: scaledTrack(points, scale) };
    }),
  );

  const isClosed = ({ station: { id } }: Stop, line: Line): boolean =>
    holding.some((closure) => closedStations(closure, line).includes(id));
  const stations = diagram.stops.flatMap((stop) => {
    const { id, lineIds } = stop.station;
    const tracks = lineIds.map(diagram.trackOf);
    const closed = tracks.filter(({ line }) => isClosed(stop, line));
    if (closed.length === tracks.length) return scaled(stop, scale);
    return closed.map((track) => {
      const ids = track.line.stationIds;
      const end = ids[ids[0] === id ? ids.length - 1 : 0];
      const away = scaledTrack(stretchOf(track, id, end).points, scale);
      return pointAlong(away, PLATFORM_OFFSET);
    });
  });

  // Between two stations, since those at a suspension stay open.
  const middles = gaps.map(({ points }) => {
    const at = Math.floor(points.length / 2);
    const hop = points.slice(at - 1, at + 1);
    return pointAlong(hop, lengthOf(hop) / 2);
  });
  return { ...scene, gaps, crosses: [...stations, ...middles] };
}
