import { expect, test } from './support/test';

test('the web lists the markers, and follows the connection', async ({
  page,
  context,
}) => {
  await page.goto('/station/tajrish');
  await page.getByRole('button', { name: 'Show on the map' }).click();
  await expect(page.getByText(/only in the phone app/)).toBeVisible();
  const neighbour = page.getByRole('button', { name: /^Gheytariyeh, / });
  await expect(neighbour).toBeInViewport();

  await context.setOffline(true);
  await expect(neighbour).toBeHidden();
  await context.setOffline(false);
  await neighbour.click();
  await expect(page).toHaveURL('/station/gheytariyeh');
});
