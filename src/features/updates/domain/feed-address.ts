import { FeedError } from './content-feed';

const LOOPBACK = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])$/;

function parse(address: string, base?: string): URL {
  try {
    return new URL(address, base);
  } catch {
    throw new FeedError('badAddress');
  }
}

/** HTTPS, except on loopback. A web build's may be relative to its site. */
export function manifestAddress(feedUrl: string, siteUrl?: string): URL {
  const url = parse(feedUrl, siteUrl);
  const isSafe =
    url.protocol === 'https:' ||
    (url.protocol === 'http:' && LOOPBACK.test(url.hostname));
  if (!isSafe) throw new FeedError('badAddress');
  return url;
}

/** A manifest cannot send the app to another host. */
export function bundleAddress(bundleUrl: string, manifest: URL): URL {
  const url = parse(bundleUrl, manifest.href);
  // Not `origin`, which a blob: address borrows from the address inside it.
  if (url.protocol !== manifest.protocol || url.host !== manifest.host) {
    throw new FeedError('badAddress');
  }
  return url;
}
