import { stringsIn } from '../../src/core/i18n/strings';
import { sheetAtRest } from './map';

const TRIP = '/route?from=tajrish&to=karaj';

const named = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true }).first();

/** Steps, each given the page and the app's words in the test's language. */
const press = (catalogue, key) => (page, language) =>
  named(page, stringsIn(language, catalogue)(key)).click();
const pressRow = (start) => (page) =>
  page.getByRole('button', { name: start }).first().click();
const type = (catalogue, key, text) => (page, language) =>
  named(page, stringsIn(language, catalogue)(key)).fill(text);

const says = (catalogue, key) => ({
  en: stringsIn('en', catalogue)(key),
  fa: stringsIn('fa', catalogue)(key),
});

const startTrip = press('underWay', 'start');
const openSheet = [
  type('map', 'search', 'تجریش'),
  pressRow(/^(Tajrish|تجریش)[,،]/),
  sheetAtRest,
];

/** The fullest states of the screens, and the steps that lead to each. */
export const STATES = [
  {
    name: 'a missed connection',
    url: '/route?from=parand&to=hashtgerd&at=17:00',
    ...says('route', 'noMoreTrains'),
  },
  {
    name: 'a long wait',
    url: '/route?from=mehrabad-4-6&to=imam-khomeini-airport&at=08:30',
    en: /instead$/,
    fa: /راه بیفتید$/,
  },
  {
    name: 'the last hour',
    url: `${TRIP}&at=20:20`,
    en: /^Last train that/,
    fa: /^آخرین قطاری/,
  },
  {
    name: 'a tight change',
    url: '/route?from=milad-tower&to=fakhrizadeh&date=2027-01-14&at=15:44',
    ...says('route', 'guide'),
  },
  {
    name: 'a trip to a place',
    url: '/route?from=tajrish&to=meydan-e-ketab&toPlace=p391',
    ...says('route', 'guide'),
  },
  {
    name: 'a trip under way',
    url: TRIP,
    steps: [startTrip],
    ...says('underWay', 'end'),
  },
  {
    name: 'correcting a trip under way',
    url: TRIP,
    steps: [
      startTrip,
      (page) => page.getByTestId('ladder').getByRole('button').first().click(),
    ],
    ...says('underWay', 'iAmHere'),
  },
  {
    name: 'Home with a trip under way',
    url: TRIP,
    steps: [startTrip, press('common', 'back')],
    en: /^Board line/,
    fa: /سوار خط/,
  },
  {
    name: 'the station sheet',
    url: '/',
    steps: openSheet,
    ...says('common', 'fromHere'),
  },
  {
    name: 'travel times',
    url: '/',
    steps: [...openSheet, press('map', 'showTimes')],
    en: /^Minutes from/,
    fa: /^زمان سفر از/,
  },
  {
    name: 'the date picker',
    url: '/plan',
    steps: [press('planner', 'otherDay')],
    ...says('planner', 'pickDay'),
  },
  {
    name: 'the planner’s suggestions',
    url: '/plan',
    steps: [type('planner', 'to', 'آزادی')],
    en: /Azadi/,
    fa: /میدان آزادی/,
  },
  {
    name: 'a line’s strip',
    url: '/stations',
    steps: [
      (page) => page.getByRole('checkbox').first().click(),
      press('stations', 'running'),
    ],
    en: 'Gheytariyeh',
    fa: 'قیطریه',
  },
  {
    name: 'an avoided station',
    url: '/',
    steps: [...openSheet, press('closures', 'avoid')],
    ...says('closures', 'stopAvoiding'),
  },
  ...['nearby', 'bus'].map((tab) => ({
    name: `a station’s ${tab} tab`,
    url: '/station/tajrish',
    steps: [press('stations', tab)],
    ...says('stations', 'address'),
  })),
];
