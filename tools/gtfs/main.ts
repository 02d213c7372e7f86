import { hasTimetable } from '@/features/network/domain/has-timetable';

import { describeBundle, readBundleFile } from '../check/bundle-file';
import { runCommand, SHIPPED_BUNDLE, typedPath } from '../command';
import { writeFiles } from '../tables/files';
import { gtfsZip } from './gtfs-zip';

runCommand({
  usage: 'npm run data:gtfs -- FILE.zip [--bundle BUNDLE] [--agency-url URL]',
  options: { bundle: { type: 'string' }, 'agency-url': { type: 'string' } },
  paths: [1, 1],
  run: ({ bundle: bundleFile, 'agency-url': agencyUrl }, [file]) => {
    // Also keeps a bundle given by mistake from being overwritten.
    if (!/\.zip$/i.test(file)) throw new Error(`${file} must end in .zip`);
    if (agencyUrl !== undefined && !/^https?:\/\/\S+$/.test(agencyUrl)) {
      throw new Error('--agency-url must start with https:// or http://');
    }
    const bundle = readBundleFile(typedPath(bundleFile, SHIPPED_BUNDLE));
    if (bundle.timetable.length === 0) {
      throw new Error('The bundle has no trains, and GTFS requires some');
    }
    writeFiles([[file, gtfsZip(bundle, agencyUrl)]]);
    const untimed = bundle.lines
      .filter(({ id }) => !hasTimetable(bundle, id))
      .map(({ id }) => `Line ${id} has no timetable, so it has no trips`);
    return [`Wrote ${file}: ${describeBundle(bundle)}`, ...untimed].join('\n');
  },
});
