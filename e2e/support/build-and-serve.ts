import { execSync } from 'node:child_process';

import { serveSite } from '../../tools/web/serve-site';

export default async function buildAndServe(config) {
  if (!process.env.E2E_SKIP_BUILD) {
    execSync('npm run -s build:web', { stdio: 'inherit' });
  }
  const { port } = new URL(config.projects[0].use.baseURL);
  const server = await serveSite('dist', Number(port));
  return () => void server.close();
}
