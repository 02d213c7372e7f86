import type { Door, Doors } from '@/features/advice/domain/doors';
import type { Bundle, Station } from '@/features/network/domain/bundle';
import {
  nearestStation,
  type Position,
} from '@/features/network/domain/distance';
import { entrancesOf } from '@/features/network/domain/entrances';
import { nearestStreet } from '@/features/network/domain/roads-near';
import {
  metresToStreet,
  pathsOf,
  type Street,
} from '@/features/network/domain/streets';

const ON_STREET_METRES = 250;

/** What the map was opened to show. */
export type Subject =
  | { readonly kind: 'city' }
  | { readonly kind: 'station'; readonly station: Station }
  | { readonly kind: 'street'; readonly street: Street }
  | { readonly kind: 'walk'; readonly doors: Doors };

/** Where a walk may start or finish: a station has its entrances. */
function gatesOf(bundle: Bundle, { point, station }: Door): Position[] {
  if (point) return [point];
  const entrances = entrancesOf(bundle, station.id);
  return entrances.length > 0 ? entrances : [station];
}

/** Where a walk is headed: for a station, the entrance nearest the start. Never the rider's position, which goes to no other app. */
export function goalOf(
  bundle: Bundle,
  { from, to }: Doors,
): Position | undefined {
  if (to.end.kind === 'rider') return undefined;
  return nearestStation(gatesOf(bundle, to), from.point ?? from.station)
    .station;
}

const doorsIn = (subject: Subject): Door[] =>
  subject.kind === 'walk' ? [subject.doors.from, subject.doors.to] : [];

/** With no street to tell where it is, a station stands between its nearest neighbour and that one's mirror image. */
function aroundStation(bundle: Bundle, station: Station): Position[] {
  if (nearestStreet(bundle, station)) return [station];
  const others = bundle.stations.filter((other) => other !== station);
  const { lat, lng } = nearestStation(others, station).station;
  return [
    { lat, lng },
    { lat: 2 * station.lat - lat, lng: 2 * station.lng - lng },
  ];
}

/** What must be in view when the map opens. Nothing for the city. */
export function positionsOf(bundle: Bundle, subject: Subject): Position[] {
  switch (subject.kind) {
    case 'city':
      return [];
    case 'station':
      return aroundStation(bundle, subject.station);
    case 'street':
      return pathsOf(subject.street).flat();
    case 'walk':
      return [
        ...doorsIn(subject).flatMap((door) => gatesOf(bundle, door)),
        ...stationsOf(bundle, subject),
      ];
  }
}

/** The stations that are named before any other. */
export function stationsOf(bundle: Bundle, subject: Subject): Station[] {
  if (subject.kind === 'street') {
    return bundle.stations.filter(
      (it) => metresToStreet(it, subject.street) <= ON_STREET_METRES,
    );
  }
  if (subject.kind === 'station') return [subject.station];
  return doorsIn(subject).flatMap(({ point, station }) =>
    point ? [] : station,
  );
}

export function pinsOf(subject: Subject): Position[] {
  return doorsIn(subject).flatMap(({ end, point }) =>
    point && end.kind !== 'rider' ? point : [],
  );
}

export function riderOf(subject: Subject): Position | undefined {
  const door = doorsIn(subject).find(({ end }) => end.kind === 'rider');
  return door?.point ?? undefined;
}
