import type { Language } from '@/core/domain/language';

import { placeEndBadge } from './badges';
import { clamp } from './camera';
import { isLandmark, type Diagram, type Stop } from './diagram';
import {
  centreOf,
  EVERYWHERE,
  grown,
  holds,
  scaled,
  sizeOf,
  type Box,
  type Point,
} from './geometry';
import { labelRequestFor } from './label-request';
import { placeLabels, type LabelRequest } from './place-labels';
import { occupancyOf, occupyDisc } from './room';
import {
  BADGE_RADIUS,
  ENTRANCE_SIDE,
  letteringFor,
  scaledTrack,
  type Badge,
  type Dot,
  type Scene,
} from './scene';

export interface SceneOptions {
  readonly scale: number;
  readonly language: Language;
  /** The rider's text size, as a factor. */
  readonly textScale: number;
  readonly viewportWidth: number;
  /** Stations that are named first, at every scale. */
  readonly featuredIds?: readonly string[];
  /** Stations far from it are left out. For a map that is too large to name whole. */
  readonly window?: Box;
  readonly entrances?: readonly Point[];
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
export const END_ROOM = 31;

const SMALL_TEXT = { en: 10.5, fa: 11 };
const SCREEN_MARGIN = 3;
/** In pixels: a station this far outside a window may have its name inside. */
const NAME_REACH = 160;
const FURTHER_OUT = [18, 30, 45, 60];

function dotOf(stop: Stop, trackWidth: number, scale: number): Dot {
  return {
    stationId: stop.station.id,
    x: stop.x * scale,
    y: stop.y * scale,
    radius: stop.isInterchange ? trackWidth * 1.2 + 1 : trackWidth * 0.9,
    ringWidth: trackWidth * 0.42,
    ring: stop.isInterchange ? undefined : stop.colour,
  };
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
  const { scale, language, textScale, featuredIds = [], entrances } = options;
  const width = clamp(Math.min(scale * 1.3, 3 + scale * 0.35), 1.5, 7);
  const fontSize =
    scale < DETAIL_FROM.largerText * textScale ? SMALL_TEXT[language] : 13;
  const lettering = letteringFor(language, fontSize * textScale);

  const strokes = diagram.tracks.map(({ line, points, isBranch }) => ({
    id: line.id,
    points: scaledTrack(points, scale),
    colour: line.colour,
    width,
    isHollow: isBranch,
    isDimmed: false,
  }));
  const isDetailed = scale >= DETAIL_FROM.landmarks;
  const near = grown(options.window ?? EVERYWHERE, NAME_REACH);
  const isNear = (stop: Stop): boolean => holds(near, scaled(stop, scale));
  const stops = diagram.stops.filter(
    (stop) => (isDetailed || isLandmark(stop)) && isNear(stop),
  );
  const discOf = (stop: Stop): Dot => dotOf(stop, width, scale);
  const dots = stops.map(discOf);

  const drawn = occupancyOf(strokes, dots, grown(near, NAME_REACH));
  for (const entrance of entrances ?? []) {
    occupyDisc(drawn, { ...entrance, radius: ENTRANCE_SIDE / 2 });
  }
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

  const middle = centreOf(diagram.bounds).x;
  const request = (stop: Stop, disc: Dot | Badge): LabelRequest => ({
    ...labelRequestFor(stop, disc, {
      language,
      lettering,
      isBold: isLandmark(stop),
      prefersShort: isOverview,
    }),
    // From afar, ends are named inwards, away from the screen's edge and buttons.
    leansLeft: isOverview && stop.endOf.length > 0 && stop.x > middle,
  });
  const atRadius = (some: readonly Stop[], radius: number): LabelRequest[] =>
    some.map((stop) => request(stop, { ...discOf(stop), radius }));
  // Among streets, a station that is ringed by lines or entrances is named beyond them.
  const furtherOut = (some: readonly Stop[]): LabelRequest[] =>
    options.window && !isOverview
      ? FURTHER_OUT.flatMap((radius) => atRadius(some, radius))
      : [];
  const featuredStops = featuredIds.map(diagram.stopOf).filter(isNear);
  const featured = [
    ...atRadius(featuredStops, BADGE_RADIUS),
    ...furtherOut(featuredStops.slice(0, 1)),
  ];
  const others = (): LabelRequest[] => [
    ...stops
      .filter((stop) => !isOverview || isLandmark(stop))
      .map((stop) => request(stop, discOf(stop))),
    ...(entrances?.length ? furtherOut(stops) : []),
    // An end with no room beside its dot is named beside its line's number.
    ...ends.flatMap((stop, at) =>
      endBadges[at].map((badge) => request(stop, badge)),
    ),
  ];
  const requests = isDetailed ? [...featured, ...others()] : featured;
  const labels = placeLabels(requests, drawn, frame);
  const badges = endBadges.flat();
  return { scale, strokes, dots, badges, labels, lettering, entrances };
}
