import { CHECKS } from '../src/testing/acceptance/checks';
import { feedTest } from './support/feed';
import { swipeAway } from './support/fingers';
import { expect } from './support/test';

function webRider(page, host, shippedSite) {
  const context = page.context();
  const exact = true;
  const visible = (locator) => locator.filter({ visible: true });
  // A number is bound to its unit by a space that a pattern's own does not match.
  const anySpace = (text) =>
    text instanceof RegExp
      ? new RegExp(text.source.replaceAll(' ', '\\s'))
      : text;
  const byText = (text) => visible(page.getByText(anySpace(text), { exact }));
  const byRole = (role, name) => page.getByRole(role, { name, exact });
  let origin, lastUrl;

  return {
    expect,
    async launch({ url = '/', now, position, feed, isOffline } = {}) {
      // Only the checks that need a feed run on the build that has one.
      [origin, lastUrl] = [feed ? host.origin : shippedSite, url];
      if (feed) host.publish(feed);
      if (now) await page.clock.setSystemTime(now);
      await context.grantPermissions(position ? ['geolocation'] : []);
      if (position) {
        await context.setGeolocation({
          latitude: position.lat,
          longitude: position.lng,
        });
      }
      if (isOffline) {
        // On the web, one visit is the install.
        await page.goto(`${origin}/favourites`);
        await page.waitForFunction(() => navigator.serviceWorker.controller);
        await context.setOffline(true);
        // Chromium 150's emulation drops this flag in a page that a service worker serves.
        await page.addInitScript(() =>
          Object.defineProperty(navigator, 'onLine', { value: false }),
        );
      }
      await page.goto(origin + url);
    },
    async restart({ url = lastUrl, feed }) {
      if (feed) host.publish(feed);
      await page.goto(origin + url);
    },
    press: (name, role = 'button') => byRole(role, name).first().click(),
    type: (label, text) => byRole('textbox', label).fill(text),
    swipeAway: (name) => swipeAway(byRole('button', name)),
    sees: (text) => expect(byText(text).first()).toBeVisible(),
    seesDrawn: (text) => expect(byText(text)).toBeInViewport(),
    doesNotSee: (text) => expect(byText(text)).toHaveCount(0),
    seesLabelled: (label, holding = '') =>
      expect(visible(page.getByLabel(label, { exact }))).toContainText(holding),
    seesInField: (label, text) =>
      expect(byRole('textbox', label)).toHaveValue(text),
    seesChosen: (name) => expect(byRole('radio', name)).toBeChecked(),
    async readButtons(name) {
      await expect(byRole('button', name).first()).toBeVisible();
      return byRole('button', name).evaluateAll((all) =>
        all.map((button) => button.ariaLabel),
      );
    },
  };
}

feedTest.use({ serviceWorkers: 'allow' });

for (const [title, check] of Object.entries(CHECKS)) {
  feedTest(title, ({ page, feed }, { project }) =>
    check(webRider(page, feed, project.use.baseURL)),
  );
}
