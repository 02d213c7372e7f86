import type { Bundle, StopPattern } from '@/features/network/domain/bundle';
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

/** A train counts once for each type of day that it runs on. */
export function trainCount(patterns: readonly StopPattern[]): number {
  return patterns.flatMap(({ starts }) => Object.values(starts).flat()).length;
}

export function describeBundle(bundle: Bundle): string {
  const { meta, lines, stations, timetable, specialServices } = bundle;
  const special = specialServices
    ? `, special services: ${specialServices.length}`
    : '';
  return `version ${meta.version} of ${meta.publishedAt.slice(0, 10)}, ${lines.length} lines, ${stations.length} stations, ${trainCount(timetable)} trains${special}`;
}
