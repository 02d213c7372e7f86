import { Directory, File, Paths } from 'expo-file-system';

import type { BundleFiles } from '../domain/downloads';

// Under documents, because the system empties the cache when it likes.
const folder = (): Directory => new Directory(Paths.document, 'bundles');
const fileOf = (version: number): File => new File(folder(), `${version}.json`);

export const bundleFiles: BundleFiles = {
  versions: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => parseInt(name, 10))
      : [],
  read: async (version) => fileOf(version).text(),
  async write(version, text) {
    const file = fileOf(version);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
  },
  remove: async (version) => fileOf(version).delete(),
};
