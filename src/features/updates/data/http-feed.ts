import type { ContentFeed } from '../domain/content-feed';
import { bundleAddress, manifestAddress } from '../domain/feed-address';

type Download = (
  url: URL,
  maxBytes: number,
) => Promise<Uint8Array<ArrayBuffer>>;

/** `download` is passed in, so that axios loads only when it is first needed. */
export function httpFeed(
  download: Download,
  feedUrl: string,
  siteUrl?: string,
): ContentFeed {
  const manifest = (): URL => manifestAddress(feedUrl, siteUrl);
  return {
    fetchManifest: async (maxBytes) => download(manifest(), maxBytes),
    fetchBundle: async (bundleUrl, maxBytes) =>
      download(bundleAddress(bundleUrl, manifest()), maxBytes),
  };
}
