import { join } from 'node:path';

import { z } from 'zod';

import {
  manifestSchema,
  MAX_BUNDLE_BYTES,
  MAX_MANIFEST_BYTES,
} from '@/features/updates/domain/manifest';
import type { Manifest } from '@/features/updates/domain/manifest';

import { sha256 } from '../build/sha256';
import { readBundleFile } from '../check/bundle-file';
import { readText } from '../tables/files';
import { TableError } from '../tables/table-error';
import type { Source } from './question';

function readManifest(file: string): Manifest {
  const text = readText(file, MAX_MANIFEST_BYTES);
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause =
      error instanceof z.ZodError ? z.prettifyError(error) : 'it is not JSON';
    throw new TableError(file, null, cause);
  }
}

/** Reads a built feed as the app would. Throws TableError where it would refuse. */
export function readFeed(folder: string): Source {
  const { bundleUrl, checksum, notices } = readManifest(
    join(folder, 'manifest.json'),
  );
  const file = join(folder, bundleUrl);
  if (sha256(readText(file, MAX_BUNDLE_BYTES)) !== checksum) {
    throw new TableError(file, null, 'its checksum is not the manifest’s');
  }
  return { bundle: readBundleFile(file), notices };
}
