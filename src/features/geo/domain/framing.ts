import type { Position } from '@/features/network/domain/distance';

/** A centre and a span, in degrees. */
interface Region {
  readonly latitude: number;
  readonly longitude: number;
  readonly latitudeDelta: number;
  readonly longitudeDelta: number;
}

/** About a kilometre: a station with its streets. */
const LEAST_SPAN = 0.01;
const MARGIN = 1.2;

function extent(values: number[]): [middle: number, span: number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return [(low + high) / 2, Math.max(LEAST_SPAN, (high - low) * MARGIN)];
}

/** The view that holds these positions. */
export function regionAround(points: readonly Position[]): Region {
  const [latitude, latitudeDelta] = extent(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = extent(points.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
