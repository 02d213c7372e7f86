import { button, starting, tab } from '../../tools/phone-host/query';
import { expect, linkTo, test } from './support/test';
import { words } from './support/words';

const { common, map, planner, stations, underWay } = words;
const THE_MAP = { label: map('networkMap') };
const SUGGESTIONS = { testId: 'suggestions' };

const openSheet = (phone) =>
  phone.press({ testId: 'map-label', text: 'Tajrish' });

const ROUTE = '/route?from=tajrish&to=karaj';
const SCREENS = {
  '/': THE_MAP,
  '/plan': button(planner('swap')),
  [ROUTE]: { testId: 'ladder' },
};

/** Where each layer opens, how, and what shows that it is open. */
const LAYERS = {
  'a station’s sheet': ['/', openSheet, button(common('fromHere'))],
  'travel times': [
    '/',
    async (phone) => {
      await openSheet(phone);
      await phone.press(button(map('showTimes')));
    },
    { testId: 'map-minutes' },
  ],
  'the map’s suggestions': [
    '/',
    (phone) => phone.fill(map('search'), 'taj'),
    SUGGESTIONS,
  ],
  'the planner’s suggestions': [
    '/plan',
    (phone) => phone.fill(planner('from'), 'taj'),
    SUGGESTIONS,
  ],
  'the credits': [
    '/',
    (phone) => phone.press(button(map('credits'))),
    { text: map('about') },
  ],
  'the date picker': [
    '/plan',
    async (phone) => {
      await phone.press(button(starting(planner('leaveNow'))));
      await phone.press(button(starting(words.calendar('today'))));
    },
    { text: planner('pickDay') },
  ],
  'a correction': [
    ROUTE,
    (phone) => phone.press(button(underWay('alreadyOnTheWay'))),
    { text: underWay('whereAreYou') },
  ],
};

for (const [layer, [path, open, sign]] of Object.entries(LAYERS)) {
  test(`Back closes ${layer}, and nothing else @android`, async ({
    launch,
  }) => {
    const phone = await launch({ link: linkTo(path) });
    await open(phone);
    phone.find(sign);
    await phone.back();
    expect(phone.findAll(sign).length).toBe(0);
    phone.find(SCREENS[path]);
    expect(phone.machine.effects.hasLeftApp).toBe(false);
  });
}

test('Back retraces the tabs, and then leaves the app @android', async ({
  launch,
}) => {
  const phone = await launch();
  await phone.press(tab(common('planTab')));
  await phone.press(tab(common('stationsTab')));
  await phone.back();
  phone.find(button(planner('swap')));
  await phone.back();
  phone.find(THE_MAP);
  expect(phone.machine.effects.hasLeftApp).toBe(false);
  await phone.back();
  expect(phone.machine.effects.hasLeftApp).toBe(true);
});

test('the system’s Back and the app’s own undo one screen each', async ({
  launch,
}) => {
  const phone = await launch({ link: linkTo('/stations') });
  await phone.press(button(starting('Abdol')));
  await phone.press(button(stations('showOnMap')));
  await phone.back();
  phone.find({ text: stations('facilities') });
  await phone.press(button(common('back')));
  phone.find({ role: 'textbox', label: stations('search') });
});
