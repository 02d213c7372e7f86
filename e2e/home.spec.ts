import { storedFavourites } from '../src/features/favourites/testing/stored-favourites';
import { notice, release } from '../src/features/updates/testing/releases';
import { frozenBundle } from '../src/testing/frozen-bundle';
import {
  clippedText,
  doubleText,
  seriousViolations,
  smallTargets,
} from './support/audits';
import { feedTest } from './support/feed';
import { sheetAtRest, stationPoints, tapStation } from './support/map';
import { seedStorage } from './support/records';
import { expect, LOCALES, test } from './support/test';

const card = (page) => page.getByTestId('rider-card');
const saveTrip = (page) =>
  seedStorage(
    page,
    storedFavourites([], [['karaj', 'meydan-e-valiasr', 'کار']]),
  );

test('a new rider sees no card', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(/^Data updated/)).toBeVisible();
  await expect(card(page)).toHaveCount(0);
});

test('a saved trip shows its next train with no tap, and hides no station', async ({
  page,
}) => {
  await saveTrip(page);
  await page.goto('/');
  await expect(card(page)).toContainText(
    /To Meydan-e Valiasr08:09.*arrive\s09:15To Karaj/,
  );
  const { y: cardTop } = await card(page).boundingBox();
  const stations = [...(await stationPoints(page)).values()];
  expect(Math.max(...stations.map(({ y }) => y))).toBeLessThan(cardTop);
  await card(page)
    .getByRole('button', { name: /way back/i })
    .click();
  await expect(page).toHaveURL('/route?from=meydan-e-valiasr&to=karaj');
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false });

  test('a sheet opened from the search stays open', async ({ page }) => {
    await page.goto('/settings');
    await page.goto('/');
    await page.getByRole('textbox').fill('Baharestan');
    await page.getByRole('button', { name: /^Baharestan, Line/ }).click();
    await page.waitForTimeout(2000);
    await expect(page.getByRole('dialog')).toBeFocused();
  });
});

test('a trip under way takes the place of the saved ones', async ({ page }) => {
  await saveTrip(page);
  await page.goto('/');
  await card(page).getByRole('button').first().click();
  await page.getByRole('button', { name: 'Start trip' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(card(page).getByRole('button')).toHaveCount(1);
  await expect(card(page)).toContainText('08:09');
});

feedTest(
  'closures are crossed out, and told in the sheet',
  async ({ page, feed }) => {
    const notices = [
      notice('shut', { effect: 'closed', stationIds: ['baharestan'] }),
      notice('cut', {
        effect: 'suspended',
        lineIds: ['1'],
        stationIds: ['tajrish', 'mirdamad'],
      }),
    ];
    feed.publish(release(frozenBundle, { notices }));
    await page.goto('/');
    await expect(page.getByTestId('map-crosses')).toBeVisible();
    await expect(page.getByTestId('map-gaps')).toBeAttached();
    await tapStation(page, 'baharestan');
    await expect(page.getByRole('dialog')).toContainText('Notice shut');
  },
);

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(`on a small phone in ${language}`, () => {
    test.use({ locale, viewport: { width: 360, height: 640 } });

    test('a tall sheet hides neither its station nor its actions', async ({
      page,
    }) => {
      await page.goto('/');
      await tapStation(page, 'eram-e-sabz');
      await sheetAtRest(page);
      const sheet = page.getByRole('dialog');
      const { y } = (await stationPoints(page)).get('eram-e-sabz');
      const search = await page.getByRole('textbox').boundingBox();
      expect(y).toBeGreaterThan(search.y + search.height);
      expect(y).toBeLessThan((await sheet.boundingBox()).y);
      for (const action of (await sheet.getByRole('button').all()).slice(-4))
        await expect(action).toBeInViewport({ ratio: 1 });
    });

    test('the card and the sheet pass the access checks', async ({ page }) => {
      async function audit() {
        expect(await seriousViolations(page)).toEqual([]);
        expect(await smallTargets(page)).toEqual([]);
      }
      await saveTrip(page);
      await page.goto('/');
      await expect(card(page)).toBeVisible();
      await audit();
      await tapStation(page, 'eram-e-sabz');
      await expect(page.getByRole('dialog')).toBeFocused();
      await audit();
      await doubleText(page);
      // The map has moved for the sheet, so some of its names are off screen.
      await page.getByTestId('map-drawing').evaluate((map) => map.remove());
      expect(await clippedText(page)).toEqual([]);
    });
  });
}
