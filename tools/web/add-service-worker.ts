import { join } from 'node:path';

import { generateSW } from 'workbox-build';

/** Makes a built site open any of its screens with no connection. */
export async function addServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is where the fonts land.
    globIgnores: ['service-worker.js', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    // Files named by their hash need no second, cache-busting download.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    swDest: join(folder, 'service-worker.js'),
    navigateFallback: '/index.html',
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A warning means a file left out, and so a site that breaks offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
