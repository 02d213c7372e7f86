import { touch } from '../fingers';
import { restingCamera } from '../map';
import { says } from './steps';

/** The street map and the schematic. */
export const STATES = [
  {
    name: 'choosing on the map',
    url: '/geo-map?choose=to',
    steps: [],
    ...says('geo', 'tapToChoose'),
  },
  {
    name: 'a pin on the map',
    url: '/geo-map',
    steps: [
      restingCamera,
      (page) => touch(page.getByTestId('network-map'), { holdMs: 700 }),
    ],
    ...says('route', 'pin'),
  },
  {
    name: 'a walk on the map',
    url: '/geo-map?station=tajrish&to=tajrish&toPin=35.80165,51.43349',
    steps: [],
    ...says('geo', 'walkTitle'),
  },
];
