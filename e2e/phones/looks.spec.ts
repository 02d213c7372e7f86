import { button, tab } from '../../tools/phone-host/query';
import { placeOf } from '../../tools/phone-host/views/geometry';
import { shownViews } from '../../tools/phone-host/views/showing';
import { expect, linkTo, test } from './support/test';
import { words, wordsIn } from './support/words';

const SCREENS = [
  '/plan',
  '/stations',
  '/favourites',
  '/settings',
  '/station/imam-khomeini',
  '/timetable/imam-khomeini',
  '/places',
  '/geo-map?station=tajrish',
  '/riding',
  '/route?from=karaj&to=meydan-e-valiasr',
];

/** The views over half the screen that are nearer white than black. */
const brightAreas = (phone) =>
  shownViews(phone.window).filter(({ props, frame }) => {
    const [alpha, green] = [24, 8].map(
      (bit) => (props.backgroundColor >> bit) & 255,
    );
    const isLarge = frame && frame.width * frame.height > (360 * 640) / 2;
    return isLarge && alpha > 127 && green > 127;
  }).length;

test('the theme follows the system, until the rider chooses one', async ({
  launch,
}) => {
  let phone = await launch({ link: linkTo('/settings') });
  expect(brightAreas(phone)).toBeGreaterThan(0);
  phone.native.appearance.setSystem('dark');
  await phone.settle();
  expect(brightAreas(phone)).toBe(0);
  expect(phone.machine.effects.statusBarStyle).toBe('light-content');

  await phone.press({ role: 'radio', label: words.common('lightTheme') });
  phone = await launch({ colourScheme: 'dark', link: linkTo('/settings') });
  expect(phone.native.appearance.scheme).toBe('light');
  expect(phone.machine.effects.statusBarStyle).toBe('dark-content');

  await phone.press({ role: 'radio', label: words.common('systemTheme') });
  expect(brightAreas(phone)).toBe(0);
});

test('choosing Persian mirrors the app at once, and lasts', async ({
  launch,
}) => {
  let phone = await launch({ link: linkTo('/settings') });
  const mapTab = tab(wordsIn('fa').common('mapTab'));
  await phone.press({ role: 'radio', label: 'فارسی' });
  expect(placeOf(phone.find(mapTab)).x).toBeGreaterThan(280);
  phone = await launch();
  phone.find({ testId: 'map-label', text: 'تجریش' });
});

for (const language of ['en', 'fa']) {
  for (const fontScale of [1, 2]) {
    test(`every screen is whole and dark in "${language}", with text at ${fontScale}x`, async ({
      launch,
    }) => {
      const phone = await launch({ language, fontScale, colourScheme: 'dark' });
      for (const path of SCREENS) {
        await test.step(path, async () => {
          await phone.openLink(linkTo(path));
          expect(brightAreas(phone)).toBe(0);
        });
      }
      const { underWay } = wordsIn(language);
      await phone.press(button(underWay('start')));
      phone.find(button(underWay('end')));
    });
  }
}
