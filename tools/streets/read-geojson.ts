import { z } from 'zod';

import type { Path } from '@/features/network/domain/paths';
import type { AreaKind, RoadClass } from '@/features/network/domain/road-class';

import { readText } from '../tables/files';
import { isOnEarth } from '../tables/shape-cells';
import { TableError } from '../tables/table-error';
import { streetName } from './street-name';

export type Feature =
  | { name: string | null; roadClass: RoadClass; paths: Path[] }
  | { kind: AreaKind; polygons: Path[][] };

const MAX_FILE_BYTES = 100_000_000;

/** OpenStreetMap's words, and the tables' own. */
const ROADS = new Map<unknown, RoadClass>([
  ['motorway', 'expressway'],
  ['trunk', 'expressway'],
  ['expressway', 'expressway'],
  ['primary', 'primary'],
  ['secondary', 'secondary'],
  ['tertiary', 'tertiary'],
]);
const AREAS = new Map<unknown, AreaKind>([
  ['park', 'park'],
  ['water', 'water'],
]);
const CLASS_PROPERTIES = ['class', 'kind', 'highway', 'leisure', 'natural'];
const NAME_PROPERTIES = ['name_fa', 'name:fa', 'name'];

const point = z
  .tuple([z.number(), z.number()], z.number())
  .transform(([lng, lat]) => ({ lat, lng }))
  .refine(isOnEarth, 'Export it as longitudes and latitudes (WGS 84)');
const paths = z.array(z.array(point));
const collection = z.object({
  features: z.array(
    z.object({
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: z
        .object({ type: z.string(), coordinates: z.unknown().optional() })
        .nullish(),
    }),
  ),
});

function readCollection(file: string): z.infer<typeof collection> {
  const text = readText(file, MAX_FILE_BYTES);
  try {
    return collection.parse(JSON.parse(text));
  } catch {
    throw new TableError(file, null, 'it is not a GeoJSON FeatureCollection');
  }
}

/** A file's roads and areas. Whatever else it holds is passed over. */
export function readGeoJson(file: string): Feature[] {
  return readCollection(file).features.flatMap<Feature>(
    ({ properties, geometry }, index) => {
      const textsUnder = (keys: string[]): string[] =>
        keys
          .map((key) => properties?.[key])
          .filter((value) => typeof value === 'string')
          .filter((value) => value.trim() !== '');
      const classIn = <Class>(known: Map<unknown, Class>): Class | undefined =>
        textsUnder(CLASS_PROPERTIES)
          .map((word) => known.get(word.trim().toLowerCase()))
          .find(Boolean);
      const partsOf = <Parts>(schema: z.ZodType<Parts>): Parts => {
        const { type, coordinates } = geometry ?? {};
        const parsed = schema.safeParse(
          type?.startsWith('Multi') ? coordinates : [coordinates],
        );
        if (parsed.success) return parsed.data;
        const cause = `feature ${index + 1} has bad coordinates. ${parsed.error.issues[0].message}`;
        throw new TableError(file, null, cause);
      };

      const [roadClass, kind] = [classIn(ROADS), classIn(AREAS)];
      if (roadClass && geometry?.type.endsWith('LineString')) {
        const name = streetName(textsUnder(NAME_PROPERTIES)[0] ?? '');
        return [{ name, roadClass, paths: partsOf(paths) }];
      }
      return kind && geometry?.type.endsWith('Polygon')
        ? [{ kind, polygons: partsOf(z.array(paths)) }]
        : [];
    },
  );
}
