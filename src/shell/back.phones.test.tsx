import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { stringsIn } from '@/core/i18n/strings';
import { press, typeInto } from '@/testing/actions';
import { passTime, renderApp } from '@/testing/render-app';

const SEARCH = stringsIn('en', 'map')('search');

let handlers = [];
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
  handlers = [handler, ...handlers];
  return {
    remove: () => (handlers = handlers.filter((other) => other !== handler)),
  };
});

/** Presses Android's back button, and tells whether the app stayed open. */
async function back() {
  let isHandled;
  act(() => {
    isHandled = handlers.some((handler) => handler());
  });
  await passTime(50);
  return isHandled;
}

async function go(address) {
  act(() => router.navigate(address));
  await passTime(50);
}

/** The addresses that Back leads through, until it leaves the app. */
async function wayOut(app) {
  const addresses = [];
  while (await back()) addresses.push(app.getPathname());
  return addresses;
}

const stacked = (app) => app.getRouterState().routes[0].state.routes;

it('goes back through the tabs in the order they were opened', async () => {
  const { app } = await renderApp('/');
  for (const tab of ['Plan', 'Stations', 'Map']) await press(tab, 'tab');
  expect(await wayOut(app)).toEqual(['/stations', '/plan', '/']);
});

it('gives a tab a role that the screen reader knows', async () => {
  await renderApp('/');
  expect(screen.getByLabelText('Stations').props.role).toBe(
    process.env.EXPO_OS === 'ios' ? 'button' : 'tab',
  );
});

it('returns from the planner to the station that opened it', async () => {
  const { app } = await renderApp('/');
  await go('/station/tajrish');
  await press('From here');
  expect(app.getPathname()).toBe('/plan');
  expect(await wayOut(app)).toEqual(['/station/tajrish', '/']);
});

it('forgets a screen that the system’s own gesture has closed', async () => {
  const { app } = await renderApp('/');
  await go('/station/tajrish');
  await go('/timetable/tajrish');
  act(() => router.dismiss());
  expect(await wayOut(app)).toEqual(['/']);
});

it('keeps six screens however many are opened, and still returns to each', async () => {
  const { app } = await renderApp('/');
  const opened = Array.from({ length: 10 }, (_, at) =>
    at % 2 ? '/timetable/tajrish' : '/station/tajrish',
  );
  for (const address of opened) await go(address);
  expect(stacked(app)).toHaveLength(6);
  expect(await wayOut(app)).toEqual([...opened.reverse().slice(1), '/']);
});

it('closes a list of suggestions before it leaves the screen', async () => {
  const { app } = await renderApp('/');
  await typeInto(SEARCH, 'tajr');
  expect(screen.getByTestId('suggestions')).toBeVisible();
  expect(await wayOut(app)).toEqual(['/']);
  expect(screen.queryByTestId('suggestions')).toBeNull();
});

it('closes the station’s sheet, and travel times', async () => {
  await renderApp('/');
  const openSheet = async () => {
    await typeInto(SEARCH, 'tajrish');
    await press(/^Tajrish,/);
    await passTime(1000);
  };
  await openSheet();
  await press(stringsIn('en', 'map')('showTimes'));
  await openSheet();

  await back();
  await passTime(1000);
  expect(screen.queryByTestId('sheet-body')).toBeNull();
  expect(screen.getByText(/^Minutes from/)).toBeVisible();
  await back();
  expect(screen.queryByText(/^Minutes from/)).toBeNull();
  expect(await back()).toBe(false);
});

it('closes a layer with its screen', async () => {
  const { app } = await renderApp('/');
  await typeInto(SEARCH, 'tajr');
  await press('Settings', 'tab');
  expect(await wayOut(app)).toEqual(['/']);
  expect(screen.queryByTestId('suggestions')).toBeNull();
});

it('moves a screen reader to the heading of a new screen', async () => {
  await renderApp('/');
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  await press('Settings', 'tab');
  await passTime(500);
  expect(
    AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([view, event]) => [
      view.props.children,
      event,
    ]),
  ).toEqual([['Settings', 'focus']]);
});
