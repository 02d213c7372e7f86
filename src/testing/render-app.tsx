import { act, getMockContext, renderRouter } from 'expo-router/testing-library';

import { unstable_settings } from '@/app/_layout';
import { AppRoot } from '@/shell/app-root';

import { fakeServices } from './fake-services';

/** The library's own `overrides` would take +native-intent for a route. */
function routesWith(layout) {
  const files = getMockContext('src/app');
  const names = Object.fromEntries(
    files.keys().map((file) => [file.slice(2).replace(/\.tsx?$/, ''), file]),
  );
  return new Proxy(names, {
    get: (_, name) =>
      name === '_layout' ? layout : names[name] && files(names[name]),
  });
}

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
  const app = renderRouter(routesWith(layout), { initialUrl: url });
  await passTime(0);
  return { app, services };
}

export const passTime = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
