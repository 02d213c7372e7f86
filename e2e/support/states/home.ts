import { openSheet, press, says, type } from './steps';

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
];
