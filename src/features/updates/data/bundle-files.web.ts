import { createStore, del, get, keys, set } from 'idb-keyval';

import type { BundleFiles } from '../domain/downloads';

// IndexedDB, because localStorage is small and holds the rider's records.
const store = createStore('bundles', 'by-version');

export const bundleFiles: BundleFiles = {
  versions: async () => keys<number>(store),
  async read(version) {
    const text = await get<unknown>(version, store);
    if (typeof text !== 'string') throw new Error(`No version ${version}`);
    return text;
  },
  write: async (version, text) => set(version, text, store),
  remove: async (version) => del(version, store),
};
