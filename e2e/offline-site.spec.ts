import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { addServiceWorker } from '../tools/web/add-service-worker';
import { serveSite } from '../tools/web/serve-site';
import { SITES } from './support/build-and-serve';
import { SCREENS } from './support/screens';
import { expect, test } from './support/test';

// With the server stopped, the browser logs each check of the feed.
test.use({ serviceWorkers: 'allow', expectedErrors: /ERR_CONNECTION_REFUSED/ });

let site, server, origin;

// A copy outside the checkout, on a server that each test may stop.
test.beforeEach(async ({ page }) => {
  site = mkdtempSync(join(tmpdir(), 'metro-site-'));
  cpSync(SITES.frozen, site, { recursive: true });
  server = await serveSite(site);
  origin = `http://127.0.0.1:${server.address().port}`;
  await page.goto(origin);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
});

test.afterEach(() => {
  server.close();
  rmSync(site, { recursive: true });
});

test('after one visit, every screen opens with the server stopped', async ({
  page,
}) => {
  server.close();
  server.closeAllConnections();
  for (const { url, en } of SCREENS) {
    await page.goto(origin + url);
    await expect(page.getByText(en).first()).toBeVisible();
  }
});

test('a new release takes over at the next launch', async ({ page }) => {
  appendFileSync(join(site, 'index.html'), '<i id="release-2"></i>');
  await addServiceWorker(site);

  // One launch fetches it; the browser decides how soon it is ready.
  await page.reload();
  await expect(page.locator('#release-2')).not.toBeAttached();
  await expect(async () => {
    await page.reload();
    expect(await page.locator('#release-2').count()).toBe(1);
  }).toPass({ intervals: [3000] });
});

test('the site meets the browser’s rules for installing', async ({
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send(
    'Page.getInstallabilityErrors',
  );
  // Every test context is a private window.
  const causes = installabilityErrors.map(({ errorId }) => errorId);
  expect(causes.filter((cause) => cause !== 'in-incognito')).toEqual([]);
});

test('a tap on a notification brings the site to the front, or opens it', async ({
  page,
  context,
}) => {
  const [worker] = context.serviceWorkers();
  // Only a real tap may focus or open a window, so those two calls are noted.
  const tap = () =>
    worker.evaluate(async () => {
      const done = [];
      WindowClient.prototype.focus = async () => done.push('focus');
      self.clients.openWindow = async (url) => done.push(url);
      await new Promise((waitUntil) => {
        const notification = { close: () => done.push('close') };
        const event = new Event('notificationclick');
        self.dispatchEvent(Object.assign(event, { notification, waitUntil }));
      });
      return done;
    });
  expect(await tap()).toEqual(['close', 'focus']);
  await page.goto('about:blank');
  await expect.poll(tap).toEqual(['close', `${origin}/`]);
});
