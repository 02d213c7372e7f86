import { storedFavourites } from '../src/features/favourites/testing/stored-favourites';
import { frozenBundle } from '../src/testing/frozen-bundle';
import {
  clippedText,
  doubleText,
  seriousViolations,
  smallTargets,
} from './support/audits';
import { middleOf, swipeAway, touch, touchscreenOf } from './support/fingers';
import { seedStorage } from './support/records';
import { expect, LOCALES, test } from './support/test';

const EMPTY = 'No favourites yet — tap ★ on a station';
const WORK = ['tajrish', 'baharestan', 'Work'];
const button = (page, name) => page.getByRole('button', { name, exact: true });
const trip = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}, .*Leave`) });
/** Each row's one control. */
const controls = (page) =>
  page.getByRole('button', { name: /^(Delete|Edit): / });

async function star(page) {
  await button(page, 'Add to favourites').click();
  await expect(button(page, 'Remove from favourites')).toBeVisible();
}

test('a star survives a restart, until it is swiped away', async ({ page }) => {
  await page.goto('/station/tajrish');
  await star(page);
  await page.goto('/favourites');
  await swipeAway(button(page, 'Tajrish, Line 1'));
  await expect(page.getByText(EMPTY)).toBeVisible();
  await page.reload();
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('a short drag with a mouse neither deletes nor opens, and a click opens', async ({
  page,
}) => {
  await seedStorage(page, storedFavourites(['tajrish']));
  await page.goto('/favourites');
  const row = button(page, 'Tajrish, Line 1');
  await row.hover();
  const { x, y, width } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 50, y + 30, { steps: 10 });
  await page.mouse.up();
  await page.waitForTimeout(500);
  await expect(page).toHaveURL(/favourites$/);
  await row.click();
  await expect(page).toHaveURL(/station\/tajrish$/);
});

test('a trip is saved, renamed by a long press, re-planned and replaced', async ({
  page,
}) => {
  await page.goto('/route?from=tajrish&to=baharestan');
  await button(page, 'Save trip').click();
  await expect(page.getByText('Trip saved to Favourites')).toBeVisible();

  await page.goto('/favourites');
  await touch(trip(page, 'Tajrish to Baharestan'), { holdMs: 1000 });
  await page.getByLabel('Trip name').fill('<b>Work</b>');
  await page.keyboard.press('Enter');
  await trip(page, '<b>Work</b>').click();
  await expect(page).toHaveURL(/route\?from=tajrish&to=baharestan$/);

  await button(page, 'Save trip').click();
  await expect(page.getByText('saved as “<b>Work</b>”')).toBeVisible();
  await button(page, 'Replace').click();
  await page.goBack();
  await expect(button(page, 'Edit: <b>Work</b>')).toBeVisible();
});

test('a double tap on a bin deletes one station, not the one that moves up', async ({
  page,
}) => {
  await seedStorage(page, storedFavourites(['qolhak', 'mosalla', 'taleghani']));
  await page.goto('/favourites');
  await controls(page).first().dblclick({ delay: 60 });
  await expect(page.getByText('Deleted from your favourites.')).toBeVisible();
  await expect(controls(page)).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(controls(page)).toHaveCount(3);
});

test('a double tap saves once, and stars once', async ({ page }) => {
  await page.goto('/route?from=tajrish&to=baharestan');
  await button(page, 'Save trip').dblclick({ delay: 60 });
  await expect(page.getByText('Trip saved to Favourites')).toBeVisible();
  await expect(button(page, 'Replace')).toBeHidden();
  await page.goto('/station/tajrish');
  await button(page, 'Add to favourites').dblclick({ delay: 60 });
  await page.goto('/favourites');
  await expect(controls(page)).toHaveCount(2);
});

test('a hold that goes on to slide only opens Rename', async ({ page }) => {
  await seedStorage(page, storedFavourites([], [WORK]));
  await page.goto('/favourites');
  const send = await touchscreenOf(page);
  const { x, y } = await middleOf(trip(page, 'Work'));
  await send('touchStart', { x, y });
  await expect(page.getByLabel('Trip name')).toBeVisible();
  for (let slid = 10; slid <= 150; slid += 10) {
    await send('touchMove', { x: x + slid, y });
  }
  await send('touchEnd');
  await button(page, 'Cancel').click();
  await expect(controls(page)).toHaveCount(1);
});

test('of 500 trips only those near the view exist, and the last can be reached', async ({
  page,
}) => {
  const ids = frozenBundle.stations.map(({ id }) => id);
  const trips = ids
    .slice(0, 20)
    .flatMap((from) => ids.slice(20, 45).map((to) => [from, to, 'Trip']));
  await seedStorage(page, storedFavourites(['tajrish'], trips));
  await page.goto('/favourites');
  await controls(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(button(page, 'Delete: Tajrish')).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
  await expect.poll(() => controls(page).count()).toBeLessThan(60);
});

test("two tabs keep each other's stars", async ({ page, context }) => {
  const other = await context.newPage();
  await page.goto('/station/tajrish');
  await other.goto('/station/baharestan');
  await expect(button(other, 'Add to favourites')).toBeVisible();
  await star(page);
  await star(other);
  await page.goto('/favourites');
  await expect(controls(page)).toHaveCount(2);
});

test('a star that does not fit in storage is reported, and not shown', async ({
  page,
}) => {
  await page.goto('/station/tajrish');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, 'x'.repeat(size));
      } catch {}
    }
  });
  await button(page, 'Add to favourites').click();
  await expect(page.getByText('The change was not saved.')).toBeVisible();
  await expect(button(page, 'Add to favourites')).toBeVisible();
});

test.describe('in Persian', () => {
  test.use({ locale: LOCALES.fa });

  test('a swipe to the right deletes too, and can be undone', async ({
    page,
  }) => {
    await seedStorage(page, storedFavourites([], [WORK]));
    await page.goto('/favourites');
    const row = page.getByRole('button', { name: /^Work/ });
    await touch(row, { slide: 150 });
    await expect(row).toBeHidden();
    await button(page, 'بازگردانی').click();
    await expect(row).toBeVisible();
  });
});

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });

    test('trips and next trains pass the access checks', async ({ page }) => {
      const trips = [WORK, ['karaj', 'imam-khomeini-airport', 'W'.repeat(40)]];
      await seedStorage(page, storedFavourites(['golshahr', 'gone'], trips));
      await page.goto('/favourites');
      await expect(page.getByText('Work', { exact: true })).toBeVisible();
      await page.evaluate(() => document.fonts.ready);
      expect(await seriousViolations(page)).toEqual([]);
      expect(await smallTargets(page)).toEqual([]);
      await doubleText(page);
      expect(await clippedText(page)).toEqual([]);
    });
  });
}
