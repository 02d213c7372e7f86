import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readDataBundle } from '../metro/data-bundle';
import { appId } from '../native/app-id';
import { writeFiles } from '../tables/files';
import { addPolyfills } from './add-polyfills';
import { addServiceWorker } from './add-service-worker';
import {
  APP_LINKS_FOLDER,
  appLinkFiles,
  type SigningIds,
} from './app-link-files';
import { exportSite } from './export-site';
import {
  pageInFolder,
  refuseClash,
  screenPages,
  screenPaths,
} from './screen-pages';
import { feedAddressOf, readSite } from './site-address';
import { refuseOtherFolder, replaceSite } from './site-folder';

/** How a site is to be built. */
export interface SitePlan {
  /** Its path on the host: empty at the root. */
  readonly base: string;
  readonly feedUrl: string;
  readonly linkFiles: [string, string][];
}

/** Reads the settings, and throws on a mistake before anything is built. */
export function planSite(folder: string): SitePlan {
  refuseOtherFolder(folder);
  const base = readSite()?.folder ?? '';
  refuseClash(base, screenPaths(readDataBundle()));
  return {
    base,
    feedUrl: process.env.EXPO_PUBLIC_FEED_URL || feedAddressOf(`${base}/`),
    linkFiles: appLinkFiles(appId(), base, process.env as SigningIds),
  };
}

/** Builds all but the feed. The folder changes only once the build has worked. */
export async function buildSite(
  folder: string,
  { base, feedUrl, linkFiles }: SitePlan,
): Promise<string[]> {
  const draft = mkdtempSync(join(tmpdir(), 'metro-site-'));
  try {
    exportSite(draft, {
      env: { EXPO_PUBLIC_FEED_URL: feedUrl, WEB_BASE_PATH: base },
    });
    const exported = readFileSync(join(draft, 'index.html'), 'utf8');
    const page = pageInFolder(addPolyfills(draft, exported), base);
    const files = [
      ...screenPages(page, screenPaths(readDataBundle())),
      ...linkFiles,
      // Without it, GitHub Pages leaves out _expo and .well-known.
      ['.nojekyll', ''],
    ];
    writeFiles(files.map(([name, text]) => [join(draft, name), text]));
    await addServiceWorker(draft);
    replaceSite(folder, draft);
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
  const report = [
    `Wrote the site to ${folder}, to be served at ${base}/ on its host, with its feed at ${feedUrl}`,
  ];
  if (base && linkFiles.length > 0) {
    report.push(
      `Phones look for ${APP_LINKS_FOLDER} at the host’s root, so copy ${join(folder, APP_LINKS_FOLDER)} there`,
    );
  }
  return report;
}
