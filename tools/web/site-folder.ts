import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { namesIn } from '../tables/files';
import { APP_LINKS_FOLDER } from './app-link-files';
import { FEED_FOLDER } from './site-address';

/** The feed stays: it is what riders have, and the next build is compared with it. */
const siteFilesIn = (folder: string): string[] =>
  namesIn(folder).filter((name) => name !== FEED_FOLDER);

/** A build empties its folder, so that must be a site's. */
export function refuseOtherFolder(folder: string): void {
  const names = siteFilesIn(folder);
  if (names.length === 0 || names.includes('_expo')) return;
  throw new Error(
    `${folder} holds ${names[0]}, and is not a built site. Name an empty folder`,
  );
}

export function replaceSite(folder: string, builtFolder: string): void {
  for (const name of [...siteFilesIn(folder), APP_LINKS_FOLDER]) {
    rmSync(join(folder, name), { recursive: true, force: true });
  }
  cpSync(builtFolder, folder, { recursive: true });
}
