import type { Position } from '@/features/network/domain/distance';

export type Side = 'from' | 'to';

export interface Pin extends Position {
  /** The nearest street, once it has been looked up; null if there is none. */
  readonly street?: { readonly name: string; readonly nameEn?: string } | null;
}

/**
 * One end of a trip. A point's `stationId` is the station that it leads to.
 * The rider's own holds no position, so that none can reach a link or a record.
 */
export type End = { readonly stationId: string } & (
  | { readonly kind: 'station' }
  | { readonly kind: 'place'; readonly placeId: string }
  | { readonly kind: 'pin'; readonly pin: Pin }
  | { readonly kind: 'rider' }
);

export type TripEnds = Readonly<Record<Side, End>>;

export function stationEnd(stationId: string): End {
  return { kind: 'station', stationId };
}

export function isPosition(value: unknown): value is Position {
  const { lat, lng } = Object(value);
  return (
    [lat, lng].every(Number.isFinite) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180
  );
}

/** To a tenth of a metre, which is all that a link or a record keeps. */
export function pinEnd(stationId: string, { lat, lng }: Position): End {
  const round = (degrees: number): number => Number(degrees.toFixed(6));
  return { kind: 'pin', stationId, pin: { lat: round(lat), lng: round(lng) } };
}

export function endsOf({ from, to }: TripEnds): TripEnds {
  return { from, to };
}

export function wayBack({ from, to }: TripEnds): TripEnds {
  return { from: to, to: from };
}

/** The same text for the same station or point, whichever station a point leads to. */
export function endKey(end: End): string {
  switch (end.kind) {
    case 'station':
      return `station ${end.stationId}`;
    case 'place':
      return `place ${end.placeId}`;
    case 'pin':
      return `pin ${end.pin.lat} ${end.pin.lng}`;
    case 'rider':
      return 'rider';
  }
}

export function isSameEnd(a: End, b: End): boolean {
  return endKey(a) === endKey(b);
}
