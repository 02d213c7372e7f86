import { NavigationBar } from 'expo-navigation-bar';
import { screen } from 'expo-router/testing-library';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, useColorScheme } from 'react-native';

import { palettes } from '@/core/theme';
import { press, restartApp } from '@/testing/actions';
import { renderApp } from '@/testing/render-app';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('react-native/Libraries/Utilities/Appearance', () => ({
  ...jest.requireActual('react-native/Libraries/Utilities/Appearance'),
  setColorScheme: jest.fn(),
}));
const override = Appearance.setColorScheme;

function expectDrawn(scheme) {
  const { ink, paper } = palettes[scheme];
  const marks = scheme === 'dark' ? 'light' : 'dark';
  expect(screen.getByText('Language')).toHaveStyle({ color: ink });
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(paper);
  for (const bar of [StatusBar, NavigationBar])
    expect(screen.UNSAFE_getByType(bar).props.style).toBe(marks);
}

it('follows the system until the rider chooses, and keeps the choice', async () => {
  useColorScheme.mockReturnValue('dark');
  const { services } = await renderApp('/settings');
  expectDrawn('dark');
  expect(override).toHaveBeenLastCalledWith('unspecified');

  await press('Light', 'radio');
  await restartApp('/settings', services);
  expectDrawn('light');
  expect(override).toHaveBeenLastCalledWith('light');

  await press('Automatic', 'radio');
  expectDrawn('dark');
  expect(override).toHaveBeenLastCalledWith('unspecified');
});
