import type { Bundle } from '@/features/network/domain/bundle';
import { readBundle } from '@/features/network/domain/read-bundle';
import { MAX_BUNDLE_BYTES } from '@/features/updates/domain/manifest';

import { readText } from '../tables/files';
import { TableError } from '../tables/table-error';

/** Reads a bundle as the app would. Throws TableError where it would refuse. */
export function readBundleFile(file: string): Bundle {
  const bundle = readBundle(readText(file, MAX_BUNDLE_BYTES));
  if (bundle.isErr()) throw new TableError(file, null, bundle.error.cause);
  return bundle.value;
}

export function describeBundle(bundle: Bundle): string {
  const { meta, lines, stations, timetable } = bundle;
  const trains = timetable.flatMap(({ starts }) =>
    Object.values(starts).flat(),
  );
  return `version ${meta.version} of ${meta.publishedAt.slice(0, 10)}, ${lines.length} lines, ${stations.length} stations, ${trains.length} trains`;
}
