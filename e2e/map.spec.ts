import { AxeBuilder } from '@axe-core/playwright';

import { textWidth } from '../src/features/map/domain/text-width';
import {
  DATA_DATE,
  frozenBundle as bundle,
} from '../src/testing/frozen-bundle';
import { moveFingers } from './support/fingers';
import {
  drawnCollisions,
  restingCamera,
  stationPoints,
  tapStation,
} from './support/map';
import { expect, LOCALES, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const sheet = (page) => page.getByRole('dialog');
const names = (page) => page.getByTestId('map-label');

test.beforeEach(({ page }) => page.goto('/'));

test('a fresh install shows the map and its date, asking no other host', async ({
  page,
  baseURL,
}) => {
  const outside = [];
  page.on('request', (request) => {
    if (!request.url().startsWith(baseURL)) outside.push(request.url());
  });
  await page.reload();
  await expect(page.getByText(`Data updated ${DATA_DATE}`)).toBeVisible();
  await expect(names(page).filter({ hasText: 'Tajrish' })).toBeInViewport();
  expect(outside).toEqual([]);
});

test('two stations tapped on the map make a trip, which is drawn on it', async ({
  page,
}) => {
  await tapStation(page, 'tajrish');
  await button(page, 'From here').click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(sheet(page)).toHaveCount(0);
  await tapStation(page, 'sadeghiyeh');
  await button(page, 'To here').click();
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  await expect(field('From')).toHaveValue('Tajrish');
  await expect(field('To')).toHaveValue('Sadeghiyeh');
  await button(page, 'Plan').click();
  await expect(
    page.getByRole('img', {
      name: 'Map of the route from Tajrish to Sadeghiyeh',
    }),
  ).toContainText('Sadeghiyeh');
});

test('a drag moves the map, and cannot lose it', async ({ page }) => {
  const before = await restingCamera(page);
  await moveFingers(page, [
    { x: 200, y: 400 },
    { x: 260, y: 320 },
  ]);
  const after = await restingCamera(page);
  expect(after.scale).toBe(before.scale);
  expect(after.x - before.x).toBeGreaterThan(40);
  expect(after.y - before.y).toBeLessThan(-60);
  await expect(sheet(page)).toHaveCount(0);

  await page.mouse.move(200, 400);
  for (let turn = 0; turn < 3; turn++) await page.mouse.wheel(0, -300);
  for (let drag = 0; drag < 8; drag++) {
    await moveFingers(page, [
      { x: 300, y: 600 },
      { x: 20, y: 120 },
    ]);
  }
  const onScreen = [...(await stationPoints(page)).values()].filter(
    ({ x, y }) => x > 0 && x < 390 && y > 68 && y < 730,
  );
  expect(onScreen).not.toEqual([]);
});

test('a finger that rests before it lifts leaves the map where it is', async ({
  page,
}) => {
  const before = await restingCamera(page);
  await moveFingers(page, [
    { x: 100, y: 400 },
    { x: 220, y: 400 },
  ]);
  const moved = (await restingCamera(page)).x - before.x;
  // The first few pixels only tell a drag from a tap.
  expect(moved).toBeGreaterThan(100);
  expect(moved).toBeLessThanOrEqual(121);
});

test('showing the whole map draws it once', async ({ page }) => {
  await restingCamera(page);
  await page.mouse.move(195, 400);
  for (let turn = 0; turn < 3; turn++) await page.mouse.wheel(0, -300);
  await restingCamera(page);
  const drawings = await page
    .getByTestId('map-drawing')
    .evaluateHandle((drawing) => {
      const seen = [];
      new MutationObserver((changes) => seen.push(...changes)).observe(
        drawing.querySelector('svg'),
        { attributeFilter: ['viewBox'] },
      );
      return seen;
    });
  await button(page, 'Show the whole map').click();
  await restingCamera(page);
  expect(await drawings.evaluate(({ length }) => length)).toBe(1);
});

test('a pinch zooms about the fingers, and names more stations', async ({
  page,
}) => {
  const { x, y } = (await stationPoints(page)).get('ferdowsi');
  const ferdowsi = names(page).filter({ hasText: 'Ferdowsi' });
  await expect(ferdowsi).toHaveCount(0);
  await moveFingers(
    page,
    [
      { x, y: y - 40 },
      { x, y: y - 160 },
    ],
    [
      { x, y: y + 40 },
      { x, y: y + 160 },
    ],
  );
  const after = (await stationPoints(page)).get('ferdowsi');
  expect(Math.hypot(after.x - x, after.y - y)).toBeLessThan(20);
  await expect(ferdowsi).toBeInViewport();
});

test('a double tap zooms in, and leaves no sheet', async ({ page }) => {
  const { scale } = await restingCamera(page);
  const { x, y } = (await stationPoints(page)).get('shoush');
  await page.mouse.dblclick(x, y);
  expect((await restingCamera(page)).scale).toBeCloseTo(scale * 2);
  await expect(sheet(page)).toHaveCount(0);
});

test('the wheel and the buttons zoom, and "fit" undoes it', async ({
  page,
}) => {
  const opening = await restingCamera(page);
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, -200);
  const wheeled = await restingCamera(page);
  expect(wheeled.scale).toBeGreaterThan(opening.scale);
  await button(page, 'Zoom in').click();
  expect((await restingCamera(page)).scale).toBeGreaterThan(wheeled.scale);
  await button(page, 'Zoom out').click();
  expect((await restingCamera(page)).scale).toBeCloseTo(wheeled.scale);
  await button(page, 'Show the whole map').click();
  expect(await restingCamera(page)).toEqual(opening);
});

