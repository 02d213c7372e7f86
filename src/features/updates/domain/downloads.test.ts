import { ok } from 'neverthrow';

import { createRecordStore } from '@/core/storage/record-store';
import { memoryStorage } from '@/core/storage/testing/memory-storage';
import firstRelease from '@/testing/fixtures/first-release-bundle.json';
import { frozenBundle } from '@/testing/frozen-bundle';

import { memoryFiles } from '../testing/memory-files';
import { asDownload, nextBundle } from '../testing/releases';
import { sha256 } from '../testing/sha256';
import { downloadPointerKind } from './download-pointer';
import { createDownloads } from './downloads';
import { feedReader } from './feed-reader';

const second = nextBundle(frozenBundle);
const third = nextBundle(second);
const SECOND = second.meta.version;
const settle = () => new Promise(setImmediate);

function launch(device, changes = {}) {
  const { storage, ...services } = { ...device, ...changes };
  return createDownloads(
    services,
    createRecordStore(storage, downloadPointerKind),
  );
}

async function deviceWithSecond() {
  const device = {
    appVersion: '1.0.0',
    bundleFiles: memoryFiles(),
    loadFeedReader: jest.fn(async () => feedReader),
    sha256,
    shippedBundle: frozenBundle,
    storage: memoryStorage(),
  };
  await launch(device).install(asDownload(second));
  return device;
}

it('opens a download without loading the validator', async () => {
  const device = await deviceWithSecond();
  expect(await launch(device).openActive()).toEqual(second);
  expect(device.loadFeedReader).not.toHaveBeenCalled();
});

it('validates a download once more for a new app version', async () => {
  const device = { ...(await deviceWithSecond()), appVersion: '1.1.0' };
  expect(await launch(device).openActive()).toEqual(second);
  await settle();
  expect(await launch(device).openActive()).toEqual(second);
  expect(device.loadFeedReader).toHaveBeenCalledTimes(1);
});

it('keeps for a later app the fields that this one does not know', async () => {
  const device = await deviceWithSecond();
  const text = JSON.stringify({ ...third, fares: [7] });
  const bundle = (await feedReader.checkBundle(text)).value;
  await launch(device).install({ bundle, text });
  // Stands for the later app's validator, which lets the new field through.
  const reader = { checkBundle: async (stored) => ok(JSON.parse(stored)) };
  const later = { appVersion: '2.0.0', loadFeedReader: async () => reader };
  expect(bundle.fares).toBeUndefined();
  expect((await launch(device, later).openActive()).fares).toEqual([7]);
});

it('opens whole a download that the first release stored', async () => {
  const stored = {
    ...firstRelease,
    meta: { ...firstRelease.meta, version: 9 },
  };
  const text = JSON.stringify(stored);
  const record = {
    version: 9,
    checksum: await sha256(text),
    validatedBy: '1.0.0',
  };
  const device = {
    ...(await deviceWithSecond()),
    appVersion: '1.1.0',
    storage: memoryStorage({
      'download/current': JSON.stringify({ format: 1, record }),
    }),
  };
  await device.bundleFiles.write(9, text);
  expect(await launch(device).openActive()).toEqual(stored);
});

it("leaves alone a later app's download that it cannot read", async () => {
  const device = await deviceWithSecond();
  await launch(device, { appVersion: '2.0.0' }).install(
    asDownload({ ...third, format: 2 }),
  );
  expect(await launch(device).openActive()).toBe(frozenBundle);
  await settle();
  expect(await device.bundleFiles.versions()).toEqual([third.meta.version]);
});

it.each([
  ['cut short', (files) => files.set(SECOND, files.get(SECOND).slice(0, 999))],
  [
    'altered',
    (files) => files.set(SECOND, files.get(SECOND).replace('Hill', 'Hell')),
  ],
  ['missing', (files) => files.clear()],
])(
  'falls back from a file that is %s, until it is fetched again',
  async (_, damage) => {
    const device = await deviceWithSecond();
    damage(device.bundleFiles.files);
    expect(await launch(device).openActive()).toBe(frozenBundle);
    await launch(device).install(asDownload(second));
    expect(await launch(device).openActive()).toEqual(second);
  },
);

it('keeps the download through a launch on which storage fails', async () => {
  const device = await deviceWithSecond();
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error());
  jest.spyOn(device.bundleFiles, 'read').mockRejectedValueOnce(new Error());
  for (const active of [frozenBundle, frozenBundle, second]) {
    expect(await launch(device).openActive()).toEqual(active);
    await settle();
  }
});

it.each([second, third])(
  "prefers a newer app's shipped data, and removes the download (%#)",
  async (shipped) => {
    const device = await deviceWithSecond();
    const downloads = launch(device, { shippedBundle: shipped });
    expect(await downloads.openActive()).toBe(shipped);
    await settle();
    expect(await device.bundleFiles.versions()).toEqual([]);
  },
);

describe('on a full disk', () => {
  const halfOf = (text) => text.slice(0, text.length / 2);
  it.each([
    [
      'the write fails half-way',
      ({ bundleFiles }) =>
        jest
          .spyOn(bundleFiles, 'write')
          .mockImplementation(async (version, text) => {
            bundleFiles.files.set(version, halfOf(text));
            throw new Error('No space left');
          }),
    ],
    [
      'the write is silently cut',
      ({ bundleFiles }) =>
        jest
          .spyOn(bundleFiles, 'write')
          .mockImplementation(async (version, text) =>
            bundleFiles.files.set(version, halfOf(text)),
          ),
    ],
    [
      'the pointer cannot be written',
      ({ storage }) =>
        jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Full')),
    ],
  ])('keeps the old data, and no new file, when %s', async (_, fill) => {
    const device = await deviceWithSecond();
    fill(device);
    expect((await launch(device).install(asDownload(third))).error).toBe(
      'notStored',
    );
    expect(await device.bundleFiles.versions()).toEqual([SECOND]);
    expect(await launch(device).openActive()).toEqual(second);
  });
});

it('opens whole data when the app is killed at any step of the swap', async () => {
  const outcomes = [];
  for (let isKilled = true, steps = 0; isKilled; steps++) {
    const device = await deviceWithSecond();
    let left = steps;
    isKilled = false;
    // The call that the kill lands on never returns, and a write is left torn.
    const mortal = (store) =>
      new Proxy(store, {
        get:
          (_, method) =>
          (...args) => {
            if (left-- > 0) return store[method](...args);
            isKilled = true;
            if (method === 'write') store.write(args[0], args[1].slice(0, 99));
            return new Promise(() => {});
          },
      });
    launch(device, {
      bundleFiles: mortal(device.bundleFiles),
      storage: mortal(device.storage),
    }).install(asDownload(third));
    await settle();

    const active = await launch(device).openActive();
    expect([second, third]).toContainEqual(active);
    outcomes.push(active.meta.version - SECOND);

    if (active.meta.version === SECOND)
      await launch(device).install(asDownload(third));
    await settle();
    expect(await device.bundleFiles.versions()).toEqual([third.meta.version]);
  }
  expect(outcomes.join('')).toMatch(/^0{3,}1{2,}$/);
});
