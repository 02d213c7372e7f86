import { err, ok } from 'neverthrow';

import { locate } from '../domain/locate';
import { deviceLocation } from './device-location';

const HERE = { lat: 35.7, lng: 51.4 };
const EARLIER = { lat: 35.8, lng: 51.43 };
const NEVER = Infinity;

const after = (ms) =>
  new Promise((resolve) => ms === NEVER || setTimeout(resolve, ms));
const fixAt = ({ lat, lng }) => ({ coords: { latitude: lat, longitude: lng } });

let mockNative;
jest.mock('expo-location/build/ExpoLocation', () => ({
  __esModule: true,
  default: new Proxy({}, { get: (_, name) => mockNative?.[name] }),
}));

/** The native module as LocationModule.kt and LocationModule.swift behave. */
function phone({
  granted = true,
  promptMs = 0,
  lastKnown,
  // Android's network provider, and the dialog that turns it on.
  hasMasts = true,
  dialog = { ms: 0, accepts: true },
  mastsMs = 1000,
  satellitesMs = NEVER,
}) {
  async function showDialog() {
    if (hasMasts) return;
    await after(dialog.ms);
    if (!dialog.accepts) throw new Error('Unsatisfied device settings');
    hasMasts = true;
  }
  mockNative = {
    requestForegroundPermissionsAsync: () =>
      after(promptMs).then(() => ({ granted })),
    enableNetworkProviderAsync: showDialog,
    getLastKnownPositionAsync: async ({ maxAge, requiredAccuracy }) =>
      lastKnown?.ageMs <= maxAge && lastKnown.metres <= requiredAccuracy
        ? fixAt(EARLIER)
        : null,
    async getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog }) {
      if (mayShowUserSettingsDialog !== false) await showDialog();
      const isHigh = accuracy >= 4;
      if (!isHigh && !hasMasts) throw new Error('Location is unavailable');
      await after(isHigh ? satellitesMs : mastsMs);
      return fixAt(HERE);
    },
  };
}

/** What the rider has been told after some seconds; undefined while waiting. */
async function answerAfter(seconds) {
  let answer;
  void locate(deviceLocation).then((result) => (answer = result));
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return answer;
}

beforeEach(() => jest.useFakeTimers());

it('answers indoors, where only masts and Wi-Fi give a fix', async () => {
  phone({});
  expect(await answerAfter(2)).toEqual(ok(HERE));
});

it('answers offline, where only satellites give one', async () => {
  phone({ mastsMs: NEVER, satellitesMs: 6000 });
  expect(await answerAfter(7)).toEqual(ok(HERE));
});

it('answers at once from a recent, accurate position', async () => {
  phone({ lastKnown: { ageMs: 20_000, metres: 50 } });
  expect(await answerAfter(0.1)).toEqual(ok(EARLIER));
});

it.each([
  ['old', { ageMs: 600_000, metres: 50 }],
  ['vague', { ageMs: 20_000, metres: 2000 }],
])('passes over a position that is too %s', async (_, lastKnown) => {
  phone({ lastKnown });
  expect(await answerAfter(2)).toEqual(ok(HERE));
});

it('fails when permission is refused', async () => {
  phone({ granted: false });
  expect(await answerAfter(1)).toEqual(err('denied'));
});

it('gives up 10 seconds after the permission prompt is answered', async () => {
  phone({ promptMs: 30_000, mastsMs: 11_000 });
  expect(await answerAfter(39.9)).toBeUndefined();
  expect(await answerAfter(40.1)).toEqual(err('noFix'));
});

if (process.env.EXPO_OS === 'android') {
  it('does not count the "turn on location" dialog', async () => {
    phone({ hasMasts: false, dialog: { ms: 15_000, accepts: true } });
    expect(await answerAfter(17)).toEqual(ok(HERE));
  });

  it('uses satellites when that dialog is declined', async () => {
    const dialog = { ms: 2000, accepts: false };
    phone({ hasMasts: false, dialog, satellitesMs: 5000 });
    expect(await answerAfter(8)).toEqual(ok(HERE));
  });
}
