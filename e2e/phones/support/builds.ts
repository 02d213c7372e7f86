import { exportBuild, PLATFORMS } from '../../../tools/phone-host/build';

export const SITE = 'https://metro.example/guide/';

export const BUILDS = {
  app: 'dist-e2e-phones/app',
  /** The same, with a screen of faults in place of Places. */
  faulty: 'dist-e2e-phones/faulty',
};

export default function exportBuilds() {
  if (process.env.E2E_SKIP_BUILD) return;
  const settings = {
    DATA_BUNDLE: 'src/testing/fixtures/frozen-bundle.json',
    EXPO_PUBLIC_FEED_URL: '',
    SITE_URL: SITE,
  };
  exportBuild(BUILDS.app, PLATFORMS, settings);
  exportBuild(BUILDS.faulty, PLATFORMS, {
    ...settings,
    STAND_IN_ROUTES: 'e2e/phones/planted-faults',
  });
}
