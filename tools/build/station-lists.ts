import materialIcons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';

import type { Bundle } from '@/features/network/domain/bundle';

import type { LineRow } from '../tables/line-tables';
import { TableError } from '../tables/table-error';
import { openTable, type RowOf, rowsUnder, type Table } from '../tables/tables';
import { fromTable } from './origins';

/** For each facility, the more general one that it also counts as. */
function generalCodes({
  file,
  rows,
}: Table<RowOf<'facilities'>>): Map<string, string | null> {
  const general = new Map(rows.map((each) => [each.code, each.counts_as]));
  for (const { icon, counts_as, row } of rows) {
    if (!Object.hasOwn(materialIcons, icon)) {
      const cause = `icon is "${icon}". Write a Material icon’s name, like local-atm`;
      throw new TableError(file, row, cause);
    }
    if (counts_as !== null && general.get(counts_as) !== null) {
      const cause = `counts_as is "${counts_as}". Write the code of a facility that counts as no other`;
      throw new TableError(file, row, cause);
    }
  }
  return general;
}

export function stationLists(
  folder: string,
  stations: Table<RowOf<'stations'>>,
  lines: readonly LineRow[],
): Pick<Bundle, 'stations' | 'facilities'> {
  const facilities = openTable(folder, 'facilities');
  const general = generalCodes(facilities);
  const aliases = openTable(folder, 'aliases');
  const aliasesOf = rowsUnder(aliases, 'station', stations.rows);
  const stops = lines.flatMap((line) => line.stops.rows);
  const stopsAt = rowsUnder(
    { ...stations, rows: stops },
    'station',
    stations.rows,
  );

  return {
    stations: fromTable(stations, (station) => {
      const lineIds = stopsAt(station.id).map(({ line }) => line);
      if (lineIds.length === 0) {
        const cause = `${station.id} is cut off: add it to a line in line-stations.csv`;
        throw new TableError(stations.file, station.row, cause);
      }
      const codes = station.facilities.flatMap((code) => [
        general.get(code) ?? code,
        code,
      ]);
      return {
        id: station.id,
        nameFa: station.name_fa,
        nameEn: station.name_en,
        address: station.address_fa,
        addressEn: station.address_en,
        isAddressApproximate: station.address_approximate,
        lat: station.lat,
        lng: station.lng,
        lineIds,
        facilityCodes: [...new Set(codes)],
        aliases: fromTable(
          { file: aliases.file, rows: aliasesOf(station.id) },
          ({ alias }) => alias,
        ),
      };
    }),
    facilities: fromTable(facilities, ({ code, label_fa, label_en, icon }) => ({
      code,
      labelFa: label_fa,
      labelEn: label_en,
      icon,
    })),
  };
}
