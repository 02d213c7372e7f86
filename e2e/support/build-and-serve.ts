import { execSync } from 'node:child_process';
import { cpSync, rmSync, writeFileSync } from 'node:fs';

import { serveSite } from '../../tools/web/serve-site';

const FROZEN_BUNDLE = 'src/testing/fixtures/frozen-bundle.json';
const TABLES = 'dist-tables';

export const NOTICES_HEADER =
  'id,text_fa,text_en,valid_from,valid_until,lines,stations,effect';

/** Each is the root of a host. */
export const SITES = {
  /** What nearly every test opens, so that new times break none. */
  frozen: 'dist-frozen',
  /** What riders get, in SHIPPED_FOLDER. */
  shipped: 'dist-shipped',
};

export const SHIPPED_FOLDER = '/metro/';

function build(folder, settings) {
  rmSync(folder, { recursive: true, force: true });
  execSync(`npm run -s build:web -- ${folder} --tables ${TABLES}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_FEED_URL: '', ...settings },
  });
}

export default async function buildAndServe(config) {
  if (!process.env.E2E_SKIP_BUILD) {
    // Without the day's real notices, which would change the tests' trips.
    rmSync(TABLES, { recursive: true, force: true });
    cpSync('data', TABLES, { recursive: true });
    writeFileSync(`${TABLES}/notices.csv`, NOTICES_HEADER);
    build(SITES.frozen, { DATA_BUNDLE: FROZEN_BUNDLE, SITE_URL: '' });
    build(SITES.shipped + SHIPPED_FOLDER, {
      DATA_BUNDLE: '',
      SITE_URL: `http://127.0.0.1${SHIPPED_FOLDER}`,
    });
  }
  const { port } = new URL(config.projects[0].use.baseURL);
  const server = await serveSite(SITES.frozen, Number(port));
  return () => void server.close();
}
