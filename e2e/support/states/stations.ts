import { press, says } from './steps';

/** The lists of stations and places, and a station’s page. */
export const STATES = [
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
  ...['nearby', 'bus'].map((tab) => ({
    name: `a station’s ${tab} tab`,
    url: '/station/tajrish',
    steps: [press('stations', tab)],
    ...says('stations', 'address'),
  })),
];
