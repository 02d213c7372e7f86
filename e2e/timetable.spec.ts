import { expect, test } from './support/test';

test('a board leads to its table, whose URL survives a reload', async ({
  page,
}) => {
  await page.goto('/station/imam-khomeini');
  await expect(page.getByRole('button', { name: /Towards/ })).toHaveCount(4);
  await page.getByRole('button', { name: /Towards Kahrizak/ }).click();
  await expect(page.getByText(/^First train 06:06/)).toBeVisible();
  await page.getByRole('radio', { name: 'Towards Tajrish' }).click();
  await expect(page).toHaveURL(/line=1&towards=tajrish$/);
  await page.reload();
  await expect(page.getByText(/^First train 05:52/)).toBeVisible();
});

test.describe('in the evening', () => {
  test.use({ now: '2027-01-09T18:40:00+03:30' });

  test('the next train and the pickers are in view together', async ({
    page,
  }) => {
    await page.goto('/timetable/imam-khomeini?line=2');
    await expect(page.getByLabel(/^Next train, 18:4/)).toBeInViewport();
    await expect(page.getByRole('radio', { name: 'Line 2' })).toBeInViewport();
    await page.getByRole('button', { name: 'Show earlier trains' }).click();
    await expect(page.getByText(/^\d\d:\d\d$/)).toHaveCount(170);
  });
});
