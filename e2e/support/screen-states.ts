import { STATES as closures } from './states/closures';
import { STATES as home } from './states/home';
import { STATES as maps } from './states/maps';
import { STATES as settings } from './states/settings';
import { STATES as stations } from './states/stations';
import { STATES as trip } from './states/trip';
import { STATES as updates } from './states/updates';

/** The fullest states of the screens, and the steps that lead to each. */
export const STATES = [
  closures,
  home,
  maps,
  settings,
  stations,
  trip,
  updates,
].flat();
