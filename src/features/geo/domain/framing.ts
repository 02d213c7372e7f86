import type { Station } from '@/features/network/domain/bundle';
import { metresBetween } from '@/features/network/domain/distance';

/** A centre and a span, in degrees. */
interface Region {
  readonly latitude: number;
  readonly longitude: number;
  readonly latitudeDelta: number;
  readonly longitudeDelta: number;
}

/** About two kilometres: a station with its neighbours. */
const LEAST_SPAN = 0.02;
const MARGIN = 1.2;

function extent(values: number[]): [middle: number, span: number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return [(low + high) / 2, Math.max(LEAST_SPAN, (high - low) * MARGIN)];
}

/** The view that holds these stations. */
export function regionAround(stations: readonly Station[]): Region {
  const [latitude, latitudeDelta] = extent(stations.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = extent(stations.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export interface ListedMarker {
  readonly station: Station;
  /** From the centre. Null for the centre itself, or when there is none. */
  readonly metres: number | null;
}

/** A list's way of centring on a station: it first, then the closest. */
export function outwardsFrom(
  stations: readonly Station[],
  centre: Station | undefined,
): ListedMarker[] {
  return stations
    .map((station) => ({
      station,
      metres:
        centre && station !== centre ? metresBetween(centre, station) : null,
    }))
    .sort((a, b) => (a.metres ?? -1) - (b.metres ?? -1));
}
