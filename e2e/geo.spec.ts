import shipped from '../assets/bundle.json';
import { serveSite } from '../tools/web/serve-site';
import { SHIPPED_FOLDER, SITES } from './support/build-and-serve';
import { touch } from './support/fingers';
import { restingCamera } from './support/map';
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
  await expect(map.getByTestId('scale-bar')).toBeVisible();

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
  await restingCamera(page);
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(map.getByText('2 km')).toBeVisible();
});

test('Back takes a pin away, and then leaves the map', async ({ page }) => {
  await page.goto('/station/tajrish');
  await page.getByRole('button', { name: 'Show on the map' }).click();
  await restingCamera(page);
  await touch(page.getByTestId('drawn-map').getByTestId('network-map'), {
    holdMs: 700,
  });
  await expect(page.getByTestId('map-pin')).toBeInViewport();
  await page.goBack();
  await expect(page.getByRole('button', { name: /^Tajrish, / })).toBeVisible();
  await expect(page.getByTestId('map-pin')).toHaveCount(0);
  await page.goBack();
  await expect(page).toHaveURL('/station/tajrish');
});

test('the map fills a wide screen, beside its card', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await page.goto('/geo-map?station=tajrish');
  expect(await page.getByTestId('drawn-map').boundingBox()).toMatchObject({
    width: 1280,
    height: 720,
  });
  const card = await page
    .getByRole('button', { name: /^Tajrish, / })
    .boundingBox();
  await expect
    .poll(
      async () => (await page.getByTestId('map-selection').boundingBox())?.x,
    )
    .toBeGreaterThan(card.x + card.width + 300);
});

test('the map and a station’s page, over and over, keep a few screens', async ({
  page,
}) => {
  await page.goto('/station/tajrish');
  for (let turn = 0; turn < 12; turn++) {
    for (const name of ['Show on the map', /^Tajrish, /]) {
      await page.getByRole('button', { name }).press('Enter');
    }
  }
  expect(await page.getByTestId('drawn-map').count()).toBeLessThanOrEqual(3);
});

test.describe('with the shipped streets', () => {
  test.use({
    serviceWorkers: 'allow',
    expectedErrors: /ERR_INTERNET_DISCONNECTED/,
  });
  const hub = shipped.stations.find(({ lineIds }) => lineIds.length > 1);
  let server;
  test.beforeAll(async () => {
    server = await serveSite(SITES.shipped);
  });
  test.afterAll(() => server.close());

  test('after one visit, a point is chosen on them offline', async ({
    page,
    context,
  }) => {
    const site = `http://127.0.0.1:${server.address().port}${SHIPPED_FOLDER}`;
    await page.goto(site);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await context.setOffline(true);
    await page.goto(`${site}geo-map?station=${hub.id}`);
    await expect(page.getByText(shipped.streetMap.labelEn)).toBeVisible();
    await expect(page.getByTestId('map-street').first()).toBeAttached();

    await restingCamera(page);
    await touch(page.getByTestId('network-map'), { holdMs: 700 });
    await expect(page.getByTestId('map-pin')).toBeInViewport();
    await page.getByRole('button', { name: 'To here' }).click();
    await expect(
      page.getByRole('textbox', { name: 'To', exact: true }),
    ).not.toHaveValue('');
  });
});
