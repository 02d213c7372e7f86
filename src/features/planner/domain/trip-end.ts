import type { TripEnds } from '@/features/advice/domain/trip-link';
import type { Bundle } from '@/features/network/domain/bundle';
import { findPlace, findStation } from '@/features/network/domain/lookup';
import {
  foundPlace,
  foundStation,
  type Found,
} from '@/features/search/domain/found';

/** What From or To holds: a station, and how the rider came to it. */
export interface TripEnd {
  readonly stationId: string;
  readonly placeId?: string;
  readonly metresFromRider?: number;
}

export function endOf({ station, place }: Found): TripEnd {
  return { stationId: station.id, placeId: place?.id };
}

/** The end as the data has it now. Null if an update has removed its station. */
export function foundAt(bundle: Bundle, end: TripEnd | null): Found | null {
  const place = findPlace(bundle, end?.placeId);
  if (place) return foundPlace(bundle, place);
  const station = findStation(bundle, end?.stationId);
  return station ? foundStation(station) : null;
}

/** Null while an end is missing, or both are one station. */
export function tripBetween(
  from: Found | null,
  to: Found | null,
): TripEnds | null {
  if (!from || !to || from.station === to.station) return null;
  return {
    fromStationId: from.station.id,
    toStationId: to.station.id,
    fromPlaceId: from.place?.id,
    toPlaceId: to.place?.id,
  };
}

export function endsOfTrip(trip: TripEnds): [from: TripEnd, to: TripEnd] {
  return [
    { stationId: trip.fromStationId, placeId: trip.fromPlaceId },
    { stationId: trip.toStationId, placeId: trip.toPlaceId },
  ];
}
