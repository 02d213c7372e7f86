import { act, renderRouter } from 'expo-router/testing-library';

import { unstable_settings } from '@/app/_layout';
import { AppRoot } from '@/shell/app-root';

import { fakeServices } from './fake-services';

/**
 * Opens the real routes at a URL, or for null wherever the system's link says.
 * Pass `services` back in to restart the app.
 */
export async function renderApp(url = '/', overrides = {}) {
  const services = fakeServices(overrides);
  const layout = {
    default: () => <AppRoot services={services} />,
    unstable_settings,
  };
  const app = renderRouter(
    { appDir: 'src/app', overrides: { _layout: layout } },
    { initialUrl: url },
  );
  await passTime(0);
  return { app, services };
}

export const passTime = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