test('the sheet never hides its station, and a swipe closes it', async ({
  page,
}) => {
  await tapStation(page, 'kahrizak');
  await expect(sheet(page)).toBeFocused();
  const station = (await stationPoints(page)).get('kahrizak');
  const { y } = await sheet(page).boundingBox();
  expect(station.y).toBeLessThan(y);
  await moveFingers(page, [
    { x: 195, y: y + 10 },
    { x: 195, y: y + 150 },
  ]);
  await expect(sheet(page)).toHaveCount(0);
});

test('the keyboard reaches a station through the search', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Station or place' }).fill('karaj');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Karaj' })).toBeFocused();
  await expect(names(page).filter({ hasText: 'Karaj' })).toBeInViewport();
  // Past Close, the next train each way, Travel times and Details.
  for (let stop = 0; stop < 6; stop++) await page.keyboard.press('Tab');
  await expect(button(page, 'From here')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toHaveCount(0);
});

test('travel times frame the network, and move no name', async ({ page }) => {
  const opening = await restingCamera(page);
  const places = () =>
    names(page).evaluateAll((all) => all.map(({ style }) => style.cssText));
  const before = await places();
  await page.getByRole('textbox', { name: 'Station or place' }).fill('tajrish');
  await page.keyboard.press('Enter');
  expect((await restingCamera(page)).scale).toBeGreaterThan(opening.scale);
  await button(page, 'Travel times').click();
  await expect(page.getByText('Minutes from Tajrish, now')).toBeVisible();
  expect(await restingCamera(page)).toEqual(opening);
  await expect(page.getByTestId('map-minutes')).toHaveCount(7);
  expect(await places()).toEqual(before);
});

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(`in ${language}`, () => {
    test.use({ locale });

    test('no drawn name touches anything, at any zoom', async ({ page }) => {
      await page.mouse.move(195, 400);
      for (let step = 0; step < 7; step++) {
        await restingCamera(page);
        expect(await names(page).count()).toBeGreaterThan(20);
        expect(await drawnCollisions(page)).toEqual([]);
        await page.mouse.wheel(0, -120);
      }
    });

    test('no name is wider than the room made for it', async ({ page }) => {
      const texts = bundle.stations.map((station) =>
        language === 'fa' ? station.nameFa : station.nameEn,
      );
      await restingCamera(page);
      const widths = await names(page)
        .first()
        .evaluate(async (bold, texts) => {
          const font = `1000px ${getComputedStyle(bold).fontFamily}`;
          await document.fonts.load(font, texts[0]);
          const canvas = document.createElement('canvas').getContext('2d');
          canvas.font = font;
          return texts.map((text) => canvas.measureText(text).width / 1000);
        }, texts);
      const shares = texts.map((text, at) => widths[at] / textWidth(text));
      expect(Math.max(...shares)).toBeLessThanOrEqual(1);
      expect(Math.min(...shares)).toBeGreaterThan(0.75);
    });

    test('the map is not mirrored, and axe finds no fault', async ({
      page,
    }) => {
      const violations = async () =>
        (await new AxeBuilder({ page }).analyze()).violations.filter(
          ({ impact }) => ['serious', 'critical'].includes(impact),
        );
      await restingCamera(page);
      expect(await violations()).toEqual([]);
      await tapStation(page, 'qaem');
      const qaem = bundle.stations.find(({ id }) => id === 'qaem');
      await expect(sheet(page)).toContainText(
        language === 'fa' ? qaem.nameFa : qaem.nameEn,
      );
      await expect(page.getByTestId('map-selection')).toBeInViewport();
      const mark = await page.getByTestId('map-selection').boundingBox();
      expect(mark.x).toBeGreaterThan(300);
      await button(
        page,
        language === 'fa' ? 'زمان سفر' : 'Travel times',
      ).click();
      await restingCamera(page);
      expect(await violations()).toEqual([]);
    });
  });
}
