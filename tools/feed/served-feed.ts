import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import type { Bundle } from '@/features/network/domain/bundle';
import {
  type Manifest,
  manifestSchema,
  MAX_BUNDLE_BYTES,
  MAX_MANIFEST_BYTES,
} from '@/features/updates/domain/manifest';

import { sha256 } from '../build/sha256';
import { readBundleFile } from '../check/bundle-file';
import { readText } from '../tables/files';
import { TableError } from '../tables/table-error';

export const manifestFileIn = (folder: string): string =>
  join(folder, 'manifest.json');

function readManifest(folder: string): Manifest {
  const file = manifestFileIn(folder);
  const text = readText(file, MAX_MANIFEST_BYTES);
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause =
      error instanceof z.ZodError ? z.prettifyError(error) : 'it is not JSON';
    throw new TableError(file, null, cause);
  }
}

/** The manifest that a folder holds, if it holds one. */
export function servedManifest(folder: string): Manifest | undefined {
  return existsSync(manifestFileIn(folder)) ? readManifest(folder) : undefined;
}

/** Reads a built feed as the app would. Throws TableError where it would refuse. */
export function readServedFeed(folder: string): {
  manifest: Manifest;
  bundle: Bundle;
} {
  const manifest = readManifest(folder);
  const file = join(folder, manifest.bundleUrl);
  if (sha256(readText(file, MAX_BUNDLE_BYTES)) !== manifest.checksum) {
    throw new TableError(file, null, 'its checksum is not the manifest’s');
  }
  return { manifest, bundle: readBundleFile(file) };
}
