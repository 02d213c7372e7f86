import type { Language } from '@/core/domain/language';

import { placeEndBadge, placeMinuteBadges } from './badges';
import { clamp } from './camera';
import { isLandmark, type Diagram, type Stop } from './diagram';
import { centreOf, scaled, sizeOf, type Box } from './geometry';
import { placeLabels, type LabelRequest } from './place-labels';
import {
  BADGE_RADIUS,
  labelRequestFor,
  letteringFor,
  occupancyOf,
  occupyDisc,
  scaledTrack,
  type Badge,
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
  /** Stations that are named before all others. */
  readonly featuredIds?: readonly string[];
}

/** The scales, in pixels per grid unit, at which the map gains detail. */
export const DETAIL_FROM = {
  landmarks: 1.5,
  allNames: 4.6,
  largerText: 8,
  /** Every name has room here, so the map zooms no further. */
  closest: 18,
} as const;

/** In pixels: what the whole map keeps above and below its outermost dots. */
export const END_ROOM = 26;

const SMALL_TEXT = { en: 10.5, fa: 11 };
const SCREEN_MARGIN = 3;
/** The largest radius that a dot's minutes still cover. */
const UNDER_MINUTES = 7;
/** While colour means time, it must not also mean a line. */
const PLAIN_TRACK = '#C4C4C9';

function dotOf(stop: Stop, trackWidth: number, options: SceneOptions): Dot {
  const { scale, minutes } = options;
  const at = { stationId: stop.station.id, ...scaled(stop, scale) };
  const radius = stop.isInterchange ? trackWidth * 1.2 + 1 : trackWidth * 0.9;
  const reachedIn = minutes?.get(at.stationId);
  if (reachedIn !== undefined) {
    const fill = colourOfMinutes(reachedIn);
    return {
      ...at,
      radius: Math.min(radius + 0.5, UNDER_MINUTES),
      ringWidth: 0.75,
      fill,
    };
  }
  const ring = stop.isInterchange ? undefined : stop.colour;
  return { ...at, radius, ringWidth: trackWidth * 0.42, ring };
}

/** While the whole width of the map is on screen, so must its names be. */
function frameOf(bounds: Box, { scale, viewportWidth }: SceneOptions): Box {
  const isWhole =
    scale < DETAIL_FROM.allNames &&
    sizeOf(bounds).width * scale <= viewportWidth;
  const half = isWhole ? viewportWidth / 2 - SCREEN_MARGIN : Infinity;
  const middle = centreOf(bounds).x * scale;
  return {
    left: middle - half,
    right: middle + half,
    top: isWhole ? bounds.top * scale - END_ROOM : -Infinity,
    bottom: isWhole ? bounds.bottom * scale + END_ROOM : Infinity,
  };
}

/** The whole network at one scale, so that panning never moves a name. */
export function networkScene(diagram: Diagram, options: SceneOptions): Scene {
  const { scale, language, textScale, minutes } = options;
  const width = clamp(Math.min(scale * 1.3, 3 + scale * 0.35), 1.5, 7);
  const fontSize =
    scale < DETAIL_FROM.largerText * textScale ? SMALL_TEXT[language] : 13;
  const lettering = letteringFor(language, fontSize * textScale);

  const strokes = diagram.tracks.map(({ line, points, isBranch }) => ({
    id: line.id,
    points: scaledTrack(points, scale),
    colour: minutes ? PLAIN_TRACK : line.colour,
    width,
    isHollow: isBranch,
    isDimmed: false,
  }));
  const isDetailed = scale >= DETAIL_FROM.landmarks;
  const stops = diagram.stops.filter((stop) => isDetailed || isLandmark(stop));
  const dots = stops.map((stop) => dotOf(stop, width, options));
  const minuteBadges = minutes ? placeMinuteBadges(dots, minutes) : [];
  const discs = new Map<string, Dot | Badge>([
    ...dots.map((dot) => [dot.stationId, dot] as const),
    ...minuteBadges.map((badge) => [badge.id, badge] as const),
  ]);
  const discOf = (stop: Stop): Dot | Badge =>
    discs.get(stop.station.id) ?? dotOf(stop, width, options);

  const drawn = occupancyOf(strokes, dots);
  for (const badge of minuteBadges) occupyDisc(drawn, badge);
  const frame = frameOf(diagram.bounds, options);
  const isOverview = scale < DETAIL_FROM.allNames;
  // From afar, an interchange needs its room for its name.
  const ends = stops.filter(
    (stop) => stop.endOf.length > 0 && !(isOverview && stop.isInterchange),
  );
  const endBadges = ends.map((stop) =>
    stop.endOf.flatMap((line) =>
      placeEndBadge(diagram.trackOf(line.id), stop, discOf(stop), drawn, frame),
    ),
  );

  const request = (stop: Stop, disc: Dot | Badge): LabelRequest =>
    labelRequestFor(stop, disc, {
      language,
      lettering,
      isBold: isLandmark(stop),
      prefersShort: isOverview,
    });
  const featured = (options.featuredIds ?? []).map(diagram.stopOf);
  const requests = [
    ...featured.map((stop) =>
      request(stop, { ...discOf(stop), radius: BADGE_RADIUS }),
    ),
    ...stops
      .filter((stop) => !isOverview || isLandmark(stop))
      .map((stop) => request(stop, discOf(stop))),
    // An end with no room beside its dot is named beside its line's number.
    ...ends.flatMap((stop, at) =>
      endBadges[at].map((badge) => request(stop, badge)),
    ),
  ];
  const labels = isDetailed ? placeLabels(requests, drawn, frame) : [];
  const badges = [...endBadges.flat(), ...minuteBadges];
  return { strokes, dots, badges, labels, lettering };
}
