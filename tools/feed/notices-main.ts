import { join } from 'node:path';

import {
  ACCEPT,
  runCommand,
  SITE_FOLDER,
  TABLES_FOLDER,
  typedPath,
} from '../command';
import { FEED_FOLDER } from '../web/site-address';
import { dataAsServed } from './feed-data';
import { manifestFileIn } from './served-feed';
import { writeFeedOf } from './write-feed';

runCommand({
  usage:
    'npm run feed:notices -- [FEED_FOLDER] [--accept NAME]... [--tables FOLDER]',
  options: { tables: { type: 'string' }, ...ACCEPT },
  paths: [0, 1],
  run: (options, [feedFolder = join(SITE_FOLDER, FEED_FOLDER)]) => {
    const data = dataAsServed(feedFolder);
    const { manifest, changes } = writeFeedOf(feedFolder, data, {
      tablesFolder: typedPath(options.tables, TABLES_FOLDER),
      accepted: options.accept ?? [],
    });
    return [
      ...changes,
      `Wrote ${manifestFileIn(feedFolder)} (notices: ${manifest.notices.length}), over the data of version ${manifest.version}. Upload that one file.`,
    ].join('\n');
  },
});
