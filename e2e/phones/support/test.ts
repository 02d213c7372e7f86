import { test as base } from '@playwright/test';

import { release } from '@/features/updates/testing/releases';
import { frozenBundle, SATURDAY_MORNING } from '@/testing/frozen-bundle';

import { Phone } from '../../../tools/phone-host/phone';
import { BUILDS, SITE } from './builds';

export { expect } from '@playwright/test';

export const linkTo = (path) => `metroguide:/${path}`;

export const test = base.extend({
  /** The feed's host, which starts with the data that the app ships. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern.
  feed: async ({}, provide) => {
    const files = new Map();
    function publish({ manifest, body }) {
      files.set(`${SITE}feed/manifest.json`, JSON.stringify(manifest));
      files.set(`${SITE}feed/bundle.json`, body);
    }
    publish(release(frozenBundle));
    await provide({ files, publish });
  },

  /** Starts the app. A second call is a relaunch on the same phone. */
  launch: async ({ feed }, provide, { project }) => {
    let phone;
    await provide(async (options = {}) => {
      phone = await (phone?.relaunch(options) ??
        Phone.start({
          platform: project.name,
          build: BUILDS.app,
          now: SATURDAY_MORNING,
          web: feed.files,
          ...options,
        }));
      await phone.settle(3000);
      return phone;
    });
    phone?.stop();
  },
});
