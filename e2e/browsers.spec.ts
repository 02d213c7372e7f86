import { storedFavourites } from '../src/features/favourites/testing/stored-favourites';
import { seedStorage } from './support/records';
import { SCREENS } from './support/screens';
import { expect, test } from './support/test';

test('every screen opens in a browser that lacks the built-ins of 2022', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const typedArray = Object.getPrototypeOf(Uint8Array);
    for (const { prototype } of [Array, String, typedArray]) {
      for (const name of ['at', 'findLast', 'findLastIndex']) {
        delete prototype[name];
      }
    }
    delete Object.hasOwn;
    delete window.structuredClone;
    delete window.requestIdleCallback;
    delete URL.canParse;
  });
  for (const { url, en } of SCREENS) {
    await page.goto(url);
    await expect(page.getByText(en).first()).toBeVisible();
  }
  await page.goto('/settings');
  await expect(page.getByText('Last successful check')).toBeVisible();
});

const [DAY, NIGHT] = ['rgb(255, 255, 255)', 'rgb(18, 18, 20)'];

for (const [system, theme, ground] of [
  ['dark', undefined, NIGHT],
  ['light', 'dark', NIGHT],
  ['dark', 'light', DAY],
]) {
  test(`before the app loads, a ${system} system with the choice ${theme ?? 'unmade'} shows ${ground}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme: system });
    await page.route('**/_expo/**', (route) => route.fulfill({ body: '' }));
    await seedStorage(page, {
      'settings/current': JSON.stringify({ format: 1, record: { theme } }),
    });
    await page.goto('/');
    await expect(page.locator('html')).toHaveCSS('background-color', ground);
  });
}

test('saving asks the browser to keep it, and Favourites then offers installing', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.asked = [];
    navigator.storage.persist = async () => window.asked.push('persist');
  });
  const asked = () => page.evaluate(() => window.asked);
  await page.goto('/station/tajrish');
  const star = page.getByRole('button', { name: 'Add to favourites' });
  await expect(star).toBeVisible();
  expect(await asked()).toEqual([]);
  await star.click();
  await expect.poll(asked).toEqual(['persist']);

  await page.goto('/favourites');
  await expect(page.getByText('Tajrish').first()).toBeVisible();
  await page.evaluate(() => {
    const prompt = async () => window.asked.push('install');
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  const install = page.getByRole('button', { name: 'Install' });
  await install.click();
  expect(await asked()).toEqual(['install']);
  await expect(install).toBeHidden();
});

test('a tab in Safari warns of its week, once something is saved', async ({
  page,
}) => {
  const warning = page.getByText(/^Safari erases favourites/);
  await page.addInitScript(() => (navigator.standalone = false));
  await page.goto('/favourites');
  await expect(page.getByText(/^No favourites yet/)).toBeVisible();
  await expect(warning).toBeHidden();
  await page.evaluate(
    (records) => Object.assign(localStorage, records) && null,
    storedFavourites(['tajrish']),
  );
  await page.reload();
  await expect(warning).toBeVisible();
});
