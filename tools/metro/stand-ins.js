const { existsSync } = require('node:fs');
const { relative, resolve } = require('node:path');

/** The end of a library file's path, and our file that the web takes instead. */
const ON_THE_WEB = require('../../src/shell/stand-ins/web.json');

/* global __dirname */

const ROOT = resolve(__dirname, '../..');

/** Tests and benchmarks name a folder of routes that replace their namesakes. */
function routeStandIn(file) {
  const folder = process.env.STAND_IN_ROUTES;
  const route = relative(resolve(ROOT, 'src/app'), file);
  if (!folder || route.startsWith('..')) return undefined;
  const standIn = resolve(ROOT, folder, route);
  return existsSync(standIn) ? standIn : undefined;
}

function libraryStandIn(file) {
  const path = file.replaceAll('\\', '/');
  const end = Object.keys(ON_THE_WEB).find((each) => path.endsWith(each));
  return end && resolve(ROOT, ON_THE_WEB[end]);
}

/** The file that a build takes in place of this one, if any. */
const standInFor = (file, platform) =>
  routeStandIn(file) ?? (platform === 'web' ? libraryStandIn(file) : undefined);

module.exports = { standInFor };
