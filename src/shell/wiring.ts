import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { deviceLanguage } from '@/core/i18n/device-language';
import { deviceConnectivity } from '@/core/platform/connectivity';
import { linkTo } from '@/core/platform/link-to';
import { newId } from '@/core/platform/new-id';
import { shareText } from '@/core/platform/share-text';
import { deviceClock } from '@/core/time/clock';
import { deviceLocation } from '@/features/location/data/device-location';
import { lateStreets } from '@/features/network/data/late-streets';
import { shippedBundle } from '@/features/network/data/shipped-bundle';
import { bundleFiles } from '@/features/updates/data/bundle-files';
import { deviceNotifier } from '@/features/updates/data/device-notifier';
import { httpFeed } from '@/features/updates/data/http-feed';
import { sha256 } from '@/features/updates/data/sha256';

import type { AppServices } from './services-provider';

const { version = '0', extra = {} } = Constants.expoConfig ?? {};
const { bundledDataDate, feedUrl, siteUrl } = extra;

// Imported on first use, which keeps axios and zod out of start-up.
const download = async (url: URL, maxBytes: number) =>
  (await import('@/features/updates/data/download')).download(url, maxBytes);
const loadFeedReader: AppServices['loadFeedReader'] = async () =>
  (await import('@/features/updates/domain/feed-reader')).feedReader;

/** The one place that picks the real adapters. Tests pass their own. */
export const deviceServices: AppServices = {
  appVersion: version,
  bundledDataDate: bundledDataDate ?? shippedBundle.meta.publishedAt,
  bundleFiles,
  clock: deviceClock,
  connectivity: deviceConnectivity,
  deviceLanguage: deviceLanguage(),
  feed: feedUrl ? httpFeed(download, feedUrl, globalThis.location?.href) : null,
  lateStreets,
  linkTo: (path) => linkTo(path, siteUrl),
  loadFeedReader,
  location: deviceLocation,
  newId,
  notifier: deviceNotifier,
  sha256,
  shareText,
  shippedBundle,
  storage: AsyncStorage,
};
