import type { Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Line, Station } from '@/features/network/domain/bundle';
import { lineOf, stationOf } from '@/features/network/domain/lookup';

import { boxAround, type Box, type Point } from './geometry';

type Layout = Bundle['schematic'];

export interface Stop extends Point {
  readonly station: Station;
  readonly shortName: Record<Language, string | undefined>;
  /** Of its first line. */
  readonly colour: string;
  readonly isInterchange: boolean;
  /** The lines that end here, with no branch of their number going on. */
  readonly endOf: readonly Line[];
}

/** A station on a track, or a bend if it has no id. */
export interface TrackPoint extends Point {
  readonly stationId?: string;
}

export interface Track {
  readonly line: Line;
  /** A shuttle that carries the number of an earlier line. */
  readonly isBranch: boolean;
  readonly points: readonly TrackPoint[];
}

/** A layout joined to the network, in grid units. */
export interface Diagram {
  /** Landmarks first, in the order in which names win. */
  readonly stops: readonly Stop[];
  readonly tracks: readonly Track[];
  readonly bounds: Box;
  readonly stopOf: (stationId: string) => Stop;
  readonly trackOf: (lineId: string) => Track;
}

function endsAt(line: Line, stationId: string, lines: Line[]): boolean {
  return (
    [line.stationIds[0], line.stationIds.at(-1)].includes(stationId) &&
    lines.every((other) => other === line || other.number !== line.number)
  );
}

/** A short name is how the data asks for a station to be named from afar. */
export function isSignposted({
  endOf,
  shortName,
  isInterchange,
}: Stop): boolean {
  const hasShortName = Boolean(shortName.fa ?? shortName.en);
  return endOf.length > 0 || (hasShortName && !isInterchange);
}

export function isLandmark(stop: Stop): boolean {
  return stop.isInterchange || isSignposted(stop);
}

/** The part of a track from one of its stations to another, in that order. */
export function stretchOf(track: Track, fromId: string, toId: string): Track {
  const [from, to] = [fromId, toId].map((id) =>
    track.points.findIndex(({ stationId }) => stationId === id),
  );
  const points = track.points.slice(Math.min(from, to), Math.max(from, to) + 1);
  return { ...track, points: from < to ? points : points.reverse() };
}

function stopsOf(bundle: Bundle, layout: Layout): Stop[] {
  // An end can also be named beside its line's number, so it waits.
  const rank = (stop: Stop): number => {
    if (stop.endOf.length > 0) return 1;
    return stop.isInterchange ? 2 : isSignposted(stop) ? 0 : 3;
  };
  return layout.stations
    .map(({ stationId, x, y, shortFa, shortEn }) => {
      const station = stationOf(bundle, stationId);
      const lines = station.lineIds.map((id) => lineOf(bundle, id));
      return {
        station,
        x,
        y,
        shortName: { fa: shortFa, en: shortEn },
        colour: lines[0].colour,
        isInterchange: lines.length > 1,
        endOf: lines.filter((line) => endsAt(line, stationId, lines)),
      };
    })
    .sort((a, b) => rank(a) - rank(b) || a.y - b.y || a.x - b.x);
}

function tracksOf(
  bundle: Bundle,
  layout: Layout,
  stopOf: Diagram['stopOf'],
): Track[] {
  return bundle.lines.map((line, index) => {
    const bends = layout.bends.filter(({ lineId }) => lineId === line.id);
    return {
      line,
      isBranch:
        bundle.lines.findIndex(({ number }) => number === line.number) < index,
      points: line.stationIds.flatMap((stationId) => [
        { stationId, x: stopOf(stationId).x, y: stopOf(stationId).y },
        ...bends
          .filter(({ afterStationId }) => afterStationId === stationId)
          .map(({ x, y }) => ({ x, y })),
      ]),
    };
  });
}

export function diagramWith(bundle: Bundle, layout: Layout): Diagram {
  const stops = stopsOf(bundle, layout);
  const byId = new Map(stops.map((stop) => [stop.station.id, stop]));
  const stopOf = (stationId: string): Stop => {
    const stop = byId.get(stationId);
    if (!stop) throw new Error(`The map has no station "${stationId}"`);
    return stop;
  };
  const tracks = tracksOf(bundle, layout, stopOf);
  const bounds = boxAround([...stops, ...layout.bends]);
  const trackOf = (lineId: string): Track =>
    tracks[bundle.lines.indexOf(lineOf(bundle, lineId))];
  return { stops, tracks, bounds, stopOf, trackOf };
}

/** The schematic. */
export const diagramOf = oncePer((bundle: Bundle) =>
  diagramWith(bundle, bundle.schematic),
);
