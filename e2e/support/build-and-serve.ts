import { execSync } from 'node:child_process';

import { MANIFEST_PATH } from '../../src/features/updates/testing/feed-server';
import { serveSite } from '../../tools/web/serve-site';

const FROZEN_BUNDLE = 'src/testing/fixtures/frozen-bundle.json';

export const SITES = {
  /** What nearly every test opens, so that new times break none. */
  frozen: 'dist-frozen',
  /** The same, looking for a feed on the host that serves it. */
  feed: 'dist-feed',
  /** What riders get. */
  shipped: 'dist',
};

const build = (folder, dataBundle, feedUrl) =>
  execSync(`npm run -s build:web -- ${folder}`, {
    stdio: 'inherit',
    env: {
      ...process.env,
      DATA_BUNDLE: dataBundle,
      EXPO_PUBLIC_FEED_URL: feedUrl,
    },
  });

export default async function buildAndServe(config) {
  if (!process.env.E2E_SKIP_BUILD) {
    build(SITES.frozen, FROZEN_BUNDLE, '');
    build(SITES.feed, FROZEN_BUNDLE, MANIFEST_PATH);
    build(SITES.shipped, '', '');
  }
  const { port } = new URL(config.projects[0].use.baseURL);
  const server = await serveSite(SITES.frozen, Number(port));
  return () => void server.close();
}
