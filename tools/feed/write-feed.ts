import { join } from 'node:path';

import {
  type Manifest,
  MAX_MANIFEST_BYTES,
} from '@/features/updates/domain/manifest';
import { issueTime } from '@/features/updates/domain/manifest-order';

import type { BuildOptions } from '../build/write-bundle';
import { settle } from '../review/doubt';
import { noticeFindings } from '../review/notice-findings';
import { writeFiles } from '../tables/files';
import { TableError } from '../tables/table-error';
import { dataFromTables, type FeedData } from './feed-data';
import { readNotices } from './read-notices';
import { manifestFileIn, servedManifest } from './served-feed';

export interface NoticeOptions {
  /** Holds notices.csv. */
  readonly tablesFolder: string;
  readonly accepted: readonly string[];
  readonly nowMs?: number;
}

export interface Feed {
  readonly manifest: Manifest;
  /** What it changes, line by line. */
  readonly changes: string[];
}

/** Checks a feed of this data and the table's notices, and gives its files. */
export function draftFeed(
  feedFolder: string,
  { bundle, entry, text, findings }: FeedData,
  { tablesFolder, accepted, nowMs = Date.now() }: NoticeOptions,
): Feed & { files: [string, string][] } {
  const served = servedManifest(feedFolder);
  // After the served one, even on a slower clock, or apps would ignore it.
  const issuedMs = Math.max(nowMs, served ? issueTime(served, nowMs) + 1 : 0);
  const manifest: Manifest = {
    ...entry,
    issuedAt: new Date(issuedMs).toISOString(),
    notices: readNotices(tablesFolder, bundle),
  };
  const manifestText = `${JSON.stringify(manifest, null, 2)}\n`;
  const bytes = Buffer.byteLength(manifestText);
  if (bytes > MAX_MANIFEST_BYTES) {
    const cause = `the manifest’s ${bytes} bytes are over the limit of ${MAX_MANIFEST_BYTES}: delete old notices`;
    throw new TableError(join(tablesFolder, 'notices.csv'), null, cause);
  }
  const ofNotices = noticeFindings(served?.notices, manifest.notices, nowMs);
  const changes = settle([findings ?? [], ofNotices].flat(), accepted);

  // The manifest goes last, so it never names a bundle that is not there.
  const files: [string, string][] = [
    [manifestFileIn(feedFolder), manifestText],
  ];
  if (text) files.unshift([join(feedFolder, entry.bundleUrl), text]);
  return { manifest, changes, files };
}

export function writeFeedOf(
  feedFolder: string,
  data: FeedData,
  options: NoticeOptions,
): Feed {
  const { files, ...feed } = draftFeed(feedFolder, data, options);
  writeFiles(files);
  return feed;
}

/** Builds the tables into a feed. */
export function writeFeed(
  feedFolder: string,
  options: BuildOptions & NoticeOptions,
): Feed {
  return writeFeedOf(feedFolder, dataFromTables(feedFolder, options), options);
}
