import { storedFavourites } from '../src/features/favourites/testing/stored-favourites';
import {
  BUNDLE_PATH,
  HTTP_FAULTS,
  loginPage,
  MANIFEST_PATH,
  stall,
} from '../src/features/updates/testing/feed-server';
import {
  CHANGES,
  faultyReleases,
  nextBundle,
  notice,
  release,
} from '../src/features/updates/testing/releases';
import { DATA_DATE, frozenBundle } from '../src/testing/frozen-bundle';
import { checkForUpdate, feedTest } from './support/feed';
import { seedStorage } from './support/records';
import { expect } from './support/test';

const { added, removed, renamed } = CHANGES;
const FAILED = `Update failed, using data from ${DATA_DATE}`;
const OLD_DATA = `Data updated ${DATA_DATE}`;
const NEW_DATA = `Data updated ${CHANGES.date}`;
const next = nextBundle(frozenBundle);

const shown = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();
const openTab = (page, name) =>
  page.getByRole('tab', { name, exact: true }).click();

async function openSettings(page) {
  await page.goto('/settings');
  await expect(shown(page, 'Last successful check')).toBeVisible();
}

feedTest.describe('with a feed', () => {
  // The browser logs each request that fails.
  feedTest.use({ expectedErrors: /Failed to load resource/ });
  feedTest.beforeEach(({ page }) =>
    seedStorage(page, storedFavourites([renamed.id, removed.id])),
  );

  feedTest(
    'a good update reaches every open screen without a restart',
    async ({ page, feed }) => {
      await page.goto('/');
      await expect(shown(page, OLD_DATA)).toBeVisible();
      await openTab(page, 'Stations');
      await openTab(page, 'Favourites');
      await openTab(page, 'Settings');
      await expect(shown(page, 'Last successful check')).toBeVisible();
      feed.publish(release(next));
      await checkForUpdate(page);
      await expect(shown(page, 'New data installed')).toBeVisible();

      await openTab(page, 'Favourites');
      await expect(shown(page, renamed.nameEn)).toBeVisible();
      await expect(shown(page, 'Station removed')).toBeVisible();

      await openTab(page, 'Stations');
      await page
        .getByRole('textbox', { name: 'Station or street' })
        .fill('orchard');
      await expect(
        page.getByRole('button', { name: /^Orchard/ }),
      ).toBeVisible();

      await openTab(page, 'Map');
      const map = page.getByTestId('map-screen');
      await expect(map.getByText(NEW_DATA)).toBeVisible();
      await map.getByRole('textbox').fill('orchard');
      await map.getByRole('button', { name: /^Orchard/ }).click();
      const labels = map.getByTestId('map-label');
      await expect(labels.filter({ hasText: added.nameEn })).toBeVisible();
      await expect(labels.filter({ hasText: renamed.nameEn })).toBeVisible();
      await expect(labels.filter({ hasText: removed.nameEn })).toHaveCount(0);

      await page.getByRole('button', { name: 'To here' }).click();
      await page.getByRole('textbox', { name: 'From' }).fill('hill park');
      await page
        .getByRole('button', { name: /^Hill Park/ })
        .first()
        .click();
      await page.getByRole('button', { name: 'Plan', exact: true }).click();
      await expect(shown(page, 'Hill Park to Orchard')).toBeVisible();
      await expect(shown(page, /^Arrive 08:/)).toBeVisible();
    },
  );

  feedTest.describe('as an installed site', () => {
    feedTest.use({ serviceWorkers: 'allow' });

    feedTest(
      'new data and its notices survive a restart offline',
      async ({ page, feed }) => {
        feed.publish(
          release(next, { notices: [notice('works', { lineIds: ['1'] })] }),
        );
        await openSettings(page);
        await page.evaluate(() => navigator.serviceWorker.ready);
        feed.close();
        await page.goto('/');
        await expect(shown(page, NEW_DATA)).toBeVisible();
        await page.goto(`/route?from=tajrish&to=${added.id}`);
        await expect(shown(page, 'Tajrish to Orchard')).toBeVisible();
        await expect(shown(page, 'Notice works')).toBeVisible();
        await expect(page.getByText('Update failed')).toHaveCount(0);
      },
    );
  });

  const answering = (path, reply) => (feed) => feed.answer(path, reply);
  const failures = [
    ...Object.entries(faultyReleases(frozenBundle)).map(([name, faulty]) => [
      name,
      (feed) => feed.publish(faulty),
    ]),
    ...Object.entries(HTTP_FAULTS).map(([name, { reply }]) => [
      name,
      answering(BUNDLE_PATH, reply),
    ]),
    ['a stall', answering(BUNDLE_PATH, stall)],
    ['a Wi-Fi login page', answering(MANIFEST_PATH, loginPage)],
  ];
  for (const [name, spoil] of failures) {
    feedTest(
      `the old data and every favourite survive ${name}`,
      async ({ page, feed }) => {
        await openSettings(page);
        feed.publish(release(next));
        spoil(feed);
        await checkForUpdate(page);
        await expect(page.getByText(FAILED)).toHaveCount(2, {
          timeout: 30_000,
        });

        await page.reload();
        await expect(shown(page, OLD_DATA)).toBeVisible();
        await openTab(page, 'Favourites');
        await expect(shown(page, removed.nameEn)).toBeVisible();
        await expect(
          page.getByRole('button', { name: /^Delete: / }),
        ).toHaveCount(2);
      },
    );
  }

  feedTest(
    'a damaged download gives way to the shipped data',
    async ({ page, feed }) => {
      feed.publish(release(next));
      await openSettings(page);
      await expect(shown(page, NEW_DATA)).toBeVisible();
      await page.evaluate(
        (version) =>
          new Promise((resolve) => {
            indexedDB.open('bundles').onsuccess = ({ target }) => {
              const writing = target.result.transaction(
                'by-version',
                'readwrite',
              );
              writing.objectStore('by-version').put('{"format":1', version);
              writing.oncomplete = () => resolve(null);
            };
          }),
        next.meta.version,
      );
      feed.answer(MANIFEST_PATH, (response) => response.destroy());
      await page.reload();
      await expect(shown(page, FAILED)).toBeVisible();

      feed.publish(release(next));
      await checkForUpdate(page);
      await expect(shown(page, NEW_DATA)).toBeVisible();
    },
  );

  feedTest(
    'a refusal’s reason is in view, with the toggle at the screen’s foot',
    async ({ page, context }) => {
      await context.grantPermissions([]);
      await page.setViewportSize({ width: 360, height: 640 });
      await openSettings(page);
      const toggle = page.getByRole('switch', { name: 'Service notices' });
      await toggle.evaluate((row) => row.scrollIntoView({ block: 'end' }));
      await toggle.click();
      const reason = shown(page, 'Notifications are not allowed');
      await expect(reason).toBeInViewport({ ratio: 1 });
      // It fails if anything, such as the tab bar, lies over the reason.
      await reason.click({ trial: true });
      await page.getByRole('button', { name: 'Close' }).click();
      await expect(toggle).not.toBeChecked();
    },
  );

  feedTest(
    'the browser is given one notification for each piece of news',
    async ({ page, context, feed }) => {
      const bodies = [];
      await context.grantPermissions(['notifications']);
      await page.exposeFunction('noteBody', (body) => bodies.push(body));
      await page.addInitScript(() => {
        window.Notification = class extends Notification {
          constructor(title, options) {
            super(title, options);
            window.noteBody(this.body);
          }
        };
      });
      await openSettings(page);
      for (const toggle of await page.getByRole('switch').all()) {
        await toggle.click();
        await expect(toggle).toBeChecked();
      }
      feed.publish(release(next, { notices: [notice('works')] }));
      await checkForUpdate(page);
      await expect.poll(() => bodies.length).toBe(2);
      await page.reload();
      await checkForUpdate(page);
      await expect(shown(page, 'Your data is up to date')).toBeVisible();
      expect(bodies.sort()).toEqual([NEW_DATA, 'Notice works']);
    },
  );
});
