import Constants from 'expo-constants';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { linkTo } from '@/core/platform/link-to';
import { press } from '@/testing/actions';
import { passTime, renderApp } from '@/testing/render-app';

let mockLaunchUrl;
// iOS asks expo-linking's native module, and Android asks React Native's.
jest.mock('../../node_modules/expo-linking/build/ExpoLinking', () => ({
  __esModule: true,
  default: { getLinkingURL: () => mockLaunchUrl },
}));
Linking.getInitialURL.mockImplementation(async () => mockLaunchUrl);

async function launchBy(url) {
  mockLaunchUrl = url;
  const { app } = await renderApp(null);
  await passTime(200);
  return app;
}

it('opens a shared trip at a cold start, with the map behind it', async () => {
  const app = await launchBy(
    linkTo('/route?from=tajrish&to=baharestan&at=08:00'),
  );
  expect(app.getSearchParams()).toMatchObject({ from: 'tajrish', at: '08:00' });
  expect(screen.getAllByText(/08:49/)[0]).toBeVisible();
  await press('Back');
  expect(app.getPathname()).toBe('/');
});

it('opens the map when no link launched the app', async () => {
  expect((await launchBy(null)).getPathname()).toBe('/');
});

it('opens a link to the site, without the site’s sub-folder', async () => {
  Constants.expoConfig.extra = { siteUrl: 'https://example.org/metro/' };
  const app = await launchBy('https://example.org/metro/station/tajrish');
  expect(app.getPathname()).toBe('/station/tajrish');
});
