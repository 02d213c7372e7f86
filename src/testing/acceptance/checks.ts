import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';

import { faultyReleases, release } from '@/features/updates/testing/releases';
import { DATA_DATE, frozenBundle as bundle } from '@/testing/frozen-bundle';

// The twelve acceptance checks, written once. `rider` is the phone app under
// jest-expo (acceptance.test.tsx) or the web build (e2e/acceptance.spec.ts).

const EXPRESS_ICON = String.fromCodePoint(glyphs.bolt);

async function plan(rider, from, to) {
  await rider.press('Plan', 'tab');
  for (const [field, name] of Object.entries({ From: from, To: to })) {
    await rider.type(field, name);
    await rider.press(new RegExp(`^${name}, Line`));
  }
  await rider.press('Plan');
}

/** Real expresses run on no Friday, so this runs Saturday's trains then. */
const withFridayExpress = {
  ...bundle,
  meta: { ...bundle.meta, version: bundle.meta.version + 1 },
  timetable: bundle.timetable
    .filter(({ starts }) => starts.SAT_WED.length > 0)
    .map((pattern) => ({
      ...pattern,
      starts: { ...pattern.starts, FRI_HOL: pattern.starts.SAT_WED },
    })),
};

export const CHECKS = {
  async '1. offline, a fresh install shows the schematic and the data date'(
    rider,
  ) {
    await rider.launch({ isOffline: true });
    await rider.seesLabelled(/^Map of the metro network/);
    await rider.seesDrawn('Tajrish');
    await rider.sees(`Data updated ${DATA_DATE}`);
  },

  async '2. Nearest station fills From with the station nearby'(rider) {
    await rider.launch({
      url: '/plan',
      position: { lat: 35.8065, lng: 51.4335 },
    });
    await rider.press('Nearest station');
    await rider.seesInField('From', 'Tajrish');
    await rider.sees('210 m away, about 6 min walk');
  },

  async '3. with location denied, From stays empty'(rider) {
    await rider.launch({ url: '/plan' });
    await rider.press('Nearest station');
    await rider.sees('Location unavailable — choose a start station');
    await rider.seesInField('From', '');
  },

  async '4. line 1 to line 2 takes one transfer, and the summed minutes plus 3'(
    rider,
  ) {
    await rider.launch();
    await plan(rider, 'Tajrish', 'Baharestan');
    await rider.seesLabelled(/^Change at Imam Khomeini/);
    await rider.sees(/^15 stops · 36 min/);
    await rider.sees(/^Walk 4 min/);
    await rider.sees(/^2 stops · 5 min/);
    await rider.sees(`About ${36 + 4 + 5 + 3} min · 1 transfer · 17 stops`);
  },

  async '5. Route guide has a step for each leg, with direction and change'(
    rider,
  ) {
    await rider.launch({ url: '/route?from=tajrish&to=baharestan' });
    await rider.doesNotSee(/^Board /);
    await rider.press('Route guide');
    await rider.sees(
      /^Board line 1 towards Kahrizak, ride 15 stops, change at Imam Khomeini to line 2 towards Farhangsara\./,
    );
    await rider.sees(
      'Board line 2 towards Farhangsara, ride 2 stops, get off at Baharestan.',
    );
    await rider.doesNotSee(/^3\. /);
  },

  async '6. a Friday opens on its own timetable, and expresses carry the icon'(
    rider,
  ) {
    await rider.launch({
      url: '/timetable/karaj?line=5&towards=sadeghiyeh',
      now: '2027-01-08T07:00:00+03:30',
      feed: release(bundle),
    });
    await rider.seesChosen('Friday and holidays');
    await rider.doesNotSee(/^Express/);
    await rider.press('Saturday to Wednesday', 'radio');
    await rider.seesLabelled(/^05:29, Express/, EXPRESS_ICON);

    await rider.restart({ feed: release(withFridayExpress) });
    await rider.seesChosen('Friday and holidays');
    await rider.seesLabelled(/07:09, Express/, EXPRESS_ICON);
  },

  async '7. the ATM filter leaves only stations with an ATM'(rider) {
    const withAtm = bundle.stations.filter(({ facilityCodes }) =>
      facilityCodes.includes('atm'),
    );
    await rider.launch({ url: '/stations' });
    await rider.press('ATM', 'checkbox');
    await rider.sees(`${withAtm.length} of ${bundle.stations.length} stations`);
    for (const row of await rider.readButtons(/, Line \d/)) {
      rider
        .expect(withAtm.map(({ nameEn }) => nameEn))
        .toContain(row.split(', ')[0]);
    }
  },

  async '8. Route to here on a medical place fills To with its station'(rider) {
    await rider.launch({ url: '/places' });
    await rider.press('Medical', 'radio');
    await rider.type('Search places', 'بیمارستان میلاد');
    await rider.sees(/360 m from Borj-e Milad/);
    await rider.press('Route to here');
    await rider.seesInField('To', 'Borj-e Milad');
  },

  async '9. offline, the Geo Map asks for a connection'(rider) {
    await rider.launch({ url: '/station/tajrish', isOffline: true });
    await rider.press('Show on the map');
    await rider.sees('Map needs an internet connection');
    await rider.press('Open the network map');
    await rider.sees(`Data updated ${DATA_DATE}`);
  },

  async '10. a star survives a restart, and a swipe deletes it'(rider) {
    await rider.launch({ url: '/station/tajrish' });
    await rider.press('Add to favourites');
    await rider.seesLabelled('Remove from favourites');
    await rider.restart({ url: '/favourites' });
    await rider.swipeAway('Tajrish, Line 1');
    await rider.sees('No favourites yet — tap ★ on a station');
  },

  async '11. a bad checksum keeps the old version, and says so'(rider) {
    const feed = faultyReleases(bundle)['a bad checksum'];
    await rider.launch({ url: '/settings', feed });
    await rider.sees(/^The download did not match its checksum/);
    await rider.press('Close');
    await rider.press('Check for data update');
    await rider.seesLabelled('Close');
    await rider.sees(`Update failed, using data from ${DATA_DATE}`);
    await rider.sees(`Data version ${bundle.meta.version}`);
  },

  async '12. at 23:55 there are no more trains today'(rider) {
    await rider.launch({ now: '2027-01-09T23:55:00+03:30' });
    await plan(rider, 'Tajrish', 'Baharestan');
    await rider.sees('No more trains today');
    await rider.seesLabelled(/^Change at Imam Khomeini/);
    await rider.doesNotSee(/^Arrive \d/);
  },
};
