import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';

import { readBundle } from '@/features/network/domain/read-bundle';

import { SHIPPED_BUNDLE, typedPath } from '../command';
import { answerLines } from './answer-lines';

const USAGE = `Usage: npm run -s query -- [--bundle FILE] < requests.jsonl
Answers one JSON request a line; docs/routing.md lists them.`;

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { bundle: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const path = typedPath(values.bundle, SHIPPED_BUNDLE);
  const bundle = readBundle(await readFile(path, 'utf8'));
  if (bundle.isErr()) throw new Error(`${path}: ${bundle.error.cause}`);
  const input = process.stdin.setEncoding('utf8');
  await pipeline(answerLines(bundle.value, input), process.stdout);
}

main().catch((error: NodeJS.ErrnoException) => {
  // A reader such as `head` has all that it wants.
  if (error.code === 'EPIPE') return;
  console.error(error.message);
  process.exitCode = 1;
});
