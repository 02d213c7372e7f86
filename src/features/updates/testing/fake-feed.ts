import { Buffer } from 'node:buffer';

/** A ContentFeed of one release. With none, it throws as a dead network does. */
export function fakeFeed(release = null) {
  const reply = (textOf) =>
    jest.fn(async () => {
      if (!feed.release) throw new Error('Network request failed');
      return new Uint8Array(Buffer.from(textOf(feed.release)));
    });
  const feed = {
    release,
    fetchManifest: reply(({ manifest }) => JSON.stringify(manifest)),
    fetchBundle: reply(({ body }) => body),
  };
  return feed;
}
