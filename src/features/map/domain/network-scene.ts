import type { Language } from '@/core/domain/language';

import { placeLineBadges, placeMinuteBadges } from './badges';
import { clamp } from './camera';
import { isLandmark, type Diagram, type Stop } from './diagram';
import { centreOf, scaled, sizeOf, type Box } from './geometry';
import { placeLabels } from './place-labels';
import {
  labelRequestFor,
  letteringFor,
  occupancyOf,
  occupyDisc,
  scaledTrack,
  type Dot,
  type Scene,
} from './scene';
import { colourOfMinutes, type MinutesByStation } from './time-bands';

export interface SceneOptions {
  readonly scale: number;
  readonly language: Language;
  /** The rider's text size, as a factor. */
  readonly textScale: number;
  readonly viewportWidth: number;
  readonly minutes?: MinutesByStation;
}

/** The scales, in pixels per grid unit, at which the map gains detail. */
export const DETAIL_FROM = {
  landmarks: 1.5,
  allNames: 4.6,
  largerText: 7,
  /** Every name has room here, so the map zooms no further. */
  closest: 18,
} as const;

const SCREEN_MARGIN = 3;

function dotOf(stop: Stop, trackWidth: number, options: SceneOptions): Dot {
  const { scale, minutes } = options;
  const at = { stationId: stop.station.id, ...scaled(stop, scale) };
  const radius = stop.isInterchange ? trackWidth * 1.2 + 1 : trackWidth * 0.9;
  const reachedIn = minutes?.get(at.stationId);
  if (reachedIn !== undefined) {
    const fill = colourOfMinutes(reachedIn);
    return { ...at, radius: radius + 0.5, ringWidth: 0.75, fill };
  }
  const ring = stop.isInterchange ? undefined : stop.colour;
  return { ...at, radius, ringWidth: trackWidth * 0.42, ring };
}

/** While the whole width of the map is on screen, so must its names be. */
function frameOf(bounds: Box, { scale, viewportWidth }: SceneOptions): Box {
  const isWhole = sizeOf(bounds).width * scale <= viewportWidth;
  const half = isWhole ? viewportWidth / 2 - SCREEN_MARGIN : Infinity;
  const middle = centreOf(bounds).x * scale;
  return {
    left: middle - half,
    right: middle + half,
    top: -Infinity,
    bottom: Infinity,
  };
}

/** The whole network at one scale, so that panning never moves a name. */
export function networkScene(diagram: Diagram, options: SceneOptions): Scene {
  const { scale, language, textScale, minutes } = options;
  const width = clamp(Math.min(scale * 1.4, 3 + scale * 0.35), 1.5, 7);
  const fontSize = scale < DETAIL_FROM.largerText * textScale ? 11 : 13;
  const lettering = letteringFor(language, fontSize * textScale);

  const strokes = diagram.tracks.map(({ line, points, isBranch }) => ({
    id: line.id,
    points: scaledTrack(points, scale),
    colour: line.colour,
    width,
    isHollow: isBranch,
    isDimmed: minutes !== undefined,
  }));
  const isDetailed = scale >= DETAIL_FROM.landmarks;
  const stops = diagram.stops.filter((stop) => isDetailed || isLandmark(stop));
  const dots = stops.map((stop) => dotOf(stop, width, options));
  const minuteBadges = minutes ? placeMinuteBadges(dots, minutes) : [];
  const marks = new Map([
    ...dots.map((dot) => [dot.stationId, dot.radius] as const),
    ...minuteBadges.map((badge) => [badge.id, badge.radius] as const),
  ]);
  const radiusAt = (stationId: string): number => marks.get(stationId) ?? 0;

  const drawn = occupancyOf(strokes, dots);
  for (const badge of minuteBadges) occupyDisc(drawn, badge, badge.id);
  const lineBadges = placeLineBadges(diagram, scale, radiusAt, drawn);

  const isNamed = (stop: Stop): boolean =>
    scale >= DETAIL_FROM.allNames || (isDetailed && isLandmark(stop));
  const requests = stops
    .filter(isNamed)
    .map((stop) =>
      labelRequestFor(
        stop.station,
        { ...scaled(stop, scale), radius: radiusAt(stop.station.id) },
        { language, lettering, isBold: isLandmark(stop) },
      ),
    );
  const labels = placeLabels(requests, drawn, frameOf(diagram.bounds, options));
  const badges = [...lineBadges, ...minuteBadges];
  return { strokes, dots, badges, labels, lettering };
}
