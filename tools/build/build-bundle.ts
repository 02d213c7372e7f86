import type { Bundle } from '@/features/network/domain/bundle';
import type { Network } from '@/features/network/domain/bundle-fault';
import {
  BUNDLE_FORMAT,
  bundleSchema,
} from '@/features/network/domain/bundle-schema';
import { checkNetwork } from '@/features/network/domain/check-network';
import { readBundle } from '@/features/network/domain/read-bundle';
import { MAX_BUNDLE_BYTES } from '@/features/updates/domain/manifest';

import { buildSchematic } from '../schematic/build-schematic';
import { buildStreetMap } from '../streets/build-street-map';
import { readLines } from '../tables/line-tables';
import { TableError } from '../tables/table-error';
import { openTable } from '../tables/tables';
import { guideLists } from './guide-lists';
import { lineLists } from './line-lists';
import { fromTable, tableErrorFor } from './origins';
import { locatePlaces, placeOf } from './place-list';
import { cityInstant, readRelease } from './release';
import { sha256 } from './sha256';
import { specialLists } from './special-lists';
import { stationLists } from './station-lists';

export interface BuiltBundle {
  readonly bundle: Bundle;
  /** The file's exact content. */
  readonly text: string;
  /** The same network, in lists that remember their rows: see origins.ts. */
  readonly draft: Network;
}

/** At noon the date is the same on nearly every clock that shows it. */
const PUBLISHING_TIME = 12 * 60;

function readNetwork(folder: string): { draft: Network; network: Network } {
  const release = readRelease(folder);
  const offset = release.utc_offset_minutes;
  const stations = openTable(folder, 'stations');
  const lines = readLines(folder, stations);
  const places = openTable(folder, 'places');
  const draft: Network = {
    format: BUNDLE_FORMAT,
    meta: {
      version: release.version,
      publishedAt: cityInstant(release.published, PUBLISHING_TIME, offset),
      checksum: sha256(''),
    },
    city: {
      nameFa: release.city_fa,
      nameEn: release.city_en,
      utcOffsetMinutes: offset,
      timeZone: release.time_zone,
    },
    holidaysUntil: release.holidays_until,
    ...stationLists(folder, stations, lines.rows),
    ...lineLists(folder, lines),
    ...guideLists(folder),
    ...specialLists(folder, lines.rows),
    ...buildStreetMap(folder, stations.rows),
    places: fromTable(places, placeOf),
  };
  const checked = checkNetwork(bundleSchema.omit({ schematic: true }), draft);
  if (checked.isErr()) {
    // What belongs to no list comes from the release, unless it is the whole.
    const whole = { file: folder, row: null };
    const fallback = checked.error.path.length > 0 ? release : whole;
    throw tableErrorFor(draft, checked.error, fallback);
  }
  const network = checked.value;
  const located = locatePlaces(network.places, network.stations, places);
  return { draft, network: { ...network, places: located } };
}

/** Checks the tables and makes the bundle: the same tables, the same bytes. */
export function buildBundle(folder: string): BuiltBundle {
  const { draft, network: checked } = readNetwork(folder);
  const { format, meta, ...network } = checked;
  const data = { ...network, schematic: buildSchematic(folder, network) };
  const checksum = sha256(JSON.stringify({ format, ...data }));
  const bundle = { format, meta: { ...meta, checksum }, ...data };
  const text = `${JSON.stringify(bundle)}\n`;

  const bytes = Buffer.byteLength(text);
  if (bytes > MAX_BUNDLE_BYTES) {
    const cause = `the bundle’s ${bytes} bytes are over the limit of ${MAX_BUNDLE_BYTES}`;
    throw new TableError(folder, null, cause);
  }
  const accepted = readBundle(text);
  if (accepted.isErr()) {
    throw new TableError(folder, null, accepted.error.cause);
  }
  return { bundle, text, draft };
}
