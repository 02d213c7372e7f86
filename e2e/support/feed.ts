import { readFileSync } from 'node:fs';

import sirv from 'sirv';

import { startFeedServer } from '../../src/features/updates/testing/feed-server';
import { release } from '../../src/features/updates/testing/releases';
import { FEED_SITE } from './build-and-serve';
import { test } from './test';

export const shippedBundle = JSON.parse(
  readFileSync('assets/bundle.json', 'utf8'),
);

export const SHIPPED_DATE = new Date(
  shippedBundle.meta.publishedAt.slice(0, 10),
).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** `test` on the build that has a feed, with a real host of its own, `feed`. */
export const feedTest = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern.
  feed: async ({}, provide) => {
    const feed = await startFeedServer(
      sirv(FEED_SITE, { single: true, dev: true }),
    );
    feed.publish(release(shippedBundle));
    await provide(feed);
    feed.close();
  },
  baseURL: ({ feed }, provide) => provide(feed.origin),
});

/** Waits for the launch check to end, and starts another. */
export const checkForUpdate = (page) =>
  page.getByRole('button', { name: 'Check for data update' }).click();
