import { storedFavourites } from '../src/features/favourites/testing/stored-favourites';
import { sheetAtRest } from './support/map';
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
  await page.getByRole('button', { name: 'Leave now' }).click();
  await page.getByRole('radio', { name: 'Arrive by' }).click();
  await expect(page.getByText(/^Arrive \d/)).toBeAttached();

  await page.getByRole('tab', { name: 'Favourites' }).click();
  await page.getByRole('button', { name: /^Work/ }).click();
  await expect(page).toHaveURL('/route?from=tajrish&to=baharestan');
  await expect(page.getByRole('heading')).toHaveText('Arrive 08:49');
  await page.goBack();
  await expect(page.getByRole('heading').first()).toHaveText('Favourites');
});

test('a result drawn ahead is updated, not drawn again, when the trip changes', async ({
  page,
}) => {
  await page.goto('/plan?from=baharestan&to=tajrish');
  const drawn = await page.getByTestId('ladder').elementHandle();
  await page.getByRole('button', { name: 'Swap' }).click();
  await page.getByRole('button', { name: 'Plan', exact: true }).click();
  await expect(page.getByRole('heading').first()).toHaveText('Arrive 08:49');
  await expect(page).toHaveURL('/route?from=tajrish&to=baharestan');
  expect(await drawn.isVisible()).toBe(true);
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
  await page.getByRole('button', { name: 'Leave now' }).click();
  await page.getByRole('textbox', { name: 'Time' }).fill('630');
  await expect(page.getByRole('button', { name: 'Tomorrow' })).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/date=2027-01-10&at=06(:|%3A)30$/);
});

test('an end in the address fills its field, and leaves the address', async ({
  page,
}) => {
  await page.goto('/plan?to=hasan-abad&toPin=35.693,51.412');
  await expect(page.getByText('Pin on the map, 750 m away')).toBeVisible();
  await expect(page).toHaveURL('/plan');
});

test('a field’s choices take the arrow keys and Escape', async ({ page }) => {
  await page.goto('/plan');
  await page.getByRole('textbox', { name: 'From' }).fill('tajrish');
  const first = page.getByRole('button', { name: /^Tajrish, Line/ });
  await expect(first).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await expect(first).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('suggestions')).toBeHidden();
});

test.describe('with location allowed', () => {
  const geolocation = { latitude: 35.693, longitude: 51.412, accuracy: 20 };
  test.use({ permissions: ['geolocation'], geolocation });

  test('four taps lead from Home to a trip from here, which outlasts a reload', async ({
    page,
  }) => {
    await page.goto('/');
    await page.getByRole('textbox').tap();
    await page.keyboard.insertText('karaj');
    await page.getByRole('button', { name: /^Karaj, Line/ }).tap();
    await sheetAtRest(page);
    await page.getByRole('button', { name: 'To here' }).tap();
    await expect(page.getByText('750 m away, about 15 min walk')).toBeVisible();
    await page.getByRole('button', { name: 'Plan', exact: true }).tap();
    await expect(page).toHaveURL('/route?here=from&from=hasan-abad&to=karaj');
    const arrival = await page.getByRole('heading').first().textContent();
    await page.reload();
    await expect(page.getByRole('heading').first()).toHaveText(arrival);
  });

  test('a rough fix is waited past', async ({ page, context }) => {
    await context.setGeolocation({
      ...geolocation,
      latitude: 35.8,
      accuracy: 3000,
    });
    await page.goto('/plan');
    const nearest = page.getByRole('button', { name: 'Nearest station' });
    await nearest.click();
    await page.waitForTimeout(1000);
    await expect(nearest).toHaveAttribute('aria-busy', 'true');
    await context.setGeolocation(geolocation);
    await expect(page.getByRole('textbox', { name: 'From' })).toHaveValue(
      'Hasanabad',
    );
  });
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
    await page.getByRole('button', { name: 'همین حالا' }).click();
    await page.getByRole('radio', { name: 'ساعت رسیدن' }).click();
    await page.getByRole('textbox', { name: 'ساعت' }).fill('۲۳:۵۹');
    await page.getByRole('button', { name: 'یافتن مسیر' }).click();
    await expect(page).toHaveURL(/by=23(:|%3A)59$/);
    await expect(page.getByText(/^حرکت\s۲۰:۴۸/)).toBeVisible();
  });
});
