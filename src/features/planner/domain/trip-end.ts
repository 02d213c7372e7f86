import { pinEnd, stationEnd, type End } from '@/features/advice/domain/end';
import type { Bundle } from '@/features/network/domain/bundle';
import { findPlace, findStation } from '@/features/network/domain/lookup';
import {
  foundPin,
  foundPlace,
  foundStation,
  type Found,
} from '@/features/search/domain/found';

export function endOf({ station, place, pin }: Found): End {
  if (pin) return pinEnd(station.id, pin);
  return place
    ? { kind: 'place', stationId: station.id, placeId: place.id }
    : stationEnd(station.id);
}

/** The end as the data has it now. Null if an update has removed its station. */
export function foundAt(bundle: Bundle, end: End): Found | null {
  if (end.kind === 'pin') return foundPin(bundle, end.pin);
  const place = end.kind === 'place' && findPlace(bundle, end.placeId);
  if (place) return foundPlace(bundle, place);
  const station = findStation(bundle, end.stationId);
  return station ? foundStation(station) : null;
}
