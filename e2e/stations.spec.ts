import { frozenBundle as bundle } from '../src/testing/frozen-bundle';
import {
  clippedText,
  doubleText,
  seriousViolations,
  smallTargets,
} from './support/audits';
import { expect, LOCALES, test } from './support/test';

/** Long enough for a list to add several batches of rows. */
const LIST_UPDATE_MS = 400;

const rowsOf = (page) => page.getByRole('button', { name: /, Line \d/ });
const scrollBy = (page, pixels) =>
  rowsOf(page)
    .first()
    .evaluate((row, by) => {
      let list = row;
      while (getComputedStyle(list).overflowY !== 'auto')
        list = list.parentElement;
      list.scrollTop += by;
    }, pixels);

const scrollUntilDrawn = (page, rows) =>
  expect(async () => {
    await scrollBy(page, 50);
    expect(await rowsOf(page).count()).toBeGreaterThanOrEqual(rows);
  }).toPass({ intervals: [150] });

test('scrolling reaches every station, drawing only a window of them', async ({
  page,
}) => {
  await page.goto('/stations');
  const seen = new Set();
  let mostAtOnce = 0;
  await expect(async () => {
    const labels = await rowsOf(page).evaluateAll((rows) =>
      rows.map((row) => row.ariaLabel),
    );
    labels.forEach((label) => seen.add(label));
    mostAtOnce = Math.max(mostAtOnce, labels.length);
    await scrollBy(page, 500);
    expect(seen.size).toBe(bundle.stations.length);
  }).toPass({ intervals: [150], timeout: 60_000 });
  expect(mostAtOnce).toBeLessThan(60);
});

test('a filter that moves the rows down still draws only those near the view', async ({
  page,
}) => {
  await page.goto('/stations');
  await expect(rowsOf(page).first()).toBeVisible();
  await page.waitForTimeout(LIST_UPDATE_MS);
  await page.getByRole('checkbox', { name: 'Line 1' }).click();
  const { width, height } = page.viewportSize();
  for (let taller = 0; taller <= 120; taller += 20) {
    await page.setViewportSize({ width, height: height + taller });
    await page.waitForTimeout(LIST_UPDATE_MS);
    expect(await rowsOf(page).count()).toBeLessThan(25);
  }
});

test('back from a station keeps the place, the query and the filters', async ({
  page,
}) => {
  await page.goto('/stations');
  await page.getByRole('textbox').fill('Shahid');
  for (const name of ['Line 1', 'Line 2', 'Line 3'])
    await page.getByRole('checkbox', { name }).click();
  await scrollUntilDrawn(page, 10);
  const name = await rowsOf(page).nth(9).getAttribute('aria-label');
  const row = page.getByRole('button', { name });
  await row.scrollIntoViewIfNeeded();
  const before = await row.boundingBox();

  await row.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(() => row.boundingBox()).toEqual(before);
  await expect(page.getByRole('textbox')).toHaveValue('Shahid');
  await expect(page.getByRole('checkbox', { name: 'Line 2' })).toBeChecked();
});

test('a search from far down the list shows its best match', async ({
  page,
}) => {
  await page.goto('/stations');
  await scrollUntilDrawn(page, 10);
  await scrollBy(page, 1000);
  await page.getByRole('textbox').pressSequentially('Shahr-e Rey');
  await expect(rowsOf(page).first()).toHaveAccessibleName(/^Shahr-e Rey, /);
  await expect(rowsOf(page).first()).toBeInViewport();
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('a station can be filtered and opened by keyboard', async ({ page }) => {
  await page.goto('/stations');
  await page.getByRole('textbox').fill('Tajrish');
  await page.getByRole('checkbox', { name: 'Lift' }).press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Lift' })).toBeChecked();
  await rowsOf(page).first().press('Enter');
  await expect(page.getByRole('heading', { name: 'Tajrish' })).toBeVisible();
});

for (const [language, line, order, branch] of [
  ['en', 'Line 4', 'Along the line', 'Line 4 Mehrabad branch'],
  ['fa', 'خط ۴', 'به ترتیب خط', 'خط ۴ شاخه مهرآباد'],
]) {
  test.describe(language, () => {
    test.use({
      locale: LOCALES[language],
      viewport: { width: 320, height: 640 },
    });

    test('a line and its branch read well for everyone', async ({ page }) => {
      await page.goto('/stations');
      await page.getByRole('checkbox', { name: line }).click();
      await page.getByRole('radio', { name: order }).press('Enter');
      await expect(page.getByRole('radio', { name: order })).toBeFocused();
      await expect(page.getByRole('heading', { name: branch })).toBeAttached();
      expect.soft(await seriousViolations(page)).toEqual([]);
      expect.soft(await smallTargets(page)).toEqual([]);
      await doubleText(page);
      expect.soft(await clippedText(page)).toEqual([]);
    });
  });
}
