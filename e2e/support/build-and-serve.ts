import { execSync } from 'node:child_process';

import { MANIFEST_PATH } from '../../src/features/updates/testing/feed-server';
import { serveSite } from '../../tools/web/serve-site';

/** A second build, which looks for a feed on the host that serves it. */
export const FEED_SITE = 'dist-feed';

const build = (folder, feedUrl) =>
  execSync(`npm run -s build:web -- ${folder}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_FEED_URL: feedUrl },
  });

export default async function buildAndServe(config) {
  if (!process.env.E2E_SKIP_BUILD) {
    build('dist', '');
    build(FEED_SITE, MANIFEST_PATH);
  }
  const { port } = new URL(config.projects[0].use.baseURL);
  const server = await serveSite('dist', Number(port));
  return () => void server.close();
}
