import { join } from 'node:path';

import { buildSync } from 'esbuild';

const SCRIPT = 'polyfills.js';

/** Writes their script into a site, and gives its page with that before Expo's. */
export function addPolyfills(siteFolder: string, page: string): string {
  buildSync({
    entryPoints: [join(__dirname, SCRIPT)],
    outfile: join(siteFolder, SCRIPT),
    bundle: true,
    minify: true,
    target: 'es2017',
  });
  return page.replace('</head>', `<script src="/${SCRIPT}" defer></script>$&`);
}
