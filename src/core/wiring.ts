import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceLocation } from '@/features/planner/data/device-location';

import { deviceLanguage } from './i18n/device-language';
import { deviceConnectivity } from './platform/connectivity';
import { newId } from './platform/new-id';
import { shareText } from './platform/share-text';
import type { Services } from './services';
import { deviceClock } from './time/clock';

/** The one place that picks the real adapters. Tests pass their own. */
export const deviceServices: Services = {
  clock: deviceClock,
  connectivity: deviceConnectivity,
  deviceLanguage: deviceLanguage(),
  location: deviceLocation,
  newId,
  shareText,
  storage: AsyncStorage,
};
