import { setTimeout as wait } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import { frozenBundle } from '@/testing/frozen-bundle';

import { download } from '../data/download';
import { httpFeed } from '../data/http-feed';
import {
  BUNDLE_PATH,
  HTTP_FAULTS,
  loginPage,
  MANIFEST_PATH,
  send,
  stall,
  startFeedServer,
} from '../testing/feed-server';
import { faultyReleases, nextBundle, release } from '../testing/releases';
import { checksumOf, sha256 } from '../testing/sha256';
import { feedReader } from './feed-reader';

const next = nextBundle(frozenBundle);
const good = release(next);

/** Reads a real host that has the good release, but for what `alter` does. */
async function readFrom(alter = () => {}) {
  const server = await startFeedServer();
  try {
    server.publish(good);
    alter(server);
    const feed = httpFeed(download, server.origin + MANIFEST_PATH);
    const result = await feedReader
      .fetchManifest(feed)
      .andThen((manifest) => feedReader.fetchBundle(feed, manifest, sha256));
    return { ...result, requests: server.requests };
  } finally {
    server.close();
  }
}

const answering = (path, reply) => (server) => server.answer(path, reply);

it('reads a good release', async () => {
  expect((await readFrom()).value).toEqual({ bundle: next, text: good.body });
});

it('lets other work run while it validates', async () => {
  let turns = 0;
  const other = setInterval(() => turns++, 0);
  await feedReader.checkBundle(good.body);
  clearInterval(other);
  expect(turns).toBeGreaterThan(10);
});

it('checks the exact bytes, a byte-order mark included', async () => {
  const body = `\uFEFF${good.body}`;
  const withSum = (checksum) => (server) =>
    server.publish({ body, manifest: { ...good.manifest, checksum } });
  expect((await readFrom(withSum(checksumOf(body)))).value.bundle).toEqual(
    next,
  );
  expect((await readFrom(withSum(checksumOf(good.body)))).error).toBe(
    'badChecksum',
  );
});

it.each(Object.entries(faultyReleases(frozenBundle)))(
  'refuses %s',
  async (_, faulty) => {
    const { error } = await readFrom((server) => server.publish(faulty));
    expect(error).toBe(faulty.failure);
  },
);

describe.each([MANIFEST_PATH, BUNDLE_PATH])('for %s', (path) => {
  it.each(Object.entries(HTTP_FAULTS))(
    'refuses %s',
    async (_, { reply, failure }) => {
      const { error, requests } = await readFrom(answering(path, reply));
      expect(error).toBe(failure);
      expect(requests.at(-1)).toBe(path);
    },
  );
});

it('refuses a Wi-Fi login page sent as 200', async () => {
  const failureAt = async (path) =>
    (await readFrom(answering(path, loginPage))).error;
  expect(await failureAt(MANIFEST_PATH)).toBe('notTheFeed');
  expect(await failureAt(BUNDLE_PATH)).toBe('badChecksum');
});

it('takes a manifest of 64,000 bytes, and not one more', async () => {
  const padded = (size) =>
    answering(MANIFEST_PATH, send(JSON.stringify(good.manifest).padEnd(size)));
  expect((await readFrom(padded(64_000))).value.bundle).toEqual(next);
  expect((await readFrom(padded(64_001))).error).toBe('tooLarge');
});

it('counts a compressed body as it unpacks', async () => {
  const packed = (response) =>
    response
      .writeHead(200, { 'Content-Encoding': 'gzip' })
      .end(gzipSync(' '.repeat(11_000_000)));
  const { error } = await readFrom(answering(BUNDLE_PATH, packed));
  expect(error).toBe('tooLarge');
});

it('gives up after 10 seconds of silence, but not of slow progress', async () => {
  async function trickle(response) {
    response.write(good.body.slice(0, 10));
    await wait(5500);
    response.write(good.body.slice(10, 20));
    await wait(5500);
    response.end(good.body.slice(20));
  }
  const [silent, stalled, slow] = await Promise.all([
    readFrom(answering(MANIFEST_PATH, () => {})),
    readFrom(answering(BUNDLE_PATH, stall)),
    readFrom(answering(BUNDLE_PATH, trickle)),
  ]);
  expect([silent.error, stalled.error]).toEqual(['stalled', 'stalled']);
  expect(slow.value.bundle).toEqual(next);
});

it('does not ask another origin for the bundle', async () => {
  const other = await startFeedServer();
  other.publish(good);
  const { error } = await readFrom((server) =>
    server.publish(release(next, { bundleUrl: other.origin + BUNDLE_PATH })),
  );
  other.close();
  expect(error).toBe('badAddress');
  expect(other.requests).toEqual([]);
});
