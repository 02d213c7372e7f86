import sirv from 'sirv';

import { startFeedServer } from '../../src/features/updates/testing/feed-server';
import { release } from '../../src/features/updates/testing/releases';
import { frozenBundle } from '../../src/testing/frozen-bundle';
import { SITES } from './build-and-serve';
import { test } from './test';

/** `test` with a real host of its own, `feed`, on which a test may publish. */
export const feedTest = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern.
  feed: async ({}, provide) => {
    const feed = await startFeedServer(
      sirv(SITES.frozen, { single: true, dev: true }),
    );
    feed.publish(release(frozenBundle));
    await provide(feed);
    feed.close();
  },
  baseURL: ({ feed }, provide) => provide(feed.origin),
});

/** Waits for the launch check to end, and starts another. */
export const checkForUpdate = (page) =>
  page.getByRole('button', { name: 'Check for data update' }).click();
