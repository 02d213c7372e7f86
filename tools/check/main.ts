import { runCommand, SHIPPED_BUNDLE } from '../command';
import { describeBundle, readBundleFile } from './bundle-file';

runCommand({
  usage: 'npm run data:check -- [BUNDLE]',
  options: {},
  paths: [0, 1],
  run: (_options, [file = SHIPPED_BUNDLE]) =>
    `${file} is valid: ${describeBundle(readBundleFile(file))}`,
});
