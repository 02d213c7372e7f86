import { test as plainTest } from '@playwright/test';

import { stringsIn } from '../src/core/i18n/strings';
import { openSheet, press, type } from './support/states/steps';
import { expect, test } from './support/test';

const button = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true }).first();
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const isAt = (page, path) =>
  expect.poll(() => new URL(page.url()).pathname).toBe(path);
/** The browser's history follows the screen a moment later. */
const isAtStep = (page, step) =>
  page.waitForFunction((wanted) => history.state?.step === wanted, step);

async function backLeadsTo(page, ...paths) {
  for (const path of paths) {
    await page.goBack();
    await isAt(page, path);
  }
}

async function doubleTap(page, control) {
  const { x, y, width, height } = await control.boundingBox();
  const session = await page.context().newCDPSession(page);
  const point = { x: x + width / 2, y: y + height / 2 };
  // Stamped as a finger's would be, however slowly the page answers.
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.2]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      const click = { ...point, button: 'left', clickCount: 1 };
      await session.send('Input.dispatchMouseEvent', {
        type,
        timestamp,
        ...click,
      });
    }
    await page.waitForTimeout(200);
  }
}

async function openStation(page) {
  await page.goto('/stations');
  await button(page, /^Abdol/).click();
  await isAt(page, '/station/abdol-abad');
}

test('Back and Forward go through the tabs in the order they were opened', async ({
  page,
}) => {
  await page.goto('/');
  for (const [step, tab] of ['Plan', 'Stations', 'Map'].entries()) {
    await openTab(page, tab);
    await isAtStep(page, step + 1);
  }
  await backLeadsTo(page, '/stations', '/plan', '/');
  await page.goForward();
  await expect(page.getByRole('tab', { name: 'Plan' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('Back from the planner returns to the station that opened it, also after a reload', async ({
  page,
}) => {
  await openStation(page);
  await button(page, 'From here').click();
  await isAt(page, '/plan');
  await backLeadsTo(page, '/station/abdol-abad');
  await expect(button(page, 'From here')).toBeVisible();

  await page.reload();
  await expect(button(page, 'From here')).toBeVisible();
  await backLeadsTo(page, '/stations');
  await expect(page.getByText('145 stations')).toBeVisible();
});

test('the app’s Back button and the browser’s undo the same steps', async ({
  page,
}) => {
  await page.goto('/settings');
  await openTab(page, 'Stations');
  await button(page, /^Abdol/).click();
  await button(page, /^Back$/).click();
  await isAtStep(page, 1);
  await backLeadsTo(page, '/settings');
});

test('a screen opened from a link has the map behind it', async ({ page }) => {
  await page.goto('/station/tajrish');
  await button(page, /^Back$/).click();
  await isAt(page, '/');
});

test('Back and Escape close a dialog, and the focus returns to its button', async ({
  page,
}) => {
  await page.goto('/');
  for (const close of [
    () => page.goBack(),
    () => page.keyboard.press('Escape'),
  ]) {
    await press('map', 'credits')(page, 'en');
    await isAtStep(page, 1);
    await close();
    await expect(page.getByRole('dialog')).toBeHidden();
    await isAtStep(page, 0);
    await expect(button(page, stringsIn('en', 'map')('credits'))).toBeFocused();
  }
});

test('Back closes a sheet, and a screen opened from it takes its place', async ({
  page,
}) => {
  await page.goto('/');
  for (const step of openSheet) await step(page, 'en');
  await isAtStep(page, 1);
  await backLeadsTo(page, '/');
  await expect(page.getByRole('dialog')).toBeHidden();

  for (const step of openSheet) await step(page, 'en');
  await button(page, 'Details').click();
  await isAt(page, '/station/tajrish');
  await button(page, 'From here').press('Enter');
  await isAt(page, '/plan');
  await backLeadsTo(page, '/station/tajrish', '/');
});

test('suggestions take the arrow keys, Escape and Back', async ({ page }) => {
  await page.goto('/');
  const search = type('map', 'search', 'tajrish');
  const suggestions = page.getByTestId('suggestions');
  await search(page, 'en');
  await expect(suggestions).toContainText('Tajrish');
  await page.keyboard.press('ArrowDown');
  await expect(suggestions.getByRole('button').first()).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(suggestions).toBeHidden();
  await isAtStep(page, 0);

  await search(page, 'en');
  await isAtStep(page, 1);
  await backLeadsTo(page, '/');
  await expect(suggestions).toBeHidden();
});

test.describe('with a mouse and a keyboard', () => {
  test.use({ hasTouch: false });

  test('a list that closes leaves the focus by its text box, and the sheet open', async ({
    page,
  }) => {
    await page.goto('/');
    for (const step of openSheet) await step(page, 'en');
    await expect(page.getByRole('dialog')).toBeFocused();

    await type('map', 'search', 'karaj')(page, 'en');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByTestId('suggestions').getByRole('button').first().focus();
    await page.keyboard.press('Escape');
    await expect(page.getByTestId('suggestions')).toBeHidden();
    await page.keyboard.press('Tab');
    await expect(page.getByRole('textbox')).toBeFocused();
  });
});

test('a layer closes with its screen, and leaves no step behind', async ({
  page,
}) => {
  await page.goto('/');
  await type('map', 'search', 'tajrish')(page, 'en');
  await isAtStep(page, 1);
  await openTab(page, 'Settings');
  await isAt(page, '/settings');
  await isAtStep(page, 1);
  await backLeadsTo(page, '/');
  await expect(page.getByTestId('suggestions')).toBeHidden();
});

test('the focus moves to a new screen’s heading, and back to the row that opened it', async ({
  page,
}) => {
  await openStation(page);
  await expect(page.getByRole('heading', { name: /^Abdol/ })).toBeFocused();
  await page.goBack();
  await expect(button(page, /^Abdol/)).toBeFocused();
});

// On the real clock: the fixed one stamps an event only when it is first read.
plainTest(
  'a double tap on a row, or on Back, is one step',
  async ({ page }) => {
    await page.goto('/settings');
    await openTab(page, 'Stations');
    await doubleTap(page, button(page, /^Abdol/));
    await isAt(page, '/station/abdol-abad');

    await button(page, 'Show on the map').click();
    await isAt(page, '/geo-map');
    await doubleTap(page, button(page, /^Back$/));
    await isAtStep(page, 2);
    await isAt(page, '/station/abdol-abad');
  },
);

test('going round between a station and its map keeps six screens', async ({
  page,
}) => {
  await openStation(page);
  for (let round = 0; round < 5; round++) {
    await button(page, 'Show on the map').press('Enter');
    await isAt(page, '/geo-map');
    await button(page, /Abdol/).press('Enter');
    await isAt(page, '/station/abdol-abad');
  }
  // Five over the tabs, each with its Back button.
  await expect(page.getByLabel('Back', { exact: true })).toHaveCount(5);
  await backLeadsTo(page, '/geo-map', '/station/abdol-abad');
});
