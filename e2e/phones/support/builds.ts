import { mkdirSync, writeFileSync } from 'node:fs';

import { frozenBundle } from '@/testing/frozen-bundle';

import shipped from '../../../assets/bundle.json';
import { exportBuild, PLATFORMS } from '../../../tools/phone-host/build';

export const SITE = 'https://metro.example/guide/';

const FOLDER = 'dist-e2e-phones';

export const BUILDS = {
  app: `${FOLDER}/app`,
  /** The same, with a screen of faults in place of Places. */
  faulty: `${FOLDER}/faulty`,
};

export default function exportBuilds() {
  if (process.env.E2E_SKIP_BUILD) return;
  const settings = {
    DATA_BUNDLE: `${FOLDER}/bundle.json`,
    EXPO_PUBLIC_FEED_URL: '',
    SITE_URL: SITE,
  };
  // Times that stay put, with the parts that the frozen data lacks.
  const { streetMap, entrances, ridingFacts } = shipped;
  const data = { ...frozenBundle, streetMap, entrances, ridingFacts };
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(settings.DATA_BUNDLE, JSON.stringify(data));
  exportBuild(BUILDS.app, PLATFORMS, settings);
  exportBuild(BUILDS.faulty, PLATFORMS, {
    ...settings,
    STAND_IN_ROUTES: 'e2e/phones/planted-faults',
  });
}
