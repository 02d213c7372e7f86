import { expect, test } from './support/test';

test('the city is drawn to scale, takes taps, and stays when offline', async ({
  page,
  context,
}) => {
  await page.goto('/station/tajrish');
  await page.getByRole('button', { name: 'Show on the map' }).click();
  const map = page.getByTestId('drawn-map');
  const neighbour = map.getByText('Gheytariyeh', { exact: true });
  await expect(neighbour).toBeInViewport();
  await expect(map.getByTestId('map-caption').first()).toBeAttached();
  await expect(map.getByText('1 km')).toBeVisible();

  await context.setOffline(true);
  await expect(
    page.getByText('Map needs an internet connection'),
  ).toBeVisible();
  await expect(neighbour).toBeInViewport();
  await context.setOffline(false);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await expect(async () => {
    const { x, y, height } = await neighbour.boundingBox();
    await page.touchscreen.tap(x + 40, y + height / 2);
    await page
      .getByRole('button', { name: /^Gheytariyeh, / })
      .click({ timeout: 2000 });
  }).toPass();
  await expect(page).toHaveURL('/station/gheytariyeh');
});

test('the scale bar follows the zoom', async ({ page }) => {
  await page.goto('/geo-map');
  const map = page.getByTestId('drawn-map');
  await expect(map.getByText('5 km')).toBeVisible();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(map.getByText('2 km')).toBeVisible();
});
