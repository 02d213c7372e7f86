import { existsSync } from 'node:fs';

import { z } from 'zod';

import type { DataMeta } from '@/features/network/domain/bundle';
import { bundleSchema } from '@/features/network/domain/bundle-schema';
import { addDays } from '@/features/network/domain/calendar';
import { MAX_BUNDLE_BYTES } from '@/features/updates/domain/manifest';

import { readText } from '../tables/files';
import { TableError } from '../tables/table-error';

/** Only the meta of a bundle, so that one of an older format still counts. */
export const bundleMeta = z
  .object({ meta: bundleSchema.shape.meta })
  .transform(({ meta }) => meta);

function successionCause(
  before: DataMeta,
  next: DataMeta,
  today: string,
): string | undefined {
  const raise = `Set version to ${before.version + 1} and published to today in release.csv`;
  if (next.version < before.version) {
    return `it is version ${before.version}, and the tables are only version ${next.version}. ${raise}`;
  }
  if (next.version === before.version) {
    const isSame =
      next.checksum === before.checksum &&
      next.publishedAt === before.publishedAt;
    if (isSame) return undefined;
    return `the data has changed, but the version is still ${next.version}, so no phone would fetch it. ${raise}`;
  }
  const [was, now] = [before, next].map((it) => it.publishedAt.slice(0, 10));
  // A date that has not come yet was a slip, which must not block its remedy.
  if (now < was && was <= addDays(today, 1)) {
    return `it was published on ${was}, after the new version’s ${now}. Correct published in release.csv`;
  }
}

/** The release in a bundle's or a manifest's file, if there is one. */
export function releaseIn(
  file: string,
  metaIn: z.ZodType<DataMeta>,
): DataMeta | undefined {
  if (!existsSync(file)) return undefined;
  const text = readText(file, MAX_BUNDLE_BYTES);
  try {
    return metaIn.parse(JSON.parse(text));
  } catch {
    const cause = 'its version cannot be read. Restore it, or delete it';
    throw new TableError(file, null, cause);
  }
}

/** Refuses a release that cannot follow the one in a file. */
export function checkSuccession(
  file: string,
  metaIn: z.ZodType<DataMeta>,
  next: DataMeta,
  today: string,
): void {
  const before = releaseIn(file, metaIn);
  const cause = before && successionCause(before, next, today);
  if (cause) throw new TableError(file, null, cause);
}
