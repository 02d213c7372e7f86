import {
  ACCEPT,
  runCommand,
  SHIPPED_BUNDLE,
  TABLES_FOLDER,
  today,
  typedPath,
} from '../command';
import { writeBundle } from './write-bundle';

runCommand({
  usage:
    'npm run data:build -- [--accept NAME]... [--tables FOLDER] [--out BUNDLE]',
  options: { tables: { type: 'string' }, out: { type: 'string' }, ...ACCEPT },
  paths: [0, 0],
  run: (options) =>
    writeBundle(typedPath(options.out, SHIPPED_BUNDLE), {
      tablesFolder: typedPath(options.tables, TABLES_FOLDER),
      shippedBundle: SHIPPED_BUNDLE,
      accepted: options.accept ?? [],
      today: today(),
    }).join('\n'),
});
