import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';

import { readBundleFile } from '../check/bundle-file';
import { SHIPPED_BUNDLE, typedPath } from '../command';
import { answerLines } from './answer-lines';

const USAGE = `Usage: npm run -s query -- [--bundle FILE] < requests.jsonl
Answers one JSON request a line; docs/routing.md lists them.`;

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { bundle: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const bundle = readBundleFile(typedPath(values.bundle, SHIPPED_BUNDLE));
  const input = process.stdin.setEncoding('utf8');
  await pipeline(answerLines(bundle, input), process.stdout);
}

main().catch((error: NodeJS.ErrnoException) => {
  // A reader such as `head` has all that it wants.
  if (error.code === 'EPIPE') return;
  console.error(error.message);
  process.exitCode = 1;
});
