import {
  ROAD_CLASSES,
  type RoadClass,
} from '@/features/network/domain/road-class';

import { METRES_PER_UNIT } from './city-diagram';

interface RoadLook {
  /** The scales, in pixels per grid unit, from which it is drawn and named. */
  readonly shownFrom: number;
  readonly namedFrom: number;
  /** Its width is these pixels, and these metres to scale. */
  readonly pixels: number;
  readonly metres: number;
}

export const ROAD_LOOKS: Record<RoadClass, RoadLook> = {
  expressway: { shownFrom: 0, namedFrom: 7, pixels: 1.2, metres: 20 },
  primary: { shownFrom: 2, namedFrom: 12, pixels: 1, metres: 17 },
  secondary: { shownFrom: 6, namedFrom: 20, pixels: 1, metres: 13 },
  tertiary: { shownFrom: 16, namedFrom: 60, pixels: 0.8, metres: 9 },
};

export function classesShownAt(scale: number): RoadClass[] {
  return ROAD_CLASSES.filter((it) => scale >= ROAD_LOOKS[it].shownFrom);
}

export function roadWidthAt(scale: number, roadClass: RoadClass): number {
  const { pixels, metres } = ROAD_LOOKS[roadClass];
  return pixels + (metres * scale) / METRES_PER_UNIT;
}
