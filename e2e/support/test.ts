import { test as base, expect } from '@playwright/test';

import { SATURDAY_MORNING } from '../../src/testing/frozen-bundle';

export { expect };

export const LOCALES = { en: 'en-GB', fa: 'fa-IR' };

/** Playwright's `test`, on a fixed clock, failing on any console error. */
export const test = base.extend({
  /** An ordinary Saturday morning, unless a test says otherwise. */
  now: [SATURDAY_MORNING, { option: true }],
  /** Errors that a test provokes on purpose. */
  expectedErrors: [null, { option: true }],

  page: async ({ page, now, expectedErrors }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(String(error)));
    page.on('console', (message) => {
      // A test that goes offline may cut the check that each launch makes.
      const isCheck = message.location().url.includes('/feed/manifest.json');
      if (message.type() === 'error' && !isCheck) errors.push(message.text());
    });
    await page.clock.setSystemTime(now);
    await provide(page);
    expect(errors.filter((error) => !expectedErrors?.test(error))).toEqual([]);
  },
});
