import { openSheet, press, says } from './steps';

/** Closures and the timetable. */
export const STATES = [
  {
    name: 'an avoided station',
    url: '/',
    steps: [...openSheet, press('closures', 'avoid')],
    ...says('closures', 'stopAvoiding'),
  },
];
