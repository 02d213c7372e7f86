import { err, ok } from 'neverthrow';

import { locate, locateUnasked } from '../domain/locate';
import { deviceLocation } from './device-location';

const HERE = { lat: 35.7, lng: 51.4, accuracyMetres: 30 };
const ROUGH = { lat: 35.71, lng: 51.41, accuracyMetres: 3000 };
const EARLIER = { lat: 35.8, lng: 51.43, accuracyMetres: 50 };

const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const locationOf = ({ lat, lng, accuracyMetres, ageMs = 0 }) => ({
  coords: { latitude: lat, longitude: lng, accuracy: accuracyMetres },
  timestamp: Date.now() - ageMs,
});

let mockNative;
jest.mock('expo-location/build/ExpoLocation', () => ({
  __esModule: true,
  default: new Proxy({}, { get: (_, name) => mockNative?.[name] }),
}));

/** The native module as LocationModule.kt and LocationModule.swift behave. `fixes` are by second. */
function phone({
  granted = true,
  promptMs = 0,
  lastKnown,
  dialog = { ms: 0, accepts: true },
  fixes = { 1: HERE },
}) {
  const watches = new Set();
  const listeners = {};
  async function showDialog() {
    await after(dialog.ms);
    if (!dialog.accepts) throw new Error('Unsatisfied device settings');
  }
  mockNative = {
    watches,
    requestForegroundPermissionsAsync: jest.fn(() =>
      after(promptMs).then(() => ({ granted })),
    ),
    getForegroundPermissionsAsync: async () => ({ granted }),
    enableNetworkProviderAsync: jest.fn(showDialog),
    getLastKnownPositionAsync: async ({ maxAge, requiredAccuracy }) =>
      lastKnown?.ageMs <= maxAge && lastKnown.accuracyMetres <= requiredAccuracy
        ? locationOf(lastKnown)
        : null,
    addListener(name, listener) {
      listeners[name] = listener;
      return { remove: () => delete listeners[name] };
    },
    async watchPositionImplAsync(watchId, { mayShowUserSettingsDialog }) {
      if (mayShowUserSettingsDialog !== false)
        await mockNative.enableNetworkProviderAsync();
      watches.add(watchId);
      for (const [second, fix] of Object.entries(fixes))
        void after(second * 1000).then(() =>
          listeners['Expo.locationChanged']?.({
            watchId,
            location: locationOf(fix),
          }),
        );
    },
    removeWatchAsync: async (watchId) => watches.delete(watchId),
  };
}

/** What the rider has been told after some seconds; undefined while waiting. */
async function answerAfter(seconds, ask = locate) {
  let answer;
  void ask(deviceLocation).then((result) => (answer = result));
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return answer;
}

beforeEach(() => jest.useFakeTimers());

// The library keeps its listener while any watch is open.
afterEach(() => jest.advanceTimersByTimeAsync(60_000));

it('answers with the first accurate fix, and stops the receiver', async () => {
  phone({ fixes: { 1: ROUGH, 6: HERE } });
  expect(await answerAfter(6.1)).toEqual(ok(HERE));
  expect(mockNative.watches.size).toBe(0);
});

it('gives the best rough fix once the 10 seconds are over', async () => {
  phone({
    fixes: { 1: ROUGH, 5: { ...HERE, accuracyMetres: 5000 }, 11: HERE },
  });
  expect(await answerAfter(12)).toEqual(ok(ROUGH));
  expect(mockNative.watches.size).toBe(0);
});

it('answers at once from a recent, accurate position', async () => {
  phone({ lastKnown: { ...EARLIER, ageMs: 20_000 } });
  expect(await answerAfter(0.1)).toEqual(ok(EARLIER));
});

it.each([
  ['old', { ageMs: 600_000 }],
  ['vague', { ageMs: 20_000, accuracyMetres: 2000 }],
  ['invalid', { ageMs: 20_000, accuracyMetres: -1 }],
])('passes over a known position that is %s', async (_, fault) => {
  phone({ lastKnown: { ...EARLIER, ...fault } });
  expect(await answerAfter(2)).toEqual(ok(HERE));
});

it('fails when permission is refused', async () => {
  phone({ granted: false });
  expect(await answerAfter(1)).toEqual(err('denied'));
});

it('gives up 10 seconds after the permission prompt is answered', async () => {
  phone({ promptMs: 30_000, fixes: { 11: HERE } });
  expect(await answerAfter(39.9)).toBeUndefined();
  expect(await answerAfter(40.1)).toEqual(err('noFix'));
});

it.each([
  [true, ok(HERE)],
  [false, err('denied')],
])(
  'shows no prompt or dialog unasked, with permission %s',
  async (granted, answer) => {
    phone({ granted });
    expect(await answerAfter(2, locateUnasked)).toEqual(answer);
    expect(mockNative.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(mockNative.enableNetworkProviderAsync).not.toHaveBeenCalled();
  },
);

if (process.env.EXPO_OS === 'android') {
  it.each([true, false])(
    'does not count the "turn on location" dialog, accepted %s',
    async (accepts) => {
      phone({ dialog: { ms: 15_000, accepts } });
      expect(await answerAfter(17)).toEqual(ok(HERE));
    },
  );
} else {
  it('passes over the old position with which a watch opens', async () => {
    phone({ fixes: { 0: { ...EARLIER, ageMs: 600_000 }, 2: HERE } });
    expect(await answerAfter(3)).toEqual(ok(HERE));
  });
}
