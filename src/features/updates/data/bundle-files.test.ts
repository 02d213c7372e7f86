import { Directory, File, Paths } from 'expo-file-system';

import { createRecordStore } from '@/core/storage/record-store';
import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { frozenBundle } from '@/testing/frozen-bundle';

import { downloadPointerKind } from '../domain/download-pointer';
import { createDownloads } from '../domain/downloads';
import { asDownload, nextBundle } from '../testing/releases';
import { sha256 } from '../testing/sha256';
import { bundleFiles } from './bundle-files';

// The native half is the in-memory file system that expo-file-system ships.
const second = nextBundle(frozenBundle);
const third = nextBundle(second);
const folder = () => new Directory(Paths.document, 'bundles');
const settle = () => new Promise((resolve) => setTimeout(resolve));

let storage;
const launch = () =>
  createDownloads(
    { appVersion: '1.0.0', bundleFiles, sha256, shippedBundle: frozenBundle },
    createRecordStore(storage, downloadPointerKind),
  );

beforeEach(() => {
  storage = memoryStorage();
  if (folder().exists) folder().delete();
});

it('lists no file before the first download', async () => {
  expect(await bundleFiles.versions()).toEqual([]);
});

it('opens the last download after a restart, and keeps only its file', async () => {
  await launch().install(asDownload(second));
  expect(await launch().openActive()).toEqual(second);
  await launch().install(asDownload(third));
  await settle();
  expect(await launch().openActive()).toEqual(third);
  expect(
    folder()
      .list()
      .map(({ name }) => name),
  ).toEqual([`${third.meta.version}.json`]);
});

it.each([
  ['torn', (file) => file.write('{"format":1')],
  ['gone', (file) => file.delete()],
])(
  'opens the shipped data when the file is %s, and writes it again',
  async (_, damage) => {
    await launch().install(asDownload(second));
    damage(new File(folder(), `${second.meta.version}.json`));
    expect(await launch().openActive()).toBe(frozenBundle);
    await launch().install(asDownload(second));
    expect(await launch().openActive()).toEqual(second);
  },
);
