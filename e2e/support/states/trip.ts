import { press, says } from './steps';

const TRIP = '/route?from=tajrish&to=karaj';

const startTrip = press('underWay', 'start');

/** The result, and a trip under way. */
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
];
