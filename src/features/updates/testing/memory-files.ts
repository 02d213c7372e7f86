/** BundleFiles in a Map. Spy on a method to make it fail. */
export function memoryFiles() {
  const files = new Map();
  return {
    files,
    versions: async () => [...files.keys()],
    async read(version) {
      if (!files.has(version)) throw new Error('No such file');
      return files.get(version);
    },
    write: async (version, text) => void files.set(version, text),
    remove: async (version) => void files.delete(version),
  };
}
