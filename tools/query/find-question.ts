import { z } from 'zod';

import { placeNameIn } from '@/features/network/domain/place-name';
import { find, type Found } from '@/features/search/domain/find';

import type { Source } from './question';

function describe({ kind, station, place, metres, isSimilar }: Found): object {
  const { id, lat, lng } = place ?? station;
  return {
    kind,
    id,
    nameFa: place ? placeNameIn('fa', place) : station.nameFa,
    nameEn: place ? placeNameIn('en', place) : station.nameEn,
    lat,
    lng,
    station: station.id,
    metres,
    similar: isSimilar,
  };
}

/** The planner's suggestions, in order. */
export function findQuestion({ bundle }: Source, body: unknown): object {
  return { results: find(bundle, z.string().parse(body)).map(describe) };
}

/** The stations that the text leads to: by their own names first, then by a place's. */
export function searchQuestion({ bundle }: Source, body: unknown): object {
  const text = z.string().parse(body);
  const results = [
    ...find(bundle, text, { only: 'station' }),
    ...find(bundle, text),
  ];
  return { stations: [...new Set(results.map(({ station }) => station.id))] };
}
