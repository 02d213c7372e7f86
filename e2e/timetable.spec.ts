import { expect, test } from './support/test';

/** The list grows as it is scrolled, so its foot is reached in steps. */
async function scrollTo(page, text) {
  await expect(page.getByRole('radio', { name: 'Thursday' })).toBeVisible();
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('a board leads to its table, whose URL survives a reload', async ({
  page,
}) => {
  await page.goto('/station/imam-khomeini');
  await expect(page.getByRole('button', { name: /Towards/ })).toHaveCount(4);
  await page.getByRole('button', { name: /Towards Kahrizak/ }).click();
  await scrollTo(page, /^First train 06:06/);
  await page.mouse.wheel(0, -10_000);
  await page.getByRole('radio', { name: 'Towards Tajrish' }).click();
  await expect(page).toHaveURL(/line=1&towards=tajrish$/);
  await page.reload();
  await expect(
    page.getByRole('radio', { name: 'Towards Tajrish' }),
  ).toBeChecked();
  await scrollTo(page, /^First train 05:52/);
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
    await expect(page.getByRole('heading', { name: '05' })).toBeVisible();
  });

  test('only the hours near the view are drawn, and scrolling meets every train', async ({
    page,
  }) => {
    await page.goto('/timetable/imam-khomeini?line=2');
    await page.getByRole('button', { name: 'Show earlier trains' }).click();
    const times = page.getByText(/^\d\d:\d\d$/);
    const seen = new Set();
    await expect(page.getByRole('heading', { name: '18' })).toBeHidden();
    await expect
      .poll(
        async () => {
          for (const time of await times.allTextContents()) seen.add(time);
          await page.mouse.wheel(0, 200);
          return seen.size;
        },
        { intervals: [150], timeout: 15_000 },
      )
      .toBe(170);
  });
});
