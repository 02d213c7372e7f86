import { z } from 'zod';

import type { Bundle } from '@/features/network/domain/bundle';
import { placeNameIn } from '@/features/network/domain/place-name';
import { nearestStreet } from '@/features/network/domain/roads-near';
import { pathsOf } from '@/features/network/domain/streets';
import {
  find,
  type Found,
  type FoundStreet,
  type Result,
} from '@/features/search/domain/find';
import {
  stationsAlong,
  stationsFor,
} from '@/features/search/domain/street-stations';

import type { Source } from './question';

const namesOf = (named: { name: string; nameEn?: string } | undefined) => ({
  nameFa: named ? placeNameIn('fa', named) : null,
  nameEn: named ? placeNameIn('en', named) : null,
});

/** Its position is a point on it. With no station of its own, it gives the nearest. */
function describeStreet(bundle: Bundle, { street }: FoundStreet): object {
  const [longest] = pathsOf(street).sort((a, b) => b.length - a.length);
  const { stations, metresOff } = stationsFor(bundle, street);
  const ids = stations.map(({ id }) => id);
  return {
    id: street.id,
    ...namesOf(street),
    ...longest[longest.length >> 1],
    ...(metresOff === null
      ? { stations: ids }
      : { stations: [], nearest: ids[0], metres: metresOff }),
  };
}

/** A pin has no id, and takes the name of its nearest street. */
function describePoint(bundle: Bundle, found: Found): object {
  const { station, place, pin, metres } = found;
  const { lat, lng } = place ?? pin ?? station;
  const { nameFa, nameEn } = station;
  const identity = pin
    ? { id: null, ...namesOf(nearestStreet(bundle, pin)?.street) }
    : {
        id: (place ?? station).id,
        ...(place ? namesOf(place) : { nameFa, nameEn }),
      };
  return { ...identity, lat, lng, station: station.id, metres };
}

/** The planner's suggestions, in order. */
export function findQuestion({ bundle }: Source, body: unknown): object {
  const results = find(bundle, z.string().parse(body)).map((found) => ({
    kind: found.kind,
    ...(found.kind === 'street'
      ? describeStreet(bundle, found)
      : describePoint(bundle, found)),
    similar: found.isSimilar,
  }));
  return { results };
}

/** The stations that the text leads to: by their own names first, then by a place's or a street's. */
export function searchQuestion({ bundle }: Source, body: unknown): object {
  const text = z.string().parse(body);
  const stationsOf = (found: Result) =>
    found.kind === 'street'
      ? stationsAlong(bundle, found.street)
      : found.station;
  const stations = [
    ...find(bundle, text, { only: 'station' }),
    ...find(bundle, text),
  ].flatMap(stationsOf);
  return { stations: [...new Set(stations.map(({ id }) => id))] };
}
