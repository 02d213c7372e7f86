import { trainsOf } from '../../build/stop-patterns';
import { timetableText } from '../timetable-table';
import { tableText } from '../write-table';
import { SMALL_TABLES } from './small-tables';

/** The small tables' header over other rows. */
const table = (name, rows = []) =>
  tableText([SMALL_TABLES[name].split('\n')[0].split(','), ...rows]);

/** The tables of a bundle's stations, lines, trains and holidays, by name. */
export function tablesOf(bundle) {
  const { meta, city, lines, stations, schematic } = bundle;
  const rows = {
    release: [
      [
        meta.version,
        meta.publishedAt.slice(0, 10),
        city.nameFa,
        city.nameEn,
        city.timeZone,
        city.utcOffsetMinutes,
        bundle.holidaysUntil,
      ],
    ],
    lines: lines.map((it) => [
      it.id,
      it.number,
      it.nameFa,
      it.nameEn,
      it.colour,
      it.isSuburban,
    ]),
    'line-stations': lines.flatMap((it) =>
      it.stationIds.map((id, at) => [it.id, at, id, '']),
    ),
    stations: stations.map((it) => [
      it.id,
      it.nameFa,
      it.nameEn,
      it.address,
      it.addressEn,
      'no',
      it.lat,
      it.lng,
      '',
    ]),
    transfers: bundle.transfers.map(Object.values),
    holidays: bundle.holidays.map(Object.values),
    schematic: schematic.stations.map((it) => [it.stationId, it.x, it.y]),
    'schematic-bends': schematic.bends.map(Object.values),
  };
  return Object.fromEntries([
    ...Object.keys(SMALL_TABLES).map((name) => [name, table(name, rows[name])]),
    ...lines.map(({ id, stationIds }) => [
      `timetables/${id}`,
      timetableText(trainsOf(bundle.timetable, id), stationIds),
    ]),
  ]);
}
