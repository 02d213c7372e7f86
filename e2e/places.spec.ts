import { frozenBundle as bundle } from '../src/testing/frozen-bundle';
import { serveSite } from '../tools/web/serve-site';
import { seriousViolations, smallTargets } from './support/audits';
import { SHIPPED_FOLDER, SITES } from './support/build-and-serve';
import { expect, test } from './support/test';

test('Places opens from the station list with its query', async ({ page }) => {
  await page.goto('/stations');
  await page.getByRole('textbox').fill('برج میلاد');
  await page.getByRole('button', { name: 'Places' }).click();
  const result = page.getByRole('group', { name: 'Milad Tower' }).first();
  await result.getByRole('button', { name: 'Open station' }).click();
  await expect(page).toHaveURL(/\/station\//);
  await page.goBack();
  await expect(result).toBeVisible();
});

test('typing keeps the focus while the results change', async ({ page }) => {
  await page.goto('/places');
  await page.getByRole('radio', { name: 'Medical' }).click();
  await page.getByRole('textbox').pressSequentially('بیمارستان');
  await expect(page.getByRole('textbox')).toHaveValue('بیمارستان');
  await expect(page.getByRole('group').first()).toContainText('Medical, ');
});

test('a nearby place opens as itself, with Places already behind it', async ({
  page,
}) => {
  await page.goto('/places?q=Tajrish Bazaar');
  await page.getByRole('button', { name: 'Open station' }).first().click();
  await page.getByRole('tab', { name: 'Nearby places' }).click();
  const palace = page.getByRole('button', { name: /^Saadabad Palace/ });
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    expect(await palace.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await palace.click();
  await expect(page.getByRole('textbox')).toHaveValue(
    'Saadabad Palace Complex',
  );
  await expect(page.getByRole('group').first()).toContainText('سعدآباد');
});

test('a station’s last nearby place is reached by scrolling', async ({
  page,
}) => {
  const station = 'meydan-e-valiasr';
  const near = bundle.places.filter(
    ({ nearestStationId }) => nearestStationId === station,
  );
  await page.goto(`/station/${station}?tab=nearby`);
  const rows = page.getByRole('tabpanel').getByRole('button');
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(near.length);
  await expect(async () => {
    await rows.last().evaluate((row) => row.scrollIntoView());
    expect(await rows.count()).toBe(near.length);
  }).toPass();
});

test.describe('streets', () => {
  let server;
  test.beforeAll(async () => {
    server = await serveSite(SITES.shipped);
  });
  test.afterAll(() => server.close());

  test('a street is narrowed to a station by keyboard alone', async ({
    page,
  }) => {
    await page.goto(
      `http://127.0.0.1:${server.address().port}${SHIPPED_FOLDER}plan`,
    );
    const field = page.getByRole('textbox', { name: 'To' });
    const street = page.getByRole('button', { name: /^Valiasr Street, 6/ });
    await field.fill('Valiasr street');
    await expect(street).toBeVisible();
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await expect(street).toHaveAttribute('aria-expanded', 'true');
    expect.soft(await seriousViolations(page)).toEqual([]);
    expect.soft(await smallTargets(page)).toEqual([]);

    await page.keyboard.press('Escape');
    await expect(street).toHaveAttribute('aria-expanded', 'false');
    await page.keyboard.press('Enter');
    await expect(
      page.getByRole('button', { name: /^Rah Ahan/ }),
    ).toBeAttached();
    for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'Enter'])
      await page.keyboard.press(key);
    await expect(field).toHaveValue('Meydan-e Valiasr');
  });
});
