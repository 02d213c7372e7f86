import { isInstant, isText, type RecordKind } from '@/core/domain/record-kind';

import { readLabel } from './trip-label';

interface Stamped {
  readonly id: string;
  readonly createdAt: string;
}

export interface FavouriteStation extends Stamped {
  readonly stationId: string;
}

export interface TripPair {
  readonly fromStationId: string;
  readonly toStationId: string;
}

export interface SavedTrip extends Stamped, TripPair {
  readonly label: string;
}

export const starKind: RecordKind<FavouriteStation> = {
  name: 'favourite-stations',
  format: 1,
  fields: { id: isText, createdAt: isInstant, stationId: isText },
  keyOf: ({ stationId }) => stationId,
};

/** A to B and B to A are different trips. */
export function tripKey({ fromStationId, toStationId }: TripPair): string {
  return `${fromStationId}/${toStationId}`;
}

export const savedTripKind: RecordKind<SavedTrip> = {
  name: 'saved-trips',
  format: 1,
  fields: {
    id: isText,
    createdAt: isInstant,
    fromStationId: isText,
    toStationId: isText,
    label: (label) => isText(label) && readLabel(label).isOk(),
  },
  keyOf: tripKey,
};

export function newestFirst<Item extends Stamped>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (a, b) =>
      Date.parse(b.createdAt) - Date.parse(a.createdAt) ||
      (a.id < b.id ? -1 : 1),
  );
}
