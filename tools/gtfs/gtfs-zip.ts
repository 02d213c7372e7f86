import { zipSync } from 'fflate';
import Papa from 'papaparse';

import type { Bundle } from '@/features/network/domain/bundle';

import { FORMULA_START } from '../tables/cells';
import { creditFiles, creditNames, publisherFiles } from './gtfs-about';
import { calendarFiles } from './gtfs-calendar';
import type { GtfsRow } from './gtfs-files';
import { networkFiles } from './gtfs-network';
import { gtfsServices } from './gtfs-services';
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

/** The build refuses these too, but a bundle may come from an earlier one. */
function refuseFormulas(bundle: Bundle): void {
  const { city, lines, stations } = bundle;
  const formula = [city, ...lines, ...stations, ...creditNames(bundle)]
    .flatMap(({ nameFa, nameEn }) => [nameFa, nameEn])
    .concat(city.timeZone)
    .find((name) => FORMULA_START.test(name));
  if (formula === undefined) return;
  throw new Error(
    `A spreadsheet would run the name "${formula}" as a formula. Correct it in the tables, and build again`,
  );
}

interface Addresses {
  readonly agencyUrl?: string;
  /** The site of whoever publishes the feed, who need not be the operator. */
  readonly publisherUrl?: string;
}

/** The bundle as a GTFS Schedule feed: the same bundle, the same bytes. */
export function gtfsZip(
  bundle: Bundle,
  { agencyUrl = OPERATOR_URL, publisherUrl }: Addresses = {},
): Uint8Array {
  refuseFormulas(bundle);
  const services = gtfsServices(bundle);
  const files = {
    ...networkFiles(bundle, agencyUrl),
    ...creditFiles(bundle),
    ...(publisherUrl ? publisherFiles(bundle, services, publisherUrl) : {}),
    ...calendarFiles(bundle, services),
    ...tripFiles(bundle, services),
  };
  const entries = Object.entries(files).map(([name, rows]) => [
    name,
    csvBytes(rows),
  ]);
  // A zip's dates are local, so one without an offset is the same everywhere.
  const mtime = `${bundle.meta.publishedAt.slice(0, 10)}T12:00:00`;
  return zipSync(Object.fromEntries(entries), { mtime });
}
