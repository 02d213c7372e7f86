import { isText, optional, type RecordKind } from '@/core/domain/record-kind';
import type { Bundle } from '@/features/network/domain/bundle';

import {
  isPosition,
  stationEnd,
  type End,
  type Pin,
  type Side,
  type TripEnds,
} from './end';
import { namedPin } from './end-name';

/** A trip's ends as records hold them. */
export interface StoredEnds {
  readonly fromStationId: string;
  readonly toStationId: string;
  readonly fromPlaceId?: string;
  readonly toPlaceId?: string;
  readonly fromPin?: Pin;
  readonly toPin?: Pin;
}

function isPin(value: unknown): boolean {
  const { street } = Object(value);
  return (
    isPosition(value) &&
    (street == null || (isText(street.name) && optional(isText)(street.nameEn)))
  );
}

export const STORED_ENDS_FIELDS: RecordKind<StoredEnds>['fields'] = {
  fromStationId: isText,
  toStationId: isText,
  fromPlaceId: optional(isText),
  toPlaceId: optional(isText),
  fromPin: optional(isPin),
  toPin: optional(isPin),
};

export function areStoredEnds(value: unknown): value is StoredEnds {
  return Object.entries(STORED_ENDS_FIELDS).every(([field, check]) =>
    check(Object(value)[field]),
  );
}

/** Where the rider stands is stored as its station. */
export function storeEnds(bundle: Bundle, { from, to }: TripEnds): StoredEnds {
  return {
    fromStationId: from.stationId,
    toStationId: to.stationId,
    ...(from.kind === 'place' && { fromPlaceId: from.placeId }),
    ...(to.kind === 'place' && { toPlaceId: to.placeId }),
    ...(from.kind === 'pin' && { fromPin: namedPin(bundle, from.pin) }),
    ...(to.kind === 'pin' && { toPin: namedPin(bundle, to.pin) }),
  };
}

export function restoreEnds(stored: StoredEnds): TripEnds {
  function endAt(side: Side): End {
    const stationId = stored[`${side}StationId`];
    const placeId = stored[`${side}PlaceId`];
    const pin = stored[`${side}Pin`];
    if (placeId) return { kind: 'place', stationId, placeId };
    return pin ? { kind: 'pin', stationId, pin } : stationEnd(stationId);
  }
  return { from: endAt('from'), to: endAt('to') };
}
