import { clamp } from './camera';
import { encloses, grown, holds, type Box, type Point } from './geometry';
import {
  createOccupancy,
  octagonOfBox,
  type Occupancy,
  type Octagon,
} from './occupancy';
import type { TextBlock } from './text-blocks';

export interface LabelRequest extends Point {
  readonly stationId: string;
  /** From the middle of the dot to the near edge of its name. */
  readonly reach: number;
  readonly isBold: boolean;
  /** Tries the left of its dot before the right. */
  readonly leansLeft?: boolean;
  /** The ways to set the name, best first. */
  readonly blocks: readonly TextBlock[];
}

export interface Caption {
  readonly text: string;
  readonly isBold: boolean;
  readonly box: Box;
  /** The edge that the text keeps to: the one nearest its dot. */
  readonly anchor: 'left' | 'center' | 'right';
  /** Clockwise about the middle of its box, in degrees. */
  readonly turn?: number;
}

export interface Label extends Caption {
  readonly stationId: string;
}

interface Spot {
  readonly request: LabelRequest;
  readonly label: Label;
  readonly shape: Octagon;
}

/** One order for every station keeps the names of a straight run on one side. */
const SIDES: readonly Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
  { x: -1, y: -1 },
];

const MIRRORED_SIDES = SIDES.map(({ x, y }) => ({ x: -x, y }));

/** Names side by side need more room than names one above the other. */
const WORD_GAP = 3;

function labelAt(
  request: LabelRequest,
  block: TextBlock,
  side: Point,
  frame: Box,
): Label {
  const reach = request.reach / Math.hypot(side.x, side.y);
  const beside = request.x + side.x * reach + ((side.x - 1) * block.width) / 2;
  // Above or below its dot, a name can slide along to stay in the frame.
  const canSlide = side.x === 0 && holds(frame, request);
  const left = canSlide
    ? clamp(beside, frame.left, frame.right - block.width - 0.01)
    : beside;
  const top = request.y + side.y * reach + ((side.y - 1) * block.height) / 2;
  return {
    stationId: request.stationId,
    text: block.text,
    isBold: request.isBold,
    box: { left, top, right: left + block.width, bottom: top + block.height },
    anchor: side.x === 0 ? 'center' : side.x > 0 ? 'left' : 'right',
  };
}

/**
 * Gives each name, in order, the first side of its dot that is free of lines,
 * dots and other names, moving an earlier name aside if that makes room. A name
 * with no such side is left out, unless a later request for its station fits.
 */
export function placeLabels(
  requests: readonly LabelRequest[],
  drawn: Occupancy,
  frame: Box,
): Label[] {
  const taken = createOccupancy<Spot>();
  const chosen = new Map<string, Spot>();

  const firstSpot = (
    request: LabelRequest,
    accept: (spot: Spot) => boolean,
  ): boolean =>
    (request.leansLeft ? MIRRORED_SIDES : SIDES).some((side) =>
      request.blocks.some((block) => {
        const label = labelAt(request, block, side, frame);
        const { box } = label;
        if (!encloses(frame, box)) return false;
        if (drawn.blocker(octagonOfBox(box))) return false;
        const { left, right } = grown(box, WORD_GAP);
        const shape = octagonOfBox({ ...grown(box, 1), left, right });
        return accept({ request, label, shape });
      }),
    );

  const take = (spot: Spot): boolean => {
    if (taken.blocker(spot.shape)) return false;
    taken.add(spot);
    chosen.set(spot.request.stationId, spot);
    return true;
  };

  const takeByMoving = (spot: Spot): boolean => {
    const earlier = taken.blocker(spot.shape);
    if (!earlier) return take(spot);
    taken.remove(earlier);
    if (take(spot)) {
      if (firstSpot(earlier.request, take)) return true;
      taken.remove(spot);
      chosen.delete(spot.request.stationId);
    }
    taken.add(earlier);
    return false;
  };

  for (const request of requests) {
    if (chosen.has(request.stationId)) continue;
    if (!firstSpot(request, take)) firstSpot(request, takeByMoving);
  }
  return [...chosen.values()].map(({ label }) => label);
}
