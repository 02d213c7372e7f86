import type { Language } from '@/core/domain/language';

import { lineBadgeAt } from './badges';
import { clamp, fitted } from './camera';
import {
  stretchOf,
  type Diagram,
  type Track,
  type TrackPoint,
} from './diagram';
import { boxAround, grown, scaled, type Size } from './geometry';
import { labelRequestFor } from './label-request';
import { DETAIL_FROM } from './network-scene';
import { octagonAlong, type Occupancy } from './occupancy';
import { placeLabels } from './place-labels';
import { occupancyOf, occupyDisc } from './room';
import {
  BADGE_RADIUS,
  letteringFor,
  scaledTrack,
  type Badge,
  type Dot,
  type Picture,
  type Stroke,
} from './scene';
import { windowShownBy } from './window';

export interface RouteLeg {
  readonly lineId: string;
  readonly fromStationId: string;
  readonly toStationId: string;
}

const MAX_SCALE = 8;
const SIDE_PADDING = 56;
/** Below this scale the stations passed would merge into one. */
const PASSED_FROM = 1.3;
const RIDE_WIDTH = 5;
/** A name with no room beside its dot tries again this much further out. */
const DETOURS = [0, 8, 16, 24, 32, 44, 56];

/** The line's number, as near the middle of the ride as the dots allow. */
function badgeOn({ line }: Track, ride: Stroke, dots: Occupancy): Badge[] {
  const { points, id } = ride;
  const spot = points
    .slice(1)
    .map((point, index) => ({
      x: (point.x + points[index].x) / 2,
      y: (point.y + points[index].y) / 2,
      offCentre: Math.abs(index + 1 - points.length / 2),
    }))
    .sort((a, b) => a.offCentre - b.offCentre)
    .find((at) => !dots.blocker(octagonAlong(at, at, BADGE_RADIUS)));
  if (!spot) return [];
  const badge = lineBadgeAt(spot, line, id);
  occupyDisc(dots, badge);
  return [badge];
}

/** A journey fitted into a picture, over the dimmed network. */
export function routeScene(
  diagram: Diagram,
  legs: readonly RouteLeg[],
  picture: Size,
  language: Language,
): Picture {
  const rides = legs.map((leg) =>
    stretchOf(diagram.trackOf(leg.lineId), leg.fromStationId, leg.toStationId),
  );
  const down = clamp(picture.height / 9, 16, 60);
  const camera = fitted(
    boxAround(rides.flatMap(({ points }) => points)),
    {
      left: SIDE_PADDING,
      top: down,
      right: picture.width - SIDE_PADDING,
      bottom: picture.height - down,
    },
    MAX_SCALE,
  );
  const { scale } = camera;
  const strokeOf = (track: Track, id: string, isDimmed: boolean): Stroke => ({
    id,
    points: scaledTrack(track.points, scale),
    colour: track.line.colour,
    width: isDimmed ? clamp(scale * 1.5, 1.5, RIDE_WIDTH / 2) : RIDE_WIDTH,
    isHollow: false,
    isDimmed,
  });
  const ridden = rides.map((ride, at) => strokeOf(ride, `ride ${at}`, false));
  const rest = diagram.tracks.map((each) => strokeOf(each, each.line.id, true));

  const turningIds = new Set([
    legs[0].fromStationId,
    ...legs.map(({ toStationId }) => toStationId).reverse(),
  ]);
  const turns = [...turningIds].map((stationId, at): Dot => {
    const place = { stationId, ...scaled(diagram.stopOf(stationId), scale) };
    // The destination, second in the set, is a bull's-eye.
    return { ...place, radius: at < 2 ? 7 : 5.5, ringWidth: at === 1 ? 5 : 2 };
  });
  const isPassed = ({ stationId }: TrackPoint): boolean =>
    scale >= PASSED_FROM &&
    stationId !== undefined &&
    !turningIds.has(stationId);
  const passed = ridden.flatMap(({ points, colour: ring }) =>
    points.filter(isPassed).map(({ stationId = '', x, y }): Dot => {
      return { stationId, x, y, radius: 2.5, ringWidth: 1, ring };
    }),
  );

  const turnsRoom = occupancyOf([], turns);
  const badges = rides.flatMap((ride, at) =>
    badgeOn(ride, ridden[at], turnsRoom),
  );
  const drawn = occupancyOf(ridden, turns);
  for (const badge of badges) occupyDisc(drawn, badge);

  const lettering = letteringFor(language, 12);
  const request = (dot: Dot, isBold: boolean, detour = 0) =>
    labelRequestFor(
      diagram.stopOf(dot.stationId),
      { ...dot, radius: dot.radius + detour },
      { language, lettering, isBold, prefersShort: false },
    );
  const requests = [
    ...DETOURS.flatMap((by) => turns.map((dot) => request(dot, true, by))),
    ...(scale >= DETAIL_FROM.allNames ? passed : []).map((dot) =>
      request(dot, false, 2),
    ),
  ];
  const window = windowShownBy(camera, picture);
  const labels = placeLabels(requests, drawn, grown(window, -4));
  const [strokes, dots] = [
    [...rest, ...ridden],
    [...passed, ...turns],
  ];
  return { scene: { scale, strokes, dots, badges, labels, lettering }, window };
}
