import { join } from 'node:path';

import type { DataMeta } from '@/features/network/domain/bundle';
import {
  type Manifest,
  manifestSchema,
  MAX_MANIFEST_BYTES,
} from '@/features/updates/domain/manifest';

import { buildBundle } from '../build/build-bundle';
import { sha256 } from '../build/sha256';
import { bundleMeta, checkSuccession, releaseIn } from '../build/succession';
import type { BuildOptions } from '../build/write-bundle';
import { releasedBundle, review } from '../review/review';
import { writeFiles } from '../tables/files';
import { TableError } from '../tables/table-error';
import { readNotices } from './read-notices';

/** A new name for each version, so that no cache serves the old bytes. */
const bundleName = ({ version }: DataMeta): string => `bundle-${version}.json`;

/** The feed must equal or follow both the shipped bundle and the folder's. */
export function writeFeed(
  feedFolder: string,
  options: BuildOptions,
): { manifest: Manifest; changes: string[] } {
  const { tablesFolder, shippedBundle, today } = options;
  const built = buildBundle(tablesFolder);
  const { bundle, text } = built;
  const manifest: Manifest = {
    ...bundle.meta,
    checksum: sha256(text),
    bundleUrl: bundleName(bundle.meta),
    notices: readNotices(tablesFolder, bundle),
  };
  const manifestText = `${JSON.stringify(manifest, null, 2)}\n`;
  const bytes = Buffer.byteLength(manifestText);
  if (bytes > MAX_MANIFEST_BYTES) {
    const cause = `the manifest’s ${bytes} bytes are over the limit of ${MAX_MANIFEST_BYTES}: delete old notices`;
    throw new TableError(join(tablesFolder, 'notices.csv'), null, cause);
  }

  const manifestFile = join(feedFolder, 'manifest.json');
  const served = releaseIn(manifestFile, manifestSchema);
  const replaced = served && join(feedFolder, bundleName(served));
  const released = releasedBundle(bundle, replaced, shippedBundle);
  const changes = review(built, released, options);
  checkSuccession(shippedBundle, bundleMeta, bundle.meta, today);
  checkSuccession(manifestFile, manifestSchema, manifest, today);
  // The manifest goes last, so it never names a bundle that is not there.
  writeFiles([
    [join(feedFolder, manifest.bundleUrl), text],
    [manifestFile, manifestText],
  ]);
  return { manifest, changes };
}
