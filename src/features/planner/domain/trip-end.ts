/** A station picked as From or To, and how the rider came to it. */
export type TripEnd = { readonly stationId: string } & (
  | { readonly source: 'station' }
  | { readonly source: 'location'; readonly metres: number }
  | {
      readonly source: 'place';
      readonly placeName: string;
      readonly metres: number;
    }
);

export type Side = 'from' | 'to';

export type TripEnds = Readonly<Record<Side, TripEnd | null>>;

export function stationEnd(stationId: string): TripEnd {
  return { source: 'station', stationId };
}
