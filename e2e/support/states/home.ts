import { storedFavourites } from '../../../src/features/favourites/testing/stored-favourites';
import { seedStorage } from '../records';
import { openSheet, press, pressRow, says, type } from './steps';

async function saveTrips(page) {
  const trips = [
    ['karaj', 'meydan-e-valiasr', 'کار'],
    [
      'tajrish',
      'imam-khomeini-airport',
      'سفر',
      { fromPin: { lat: 35.83, lng: 51.43, street: null } },
    ],
  ];
  await seedStorage(page, storedFavourites(['imam-khomeini'], trips));
  await page.reload();
}

/** Home, the planner and Favourites. */
export const STATES = [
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
    name: 'Home with saved trips',
    url: '/',
    steps: [saveTrips],
    en: 'To Karaj',
    fa: 'به کرج',
  },
  {
    name: 'the planner with a pin, a time and trips',
    url: '/plan',
    steps: [
      saveTrips,
      type('planner', 'to', '35.693, 51.412'),
      pressRow(/Hasanabad|حسن.?آباد/),
      press('planner', 'leaveNow'),
      press('planner', 'arriveBy'),
    ],
    ...says('planner', 'yourTrips'),
  },
  {
    name: 'Favourites with trips',
    url: '/favourites',
    steps: [saveTrips],
    ...says('favourites', 'trips'),
  },
  {
    name: 'editing a trip',
    url: '/favourites',
    steps: [saveTrips, pressRow(/^(Edit|ویرایش): /)],
    ...says('favourites', 'editTitle'),
  },
  {
    name: 'the date picker',
    url: '/plan',
    steps: [press('planner', 'leaveNow'), press('calendar', 'today')],
    ...says('planner', 'pickDay'),
  },
  {
    name: 'the planner’s suggestions',
    url: '/plan',
    steps: [type('planner', 'to', 'آزادی')],
    en: /Azadi/,
    fa: /میدان آزادی/,
  },
];
