import { zipSync } from 'fflate';
import Papa from 'papaparse';

import type { Bundle } from '@/features/network/domain/bundle';

import { calendarFiles } from './gtfs-calendar';
import type { GtfsRow } from './gtfs-files';
import { networkFiles } from './gtfs-network';
import { tripFiles } from './gtfs-trips';

/** GTFS requires the operator's site, which the bundle does not hold. */
const OPERATOR_URL = 'https://metro.tehran.ir';

const ROWS_AT_A_TIME = 5000;

function csvBytes(rows: Iterable<GtfsRow>): Uint8Array {
  const parts: Buffer[] = [];
  const batch: GtfsRow[] = [];
  const flush = (): void => {
    parts.push(Buffer.from(`${Papa.unparse(batch.splice(0))}\r\n`));
  };
  for (const row of rows) {
    if (batch.length === ROWS_AT_A_TIME) flush();
    batch.push(row);
  }
  flush();
  return Buffer.concat(parts);
}

/** The bundle as a GTFS Schedule feed: the same bundle, the same bytes. */
export function gtfsZip(bundle: Bundle, agencyUrl = OPERATOR_URL): Uint8Array {
  const files = {
    ...networkFiles(bundle, agencyUrl),
    ...calendarFiles(bundle),
    ...tripFiles(bundle),
  };
  const entries = Object.entries(files).map(([name, rows]) => [
    name,
    csvBytes(rows),
  ]);
  // A zip's dates are local, so one without an offset is the same everywhere.
  const mtime = `${bundle.meta.publishedAt.slice(0, 10)}T12:00:00`;
  return zipSync(Object.fromEntries(entries), { mtime });
}
