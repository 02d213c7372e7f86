import { randomUUID } from 'node:crypto';

import { errAsync, ok, okAsync } from 'neverthrow';

import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { fakeNotifier } from '@/features/updates/testing/fake-notifier';
import { memoryFiles } from '@/features/updates/testing/memory-files';
import { sha256 } from '@/features/updates/testing/sha256';

import { frozenBundle, SATURDAY_MORNING } from './frozen-bundle';

/** A clock that starts at an ISO time, in its zone, and follows jest's timers. */
export function clockAt(iso) {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(iso);
  const ahead = Date.parse(iso) - Date.now();
  return {
    now: () => Date.now() + ahead,
    utcOffsetMinutes: () => Number(`${sign}1`) * (hours * 60 + Number(minutes)),
  };
}

/**
 * A device at a position, good to 20 m unless that says otherwise. A test moves
 * it by setting `position`, to null for no signal.
 */
export function fixedLocation(position, { isAllowed = true } = {}) {
  const source = {
    position,
    askPermission: jest.fn(() => {
      isAllowed = true;
      return okAsync();
    }),
    hasPermission: async () => isAllowed,
    watch: jest.fn((report) => {
      if (source.position)
        report(ok({ accuracyMetres: 20, ...source.position }));
      return () => {};
    }),
  };
  return source;
}

const deniedLocation = {
  askPermission: () => errAsync('denied'),
  hasPermission: async () => false,
};

/** `set(false)` takes the connection away, and tells whatever listens. */
export function fakeConnectivity(isOnline = true) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    set(next) {
      isOnline = next;
      listeners.forEach((listener) => listener(next));
    },
  };
}

/** An ordinary Saturday morning on an English phone. */
export const fakeServices = (overrides = {}) => ({
  appVersion: '1.0.0',
  bundledDataDate: frozenBundle.meta.publishedAt,
  bundleFiles: memoryFiles(),
  clock: clockAt(SATURDAY_MORNING),
  connectivity: fakeConnectivity(),
  deviceLanguage: 'en',
  feed: null,
  linkTo: (path) => `https://metro.example${path}`,
  loadFeedReader: async () =>
    jest.requireActual('@/features/updates/domain/feed-reader').feedReader,
  location: deniedLocation,
  newId: randomUUID,
  notifier: fakeNotifier(),
  sha256,
  shareText: jest.fn(() => okAsync('offered')),
  shippedBundle: frozenBundle,
  storage: memoryStorage(),
  ...overrides,
});
