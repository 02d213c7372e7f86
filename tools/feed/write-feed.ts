import { join } from 'node:path';

import {
  type Manifest,
  manifestSchema,
  MAX_MANIFEST_BYTES,
} from '@/features/updates/domain/manifest';

import { buildBundle } from '../build/build-bundle';
import { sha256 } from '../build/sha256';
import { bundleMeta, checkSuccession } from '../build/succession';
import { writeFiles } from '../tables/files';
import { TableError } from '../tables/table-error';
import { readNotices } from './read-notices';

export interface FeedPaths {
  readonly tablesFolder: string;
  readonly feedFolder: string;
  /** The bundle in the app, which the feed must equal or follow. */
  readonly shippedBundle: string;
}

export function writeFeed(paths: FeedPaths): Manifest {
  const { tablesFolder, feedFolder, shippedBundle } = paths;
  const { bundle, text } = buildBundle(tablesFolder);
  const manifest: Manifest = {
    ...bundle.meta,
    checksum: sha256(text),
    // A new name for each version, so that no cache serves the old bytes.
    bundleUrl: `bundle-${bundle.meta.version}.json`,
    notices: readNotices(tablesFolder, bundle),
  };
  const manifestText = `${JSON.stringify(manifest, null, 2)}\n`;
  const bytes = Buffer.byteLength(manifestText);
  if (bytes > MAX_MANIFEST_BYTES) {
    const cause = `the manifest’s ${bytes} bytes are over the limit of ${MAX_MANIFEST_BYTES}: delete old notices`;
    throw new TableError(join(tablesFolder, 'notices.csv'), null, cause);
  }

  const manifestFile = join(feedFolder, 'manifest.json');
  checkSuccession(shippedBundle, bundleMeta, bundle.meta);
  checkSuccession(manifestFile, manifestSchema, manifest);
  // The manifest goes last, so it never names a bundle that is not there.
  writeFiles([
    [join(feedFolder, manifest.bundleUrl), text],
    [manifestFile, manifestText],
  ]);
  return manifest;
}
