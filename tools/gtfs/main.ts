import { hasTimetable } from '@/features/network/domain/has-timetable';

import { describeBundle, readBundleFile } from '../check/bundle-file';
import { runCommand, SHIPPED_BUNDLE, typedPath } from '../command';
import { writeFiles } from '../tables/files';
import { loadSettings } from '../web/load-settings';
import { readSite } from '../web/site-address';
import { gtfsZip } from './gtfs-zip';

function checkedUrl(option: string, url?: string): string | undefined {
  if (url === undefined || /^https?:\/\/\S+$/.test(url)) return url;
  throw new Error(`--${option} must start with https:// or http://`);
}

const NO_PUBLISHER =
  'It has no feed_info.txt, and so no English names, because GTFS requires the publisher’s address there. Set SITE_URL, or pass --publisher-url';

runCommand({
  usage:
    'npm run data:gtfs -- FILE.zip [--bundle BUNDLE] [--publisher-url URL] [--agency-url URL]',
  options: {
    bundle: { type: 'string' },
    'publisher-url': { type: 'string' },
    'agency-url': { type: 'string' },
  },
  paths: [1, 1],
  run: (options, [file]) => {
    // Also keeps a bundle given by mistake from being overwritten.
    if (!/\.zip$/i.test(file)) throw new Error(`${file} must end in .zip`);
    loadSettings();
    const agencyUrl = checkedUrl('agency-url', options['agency-url']);
    const publisherUrl =
      checkedUrl('publisher-url', options['publisher-url']) ??
      readSite()?.url.href;
    const bundle = readBundleFile(typedPath(options.bundle, SHIPPED_BUNDLE));
    if (bundle.timetable.length === 0) {
      throw new Error('The bundle has no trains, and GTFS requires some');
    }
    writeFiles([[file, gtfsZip(bundle, { agencyUrl, publisherUrl })]]);
    const untimed = bundle.lines
      .filter(({ id }) => !hasTimetable(bundle, id))
      .map(({ id }) => `Line ${id} has no timetable, so it has no trips`);
    return [
      `Wrote ${file}: ${describeBundle(bundle)}`,
      ...untimed,
      ...(publisherUrl ? [] : [NO_PUBLISHER]),
    ].join('\n');
  },
});
