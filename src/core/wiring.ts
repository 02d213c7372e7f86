import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { shippedBundle } from '@/features/network/data/shipped-bundle';
import { deviceLocation } from '@/features/planner/data/device-location';
import { bundleFiles } from '@/features/updates/data/bundle-files';
import { deviceNotifier } from '@/features/updates/data/device-notifier';
import { httpFeed } from '@/features/updates/data/http-feed';
import { sha256 } from '@/features/updates/data/sha256';

import { deviceLanguage } from './i18n/device-language';
import { deviceConnectivity } from './platform/connectivity';
import { newId } from './platform/new-id';
import { shareText } from './platform/share-text';
import type { Services } from './services';
import { deviceClock } from './time/clock';

const feedUrl = process.env.EXPO_PUBLIC_FEED_URL;

// Imported on first use, which keeps axios and zod out of start-up.
const download = async (url: URL, maxBytes: number) =>
  (await import('@/features/updates/data/download')).download(url, maxBytes);
const loadFeedReader: Services['loadFeedReader'] = async () =>
  (await import('@/features/updates/domain/feed-reader')).feedReader;

/** The one place that picks the real adapters. Tests pass their own. */
export const deviceServices: Services = {
  appVersion: Constants.expoConfig?.version ?? '0',
  bundledDataDate:
    Constants.expoConfig?.extra?.bundledDataDate ??
    shippedBundle.meta.publishedAt,
  bundleFiles,
  clock: deviceClock,
  connectivity: deviceConnectivity,
  deviceLanguage: deviceLanguage(),
  feed: feedUrl ? httpFeed(download, feedUrl, globalThis.location?.href) : null,
  loadFeedReader,
  location: deviceLocation,
  newId,
  notifier: deviceNotifier,
  sha256,
  shareText,
  shippedBundle,
  storage: AsyncStorage,
};
