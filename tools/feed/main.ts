import {
  runCommand,
  SHIPPED_BUNDLE,
  TABLES_FOLDER,
  typedPath,
} from '../command';
import { writeFeed } from './write-feed';

runCommand({
  usage: 'npm run feed:build -- FOLDER [--tables FOLDER] [--shipped BUNDLE]',
  options: { tables: { type: 'string' }, shipped: { type: 'string' } },
  paths: [1, 1],
  run: (options, [feedFolder]) => {
    const { bundleUrl, publishedAt, notices } = writeFeed({
      feedFolder,
      tablesFolder: typedPath(options.tables, TABLES_FOLDER),
      shippedBundle: typedPath(options.shipped, SHIPPED_BUNDLE),
    });
    return [
      `Wrote ${bundleUrl} of ${publishedAt.slice(0, 10)} and manifest.json (notices: ${notices.length}) to ${feedFolder}`,
      'Upload the bundle first, and the manifest last.',
    ].join('\n');
  },
});
