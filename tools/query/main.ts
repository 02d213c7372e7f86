import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';

import { readBundleFile } from '../check/bundle-file';
import { SHIPPED_BUNDLE, typedPath } from '../command';
import { answerLines } from './answer-lines';
import { readFeed } from './read-feed';

const USAGE = `Usage: npm run -s query -- [--bundle FILE | --feed FOLDER] < requests.jsonl
Answers one JSON request a line; docs/routing.md lists them.`;

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      bundle: { type: 'string' },
      feed: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  const { bundle, feed } = values;
  if (bundle !== undefined && feed !== undefined) {
    throw new Error(
      'Give --bundle or --feed, not both: a feed has its own bundle',
    );
  }
  const source =
    feed === undefined
      ? {
          bundle: readBundleFile(typedPath(bundle, SHIPPED_BUNDLE)),
          notices: [],
        }
      : readFeed(typedPath(feed));
  const input = process.stdin.setEncoding('utf8');
  await pipeline(answerLines(source, input), process.stdout);
}

main().catch((error: NodeJS.ErrnoException) => {
  // A reader such as `head` has all that it wants.
  if (error.code === 'EPIPE') return;
  console.error(error.message);
  process.exitCode = 1;
});
