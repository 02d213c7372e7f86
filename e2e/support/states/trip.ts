import { press, says } from './steps';

const TRIP = '/route?from=tajrish&to=karaj';

const startTrip = press('underWay', 'start');

/** The result, and a trip under way. */
export const STATES = [
  {
    name: 'a missed connection',
    url: '/route?from=parand&to=hashtgerd&at=17:00',
    ...says('closures', 'over'),
  },
  {
    name: 'the evening before a deadline',
    url: '/route?from=tajrish&to=imam-khomeini-airport&date=2027-01-12&by=04:00',
    en: /evening before/,
    fa: /شب قبل/,
  },
  {
    name: 'a tight change',
    url: '/route?from=milad-tower&to=fakhrizadeh&date=2027-01-14&at=15:44',
    en: /^Tight change/,
    fa: /^وقت تعویض/,
  },
  {
    name: 'the guide from door to door',
    url: '/route?fromPlace=p477&toPlace=p391',
    steps: [press('route', 'guide')],
    en: /Board line/,
    fa: /سوار خط/,
  },
  {
    name: 'a walk all the way',
    url: '/route?from=tajrish&toPlace=p53',
    ...says('route', 'showWalk'),
  },
  {
    name: 'a trip under way',
    url: TRIP,
    steps: [startTrip],
    ...says('underWay', 'missed'),
  },
  {
    name: 'correcting a trip under way',
    url: TRIP,
    steps: [startTrip, press('underWay', 'notWhereIAm')],
    ...says('underWay', 'whereAreYou'),
  },
  {
    name: 'Home with a trip under way',
    url: TRIP,
    steps: [startTrip, press('common', 'back')],
    en: /^Board line/,
    fa: /سوار خط/,
  },
];
