import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { formatServiceTime } from '@/core/domain/minutes';
import { DAY_TYPES } from '@/features/network/domain/day-type';

/** Line 1 runs west–centre–east with trains; line 2 north–centre–south without. */
export const SMALL_TABLES = {
  release: `version,published,city_fa,city_en,time_zone,utc_offset_minutes,holidays_until
3,2027-01-06,شهر,Town,Asia/Tehran,210,2027-03-20`,
  lines: `id,number,name_fa,name_en,colour,suburban
1,1,خط ۱,Line 1,#ED1C24,yes
2,2,خط ۲,Line 2,#F9DE0C,no`,
  'line-stations': `line,order,station,ride_minutes
1,1,west,
1,2,centre,
1,3,east,
2,1,north,
2,2,centre,3
2,3,south,4`,
  'timetable-dates': `line,date
1,2026-02-01`,
  'timetables/1': `days,express,west,centre,east
SAT_WED THU,no,06:00,06:03,06:07
SAT_WED,no,13:00,13:03,13:07
SAT_WED,yes,07:00,-,07:05
SAT_WED,no,06:17,06:14,06:10
FRI_HOL,no,23:58,24:01,`,
  transfers: `station,from_line,to_line,walk_minutes
centre,1,2,4`,
  stations: `id,name_fa,name_en,address_fa,address_en,address_approximate,lat,lng,facilities
west,غربی,West,خیابان یکم,"First Street, No. 1",no,35.7,51.38,atm-melli
centre,مرکزی,Centre,خیابان دوم,Second Street,no,35.7,51.4,restroom atm
east,شهید کلاهدوز,East,خیابان سوم,Third Street,yes,35.7,51.425,
north,شمالی,North,خیابان چهارم,Fourth Street,no,35.72,51.4,
south,جنوبی,South,خیابان پنجم,Fifth Street,no,35.68,51.4,`,
  aliases: `station,alias
centre,میدان قدیم
centre,Old Square`,
  'workbook-names': `station,name
west,ماموت`,
  facilities: `code,label_fa,label_en,icon,counts_as
restroom,سرویس بهداشتی,Restroom,wc,
atm,خودپرداز,ATM,local-atm,
atm-melli,خودپرداز ملی,Melli ATM,account-balance,atm`,
  holidays: `date,label_fa,label_en,expected
2026-06-04,گذشته,Past,no
2027-01-23,شنبه,A Saturday,yes
2027-02-11,پنجشنبه,A Thursday,no
2027-02-19,جمعه,A Friday,no`,
  places: `id,name,category,lat,lng
p1,بیمارستان,medical,35.701,51.425
p2,موزه,cultural,35.72,51.401`,
  'bus-routes': `station,number,from,to
west,218,میدان یکم,میدان دوم`,
  'taxi-routes': `station,destination,pickup_note,reported_on
east,میدان سوم,پایانه,2025-08-27`,
  credits: `label_fa,label_en
ساختگی,Made up`,
  notices: `id,text_fa,text_en,valid_from,valid_until,lines,stations
works,تعمیرات,Works,2027-01-14 14:30,2027-01-20,1,west east`,
  schematic: `station_id,x,y
west,0,20
centre,20,20
east,40,20
north,20,0
south,20,40`,
  'schematic-bends': 'line_id,after_station_id,x,y',
};

type TableName = keyof typeof SMALL_TABLES;

/** A table's new text, or a piece of it and what replaces that. */
export type TableEdits = Partial<
  Record<
    TableName | `special-services${string}` | `street${string}` | 'entrances',
    string | readonly [string | RegExp, string]
  >
>;

const folders: string[] = [];

export function scratchFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'metro-tools-')));
  return folders[folders.length - 1];
}

afterAll(() => folders.forEach((it) => rmSync(it, { recursive: true })));

/** Writes the small network's tables to a new folder. */
export function smallTables(edits: TableEdits = {}, tables = SMALL_TABLES) {
  const folder = scratchFolder();
  for (const [name, edit] of Object.entries({ ...tables, ...edits })) {
    const text =
      typeof edit === 'string' ? edit : tables[name].replace(...edit);
    const file = join(folder, `${name}.csv`);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, `${text}\n`);
  }
  return folder;
}

/** Rows for line 1: a train each way, every so many minutes, both ends included. */
export function trainRows(
  days: string,
  first: number,
  last: number,
  every = 15,
) {
  const rows: string[] = [];
  for (let start = first; start <= last; start += every) {
    for (const offsets of [
      [0, 3, 7],
      [7, 4, 0],
    ]) {
      const times = offsets.map((offset) => formatServiceTime(start + offset));
      rows.push([days, 'no', ...times].join());
    }
  }
  return rows.join('\n');
}

export const timetableOf = (...rows: string[]) =>
  ['days,express,west,centre,east', ...rows].join('\n');

/** The small network with trains from 06:00 to 22:00, so that nothing is in doubt. */
export function plausibleTables(edits: TableEdits = {}) {
  const days = DAY_TYPES.map((day) => trainRows(day, 360, 1320));
  return smallTables(edits, {
    ...SMALL_TABLES,
    'timetables/1': timetableOf(...days),
  });
}

/** Every file under a folder, with its text. */
export function contentsOf(folder: string) {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return Object.fromEntries(
    names
      .filter((name) => statSync(join(folder, name)).isFile())
      .map((name) => [name, readFileSync(join(folder, name), 'utf8')]),
  );
}
