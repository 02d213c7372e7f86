import { describeBundle } from '../check/bundle-file';
import {
  runCommand,
  SHIPPED_BUNDLE,
  TABLES_FOLDER,
  typedPath,
} from '../command';
import { writeFiles } from '../tables/files';
import { buildBundle } from './build-bundle';
import { bundleMeta, checkSuccession } from './succession';

runCommand({
  usage: 'npm run data:build -- [--tables FOLDER] [--out BUNDLE]',
  options: { tables: { type: 'string' }, out: { type: 'string' } },
  paths: [0, 0],
  run: (options) => {
    const out = typedPath(options.out, SHIPPED_BUNDLE);
    const { bundle, text } = buildBundle(
      typedPath(options.tables, TABLES_FOLDER),
    );
    checkSuccession(out, bundleMeta, bundle.meta);
    writeFiles([[out, text]]);
    return `Wrote ${out}: ${describeBundle(bundle)}, ${Buffer.byteLength(text)} bytes`;
  },
});
