import type { Bundle, Road } from '@/features/network/domain/bundle';
import {
  metresBetween,
  type Position,
} from '@/features/network/domain/distance';
import { metresToPaths } from '@/features/network/domain/path-distance';
import { packPaths } from '@/features/network/domain/paths';

import { fromRow, fromTable } from '../build/origins';
import { groupBy, pairsOf } from '../lists';
import {
  onlyRow,
  openOptionalTable,
  openTable,
  type RowOf,
} from '../tables/tables';
import { type GivenName, givenNames } from './given-names';
import { splitNamesakes, type Stretch } from './split-namesakes';
import { nameKey } from './street-name';

function lengthOf(stretches: readonly Stretch[]): number {
  return stretches
    .flatMap(({ path }) => pairsOf(path))
    .reduce((sum, [a, b]) => sum + metresBetween(a, b), 0);
}

function longestFirst(groups: Iterable<Stretch[]>): Stretch[][] {
  return [...groups]
    .map((group) => ({ group, metres: lengthOf(group) }))
    .sort((a, b) => b.metres - a.metres)
    .map(({ group }) => group);
}

function packed(stretches: readonly Omit<Stretch, 'name'>[]): Road['paths'] {
  return Object.fromEntries(
    [...groupBy(stretches, (it) => it.roadClass)].map(([roadClass, group]) => [
      roadClass,
      packPaths(group.map(({ path }) => path)),
    ]),
  );
}

function nearestOf(streets: Stretch[][], to: Position): Stretch[] {
  const metres = streets.map((street) =>
    metresToPaths(
      to,
      street.map(({ path }) => path),
    ),
  );
  return streets[metres.indexOf(Math.min(...metres))];
}

/** The streets of one name. A former name belongs to one of them alone. */
function streetsNamed(stretches: Stretch[], given?: GivenName): Road[] {
  const streets = longestFirst(splitNamesakes(stretches));
  const aliased = given?.near ? nearestOf(streets, given.near) : streets[0];
  return streets.map((street) => {
    const [[usual]] = longestFirst(groupBy(street, (it) => it.name).values());
    return {
      name: given?.name ?? usual.name,
      nameEn: given?.name_en ?? undefined,
      aliases: (street === aliased && given?.aliases) || undefined,
      paths: packed(street),
    };
  });
}

/** Left out when there is no streets.csv. */
export function buildStreetMap(
  folder: string,
  stations: readonly RowOf<'stations'>[],
): Pick<Bundle, 'streetMap'> {
  const { file, rows } = openOptionalTable(folder, 'streets');
  if (rows.length === 0) return {};
  const source = onlyRow(openTable(folder, 'street-source'));
  const names = givenNames(folder, stations);
  const keyOf = (name: string): string =>
    nameKey(names.get(nameKey(name))?.name ?? name);

  const groups = groupBy(rows, ({ name, row }) =>
    name === null ? `row ${row}` : keyOf(name),
  );
  const roads = [...groups].flatMap(([key, group]) => {
    const stretches = group.flatMap(({ name, class: roadClass, wkt }) =>
      wkt.map((path) => ({ name: name ?? '', roadClass, path })),
    );
    const [{ name, row }] = group;
    const made =
      name === null
        ? [{ paths: packed(stretches) }]
        : streetsNamed(stretches, names.get(key));
    return made.map((road) => fromRow({ file, row }, road));
  });
  return {
    streetMap: {
      labelFa: source.label_fa,
      labelEn: source.label_en,
      asOf: source.as_of,
      roads,
      areas: fromTable(openOptionalTable(folder, 'areas'), ({ kind, wkt }) => ({
        kind,
        rings: packPaths(wkt),
      })),
    },
  };
}
