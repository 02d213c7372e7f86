import { aimed, fitted, type Camera } from '@/features/map/domain/camera';
import {
  boxAround,
  centreOf,
  grown,
  type Box,
} from '@/features/map/domain/geometry';
import type { Bundle } from '@/features/network/domain/bundle';

import { cityOf } from './city-diagram';
import { positionsOf, type Subject } from './subject';

/** The closest that each opens, in pixels per grid unit. A station has about a kilometre around it. */
const OPENING_SCALE = { city: 2.6, station: 46, street: 46, walk: 100 };
/** In pixels: room for a pin above, the zoom buttons beside, and the scale and the credit below. */
const MARGIN = { top: 44, side: 84, bottom: 72 };

/** The view of a subject in the part of the screen that is clear. */
export function openingOn(bundle: Bundle, subject: Subject, area: Box): Camera {
  const positions = positionsOf(bundle, subject);
  if (positions.length === 0) {
    return aimed({ x: 0, y: 0 }, centreOf(area), OPENING_SCALE.city);
  }
  const { left, right } = grown(area, -MARGIN.side);
  const [top, bottom] = [area.top + MARGIN.top, area.bottom - MARGIN.bottom];
  return fitted(
    boxAround(positions.map(cityOf(bundle).project)),
    { left, top, right, bottom },
    OPENING_SCALE[subject.kind],
  );
}
