import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, Vibration } from 'react-native';

import { press, restartApp } from '@/testing/actions';
import { clockAt } from '@/testing/fake-services';
import { passTime, renderApp } from '@/testing/render-app';

const URL = '/route?from=tajrish&to=baharestan';
const NATIVE_HALF =
  '../../../../node_modules/expo-keep-awake/src/ExpoKeepAwake';
jest.mock('../../../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));
const keepAwake = jest.requireMock(NATIVE_HALF);

async function nearTheChange() {
  const { services } = await renderApp(URL);
  await press('Start trip');
  return restartApp(URL, {
    ...services,
    clock: clockAt('2027-01-09T08:32:00+03:30'),
  });
}

it('buzzes once, a stop ahead, and keeps the screen awake until the trip ends', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  const { services } = await nearTheChange();
  expect(keepAwake.activate).not.toHaveBeenCalled();
  await press('Buzz before my stop', 'switch');
  expect(keepAwake.activate).toHaveBeenCalledWith('trip under way');
  expect(vibrate).not.toHaveBeenCalled();
  await passTime(3 * 60_000);
  expect(vibrate).toHaveBeenCalledTimes(1);

  await restartApp(URL, services);
  expect(screen.getByRole('switch')).toBeChecked();
  keepAwake.deactivate.mockClear();
  await press('End trip');
  expect(keepAwake.deactivate).toHaveBeenCalledWith('trip under way');
});

it('has a screen reader say each new instruction', async () => {
  await nearTheChange();
  await passTime(60_000);
  if (Platform.OS === 'android') {
    expect(screen.getByTestId('instruction')).toHaveProp('aria-live', 'polite');
    return;
  }
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith(
    expect.stringMatching(/^At the next stop, get off at Imam Khomeini/),
    { queue: true },
  );
});
