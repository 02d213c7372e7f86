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
    await tabTo(page.getByRole('textbox', { name: field }));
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
  await expect(page.getByText('By 08:00', { exact: true })).toBeAttached();

  await page.getByRole('tab', { name: 'Favourites' }).click();
  await page.getByRole('button', { name: /^Work/ }).click();
  await expect(page).toHaveURL('/route?from=tajrish&to=baharestan');
  await expect(page.getByRole('heading')).toHaveText('Arrive 08:49');
  await page.goBack();
  await expect(page.getByRole('heading').first()).toHaveText('Favourites');
});

test('a screen reader hears the route in order', async ({ page }) => {
  await page.goto('/route?from=tajrish&to=baharestan');
  await expect(page.getByTestId('ladder')).toMatchAriaSnapshot(`
    - text: Tajrish 08:00 Line 1 towards Kahrizak This train ends at Shahr-e Rey.
    - button "15 stops · 36 min"
    - text: Change at Imam Khomeini 08:36 Walk 4 min, wait 4 min Line 2 towards Farhangsara 08:44
    - button "2 stops · 5 min"
    - text: Baharestan 08:49
  `);
});

test.describe('in Persian', () => {
  test.use({
    locale: LOCALES.fa,
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  test('a sooner way is offered, and its guide copied', async ({ page }) => {
    await page.goto('/route?from=tajrish&to=baharestan&day=FRI_HOL&at=۰۰:۳۰');
    await page.getByRole('radio', { name: /^۴ دقیقه زودتر برسید/ }).click();
    await expect(page.getByRole('heading')).toHaveText('رسیدن ۰۶:۵۰');
    await page.getByRole('button', { name: 'هم‌رسانی مسیر' }).click();
    await expect(page.getByText('راهنمای مسیر کپی شد')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
      'سوار خط ۱ به سمت کهریزک شوید. پس از ۱۳ ایستگاه در دروازه دولت پیاده شوید',
    );
  });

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
