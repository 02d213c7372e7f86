import { boxesMeet, type Box, type Point } from './geometry';

/**
 * A box with its corners cut at 45°: x + y and x - y are bounded too. It fits
 * a name, a dot and a stretch of track alike, so one test serves every pair.
 */
export interface Octagon extends Box {
  readonly sumFrom: number;
  readonly sumTo: number;
  readonly differenceFrom: number;
  readonly differenceTo: number;
}

export function octagonOfBox({ left, top, right, bottom }: Box): Octagon {
  return {
    left,
    top,
    right,
    bottom,
    sumFrom: left + top,
    sumTo: right + bottom,
    differenceFrom: left - bottom,
    differenceTo: right - top,
  };
}

/** Everything within `reach` of a stretch of track, or of one point. */
export function octagonAlong(a: Point, b: Point, reach: number): Octagon {
  const slant = reach * Math.SQRT2;
  return {
    left: Math.min(a.x, b.x) - reach,
    top: Math.min(a.y, b.y) - reach,
    right: Math.max(a.x, b.x) + reach,
    bottom: Math.max(a.y, b.y) + reach,
    sumFrom: Math.min(a.x + a.y, b.x + b.y) - slant,
    sumTo: Math.max(a.x + a.y, b.x + b.y) + slant,
    differenceFrom: Math.min(a.x - a.y, b.x - b.y) - slant,
    differenceTo: Math.max(a.x - a.y, b.x - b.y) + slant,
  };
}

function octagonsMeet(a: Octagon, b: Octagon): boolean {
  return (
    boxesMeet(a, b) &&
    a.sumFrom < b.sumTo &&
    b.sumFrom < a.sumTo &&
    a.differenceFrom < b.differenceTo &&
    b.differenceFrom < a.differenceTo
  );
}

export interface Occupant {
  readonly shape: Octagon;
}

/** What has been drawn where. A question costs the same on a map of any size. */
export interface Occupancy<Item extends Occupant = Occupant> {
  readonly add: (item: Item) => void;
  readonly remove: (item: Item) => void;
  /** Something in the way of a shape. */
  readonly blocker: (shape: Octagon) => Item | undefined;
}

const CELL_SIZE = 64;
const CELLS_PER_ROW = 1 << 16;
const cellAt = (pixels: number): number => Math.floor(pixels / CELL_SIZE);

function cellsUnder({ left, top, right, bottom }: Box): number[] {
  const keys: number[] = [];
  for (let row = cellAt(top); row <= cellAt(bottom); row++) {
    for (let column = cellAt(left); column <= cellAt(right); column++) {
      keys.push(row * CELLS_PER_ROW + column);
    }
  }
  return keys;
}

export function createOccupancy<
  Item extends Occupant = Occupant,
>(): Occupancy<Item> {
  const cells = new Map<number, Item[]>();
  return {
    add(item) {
      for (const key of cellsUnder(item.shape)) {
        const cell = cells.get(key);
        if (cell) cell.push(item);
        else cells.set(key, [item]);
      }
    },
    remove(item) {
      for (const key of cellsUnder(item.shape)) {
        cells.set(key, cells.get(key)?.filter((each) => each !== item) ?? []);
      }
    },
    blocker(shape) {
      const isInTheWay = (item: Item): boolean =>
        octagonsMeet(item.shape, shape);
      for (const key of cellsUnder(shape)) {
        const found = cells.get(key)?.find(isInTheWay);
        if (found) return found;
      }
      return undefined;
    },
  };
}
