import { join } from 'node:path';

import {
  ACCEPT,
  runCommand,
  SHIPPED_BUNDLE,
  SITE_FOLDER,
  TABLES_FOLDER,
  today,
  typedPath,
} from '../command';
import { dataFromFile, dataFromTables } from '../feed/feed-data';
import { draftFeed, writeFeedOf } from '../feed/write-feed';
import { writeFiles } from '../tables/files';
import { buildSite, planSite } from './build-site';
import { loadSettings } from './load-settings';
import { FEED_FOLDER } from './site-address';

runCommand({
  usage: 'npm run build:web -- [FOLDER] [--accept NAME]... [--tables FOLDER]',
  options: { tables: { type: 'string' }, ...ACCEPT },
  paths: [0, 1],
  async run({ tables, accept = [] }, [folder = SITE_FOLDER]) {
    loadSettings();
    const plan = planSite(folder);
    if (process.env.EXPO_PUBLIC_FEED_URL) {
      return (await buildSite(folder, plan)).join('\n');
    }

    const feedFolder = join(folder, FEED_FOLDER);
    const options = {
      tablesFolder: typedPath(tables, TABLES_FOLDER),
      shippedBundle: SHIPPED_BUNDLE,
      accepted: accept,
      today: today(),
    };
    const otherBundle = process.env.DATA_BUNDLE;
    const data = otherBundle
      ? dataFromFile(otherBundle)
      : dataFromTables(feedFolder, options);
    // Drafted now so as to stop early, and again after the build, during which
    // a notice may have been published.
    draftFeed(feedFolder, data, options);
    if (!otherBundle && data.text) writeFiles([[SHIPPED_BUNDLE, data.text]]);
    const report = await buildSite(folder, plan);
    const { changes } = writeFeedOf(feedFolder, data, options);
    return [...changes, ...report].join('\n');
  },
});
