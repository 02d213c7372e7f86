import { storedFavourites } from '../src/features/favourites/testing/stored-favourites';
import { seedStorage } from './support/records';
import { expect, LOCALES, test } from './support/test';

test.describe('with the network off', () => {
  // The browser asks again for the tab's icon at each new address.
  test.use({ expectedErrors: /ERR_INTERNET_DISCONNECTED/ });

  test('a trip is planned', async ({ page, context }) => {
    await page.goto('/plan');
    await page.getByRole('heading').waitFor();
    await context.setOffline(true);
    await page.getByRole('textbox', { name: 'From' }).fill('taj');
    await page.getByRole('button', { name: /^Tajrish, Line 1/ }).click();
    await page.getByRole('textbox', { name: 'To' }).fill('bahares');
    await page.getByRole('button', { name: /^Baharestan, Line 2/ }).click();
    await page.getByRole('button', { name: 'Plan' }).click();
    await expect(page.getByRole('heading')).toHaveText('Arrive 08:49');
    await expect(page).toHaveURL('/route?from=tajrish&to=baharestan');
  });
});

test('a trip is planned by keyboard alone', async ({ page }) => {
  const tabTo = async (target) => {
    await expect(target).toBeVisible();
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(target).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0] });
  };
  const enter = async (role, name) => {
    await tabTo(page.getByRole(role, { name }));
    await page.keyboard.press('Enter');
  };

  await page.goto('/');
  await enter('tab', 'Plan');
  for (const [field, name] of [
    ['From', 'Tajrish'],
    ['To', 'Baharestan'],
  ]) {
    // Picking From moves on to To.
    const box = page.getByRole('textbox', { name: field });
    await (field === 'From' ? tabTo(box) : expect(box).toBeFocused());
    await page.keyboard.type(name);
    await enter('button', new RegExp(`^${name}, Line`));
  }
  await tabTo(page.getByRole('radio', { name: 'Thursday' }));
  await page.keyboard.press('Space');
  await expect(page.getByRole('radio', { name: 'Thursday' })).toBeChecked();
  await enter('button', 'Plan');
  await enter('button', 'Route guide');
  await expect(page.getByRole('listitem')).toHaveCount(2);
});

test('a result drawn ahead leaves nothing behind in another trip', async ({
  page,
}) => {
  await seedStorage(
    page,
    storedFavourites([], [['tajrish', 'baharestan', 'Work']]),
  );
  await page.goto('/plan');
  await page.getByRole('textbox', { name: 'From' }).fill('Sadeghiyeh');
  await page.getByRole('button', { name: /^Sadeghiyeh, Line/ }).click();
  await page.getByRole('textbox', { name: 'To' }).fill('Chitgar');
  await page.getByRole('button', { name: /^Chitgar, Line/ }).click();
  await page.getByRole('radio', { name: 'Arrive by' }).click();
  await expect(page.getByText(/^Arrive \d/)).toBeAttached();

  await page.getByRole('tab', { name: 'Favourites' }).click();
  await page.getByRole('button', { name: /^Work/ }).click();
  await expect(page).toHaveURL('/route?from=tajrish&to=baharestan');
  await expect(page.getByRole('heading')).toHaveText('Arrive 08:49');
  await page.goBack();
  await expect(page.getByRole('heading').first()).toHaveText('Favourites');
});

test('a double tap on Plan opens one result, and presses nothing in it', async ({
  page,
}) => {
  await page.goto('/plan');
  await page.getByRole('textbox', { name: 'From' }).fill('Tajrish');
  await page.getByRole('textbox', { name: 'To' }).fill('Ebn-e Sina Hospital');
  await page
    .getByRole('button', { name: 'Plan', exact: true })
    .dblclick({ delay: 60 });
  await expect(page).toHaveURL(
    /route\?from=tajrish&to=sadeghiyeh&toPlace=\w+$/,
  );
  await page.goBack();
  await expect(page).toHaveURL('/plan');
  await expect(
    page.getByRole('button', { name: /^Tajrish to Ebn-e Sina Hospital/ }),
  ).toBeVisible();
});

test('a time that has passed is planned for tomorrow', async ({ page }) => {
  await page.goto('/plan');
  await page.getByRole('textbox', { name: 'From' }).fill('Tajrish');
  await page.getByRole('textbox', { name: 'To' }).fill('Baharestan');
  await page.getByRole('textbox', { name: 'Time' }).fill('630');
  await expect(page.getByRole('radio', { name: 'Tomorrow' })).toBeChecked();
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/date=2027-01-10&at=06(:|%3A)30$/);
});

test('a wide screen docks the planner beside the map', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/plan');
  const plan = await page
    .getByRole('button', { name: 'Plan', exact: true })
    .boundingBox();
  expect(plan.x + plan.width).toBeLessThan(640);
  await expect(
    page.getByText('Tajrish').filter({ visible: true }),
  ).toBeVisible();
});

test.describe('in Persian', () => {
  test.use({ locale: LOCALES.fa });

  test('a trip is planned to arrive by a typed time', async ({ page }) => {
    await page.goto('/plan');
    await page.getByRole('textbox', { name: 'مبدأ' }).fill('تجريش');
    await page.getByRole('button', { name: /^تجریش، خط/ }).click();
    await page.getByRole('textbox', { name: 'مقصد' }).fill('کرج');
    await page.getByRole('button', { name: /^کرج، خط/ }).click();
    await page.getByRole('radio', { name: 'رسیدن تا ساعت' }).click();
    await page.getByRole('textbox', { name: 'ساعت' }).fill('۲۳:۵۹');
    await page.getByRole('button', { name: 'یافتن مسیر' }).click();
    await expect(page.getByText(/^حرکت ۲۰:۴۸/)).toBeVisible();
    await page.getByRole('button', { name: 'زودتر', exact: true }).click();
    await expect(page.getByText(/^حرکت ۲۰:۴۸/)).toBeHidden();
  });
});
