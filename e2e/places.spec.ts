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
  await page.getByRole('button', { name: /^Saadabad Palace/ }).click();
  await expect(page.getByRole('textbox')).toHaveValue(
    'Saadabad Palace Complex',
  );
  await expect(page.getByRole('group').first()).toContainText('سعدآباد');
});
