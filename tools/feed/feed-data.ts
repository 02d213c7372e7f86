import { join } from 'node:path';

import type { Bundle, DataMeta } from '@/features/network/domain/bundle';
import {
  manifestSchema,
  MAX_BUNDLE_BYTES,
} from '@/features/updates/domain/manifest';

import { buildBundle } from '../build/build-bundle';
import { sha256 } from '../build/sha256';
import { bundleMeta, checkSuccession } from '../build/succession';
import type { BuildOptions } from '../build/write-bundle';
import { readBundleFile } from '../check/bundle-file';
import type { Findings } from '../review/doubt';
import { dataFindings, releasedBundle } from '../review/review';
import { readText } from '../tables/files';
import { manifestFileIn, readServedFeed, servedManifest } from './served-feed';

/** The bundle that a feed is to serve. */
export interface FeedData {
  readonly bundle: Bundle;
  /** What the manifest says of it. */
  readonly entry: DataMeta & { readonly bundleUrl: string };
  /** Its file's content, unless the feed has that already. */
  readonly text?: string;
  readonly findings?: Findings;
}

function entryFor({ meta }: Bundle, text: string): FeedData['entry'] {
  // A new name for each version, so that no cache serves the old bytes.
  const bundleUrl = `bundle-${meta.version}.json`;
  return { ...meta, checksum: sha256(text), bundleUrl };
}

/** It must equal or follow both the shipped bundle and the feed's. */
export function dataFromTables(
  feedFolder: string,
  { tablesFolder, shippedBundle, today }: BuildOptions,
): Required<FeedData> {
  const served = servedManifest(feedFolder);
  try {
    const built = buildBundle(tablesFolder);
    const { bundle, text } = built;
    const entry = entryFor(bundle, text);
    checkSuccession(shippedBundle, bundleMeta, bundle.meta, today);
    checkSuccession(manifestFileIn(feedFolder), manifestSchema, entry, today);
    const replaced = served && join(feedFolder, served.bundleUrl);
    const released = releasedBundle(bundle, replaced, shippedBundle);
    const findings = dataFindings(built, released, today);
    return { bundle, entry, text, findings };
  } catch (error) {
    // An urgent notice must not wait for an unfinished edit, nor ship it.
    if (served && error instanceof Error) {
      error.message += `\nTo publish only the notices, run: npm run feed:notices -- ${feedFolder}`;
    }
    throw error;
  }
}

export function dataFromFile(file: string): FeedData {
  const bundle = readBundleFile(file);
  const text = readText(file, MAX_BUNDLE_BYTES);
  return { bundle, entry: entryFor(bundle, text), text };
}

export function dataAsServed(feedFolder: string): FeedData {
  const { bundle, manifest } = readServedFeed(feedFolder);
  const { version, publishedAt, checksum, bundleUrl } = manifest;
  return { bundle, entry: { version, publishedAt, checksum, bundleUrl } };
}
