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
  {
    name: 'a line’s strip with gaps',
    url: '/stations',
    steps: [
      (page) => page.getByRole('checkbox').nth(3).click(),
      press('stations', 'running'),
      (page) => page.getByRole('checkbox', { name: /ATM|خودپرداز/ }).click(),
    ],
    ...says('stations', 'oneHidden'),
  },
  {
    name: 'a place and stations in Places',
    url: '/places?q=airport',
    steps: [],
    ...says('places', 'openStation'),
  },
  ...['nearby', 'bus'].map((tab) => ({
    name: `a station’s ${tab} tab`,
    url: '/station/tajrish',
    steps: [press('stations', tab)],
    ...says('stations', 'address'),
  })),
];
