import {
  ACCEPT,
  runCommand,
  SHIPPED_BUNDLE,
  TABLES_FOLDER,
  today,
  typedPath,
} from '../command';
import { writeFeed } from './write-feed';

runCommand({
  usage:
    'npm run feed:build -- FOLDER [--accept NAME]... [--tables FOLDER] [--shipped BUNDLE]',
  options: {
    tables: { type: 'string' },
    shipped: { type: 'string' },
    ...ACCEPT,
  },
  paths: [1, 1],
  run: (options, [feedFolder]) => {
    const { manifest, changes } = writeFeed(feedFolder, {
      tablesFolder: typedPath(options.tables, TABLES_FOLDER),
      shippedBundle: typedPath(options.shipped, SHIPPED_BUNDLE),
      accepted: options.accept ?? [],
      today: today(),
    });
    const { bundleUrl, publishedAt, notices } = manifest;
    return [
      ...changes,
      `Wrote ${bundleUrl} of ${publishedAt.slice(0, 10)} and manifest.json (notices: ${notices.length}) to ${feedFolder}`,
      'Upload the bundle first, and the manifest last.',
    ].join('\n');
  },
});
