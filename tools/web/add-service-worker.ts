import { join } from 'node:path';

import { generateSW } from 'workbox-build';

import { FEED_FOLDER } from './site-address';

/** Makes a built site open any of its screens with no connection. */
export async function addServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is where the fonts land.
    globIgnores: [
      'service-worker.js',
      'metadata.json',
      // News must come from the host, and the other pages are copies of the first.
      `${FEED_FOLDER}/**`,
      '{404.html,*/**/index.html}',
    ],
    maximumFileSizeToCacheInBytes: 20_000_000,
    // Files named by their hash need no second, cache-busting download.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    swDest: join(folder, 'service-worker.js'),
    // Addresses here are relative to the worker, and so hold in a sub-folder.
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^[^?]*(\.json|\/\.well-known\/)/],
    importScripts: ['notification-click.js'],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A warning means a file left out, and so a site that breaks offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
