import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import type { Bundle } from '@/features/network/domain/bundle';

import { calendarFiles } from './gtfs-calendar';
import { networkFiles } from './gtfs-network';
import { tripFiles } from './gtfs-trips';

/** GTFS requires the operator's site, which the bundle does not hold. */
const OPERATOR_URL = 'https://metro.tehran.ir';

/** The bundle as a GTFS Schedule feed: the same bundle, the same bytes. */
export function gtfsZip(bundle: Bundle, agencyUrl = OPERATOR_URL): Uint8Array {
  const files = {
    ...networkFiles(bundle, agencyUrl),
    ...calendarFiles(bundle),
    ...tripFiles(bundle),
  };
  const entries = Object.entries(files)
    .filter(([, rows]) => rows.length > 1)
    .map(([name, rows]) => [name, strToU8(`${Papa.unparse(rows)}\r\n`)]);
  // A zip's dates are local, so one without an offset is the same everywhere.
  const mtime = `${bundle.meta.publishedAt.slice(0, 10)}T12:00:00`;
  return zipSync(Object.fromEntries(entries), { mtime });
}
