import {
  isFlag,
  isInstant,
  isText,
  optional,
  type RecordKind,
} from '@/core/domain/record-kind';
import {
  STORED_ENDS_FIELDS,
  type StoredEnds,
} from '@/features/advice/domain/stored-ends';

import { readLabel } from './trip-label';

export interface Stamped {
  readonly id: string;
  readonly createdAt: string;
}

export interface FavouriteStation extends Stamped {
  readonly stationId: string;
}

export interface SavedTrip extends Stamped, StoredEnds {
  readonly label: string;
  /** Whether the rider chose the label. Absent from the first release's records. */
  readonly isNamed?: boolean;
}

export const starKind: RecordKind<FavouriteStation> = {
  name: 'favourite-stations',
  format: 1,
  fields: { id: isText, createdAt: isInstant, stationId: isText },
  keyOf: ({ stationId }) => stationId,
};

/** A to B and B to A are different trips, whatever places lie beyond. */
export function tripKey({ fromStationId, toStationId }: StoredEnds): string {
  return `${fromStationId}/${toStationId}`;
}

export const savedTripKind: RecordKind<SavedTrip> = {
  name: 'saved-trips',
  format: 1,
  fields: {
    id: isText,
    createdAt: isInstant,
    ...STORED_ENDS_FIELDS,
    isNamed: optional(isFlag),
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
