import { notice } from '../../../src/features/closures/testing/notices';
import { release } from '../../../src/features/updates/testing/releases';
import { frozenBundle } from '../../../src/testing/frozen-bundle';
import { press, says } from './steps';

const publish =
  (...notices) =>
  async (page) => {
    const { manifest } = release(frozenBundle, { notices });
    await page.route('**/feed/manifest.json*', (route) =>
      route.fulfill({ json: manifest }),
    );
    await page.reload();
  };

const stretchShut = notice('07:30', '09:00', {
  effect: 'suspended',
  lineIds: ['5'],
  stationIds: ['karaj', 'golshahr'],
});

/** Closures and the timetable. */
export const STATES = [
  {
    name: 'an avoided station',
    url: '/station/tajrish',
    steps: [press('closures', 'avoid')],
    ...says('closures', 'stopAvoiding'),
  },
  {
    name: 'a timetable under a suspension',
    url: '/timetable/golshahr?line=5',
    steps: [publish(stretchShut)],
    ...says('timetable', 'struckOut'),
  },
];
