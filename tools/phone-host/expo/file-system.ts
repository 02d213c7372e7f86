import type { Machine } from '../machine';
import { nativeClass, type NativeClass } from './classes';

interface Entry {
  uri: string;
}

/** expo-file-system, over the text files of the device's disk. */
export function fileSystem(
  { js, device }: Machine,
  SharedObject: NativeClass,
): object {
  const { files } = device.disk;
  const locate = (entry: Entry, uri: string): string => (entry.uri = uri);
  const within = ({ uri }: Entry): string[] =>
    [...files.keys()].filter((file) => file.startsWith(uri));
  const read = js.later(({ uri }: Entry) => {
    if (!files.has(uri)) throw new Error(`There is no ${uri}.`);
    return files.get(uri);
  });

  return {
    documentDirectory: 'file:///documents/',
    FileSystemDownloadTask: nativeClass(SharedObject),
    FileSystemUploadTask: nativeClass(SharedObject),
    FileSystemFile: nativeClass<Entry>(
      SharedObject,
      {
        validatePath() {},
        get exists() {
          return files.has(this.uri);
        },
        create() {
          files.set(this.uri, '');
        },
        write(text: string) {
          files.set(this.uri, text);
        },
        delete() {
          files.delete(this.uri);
        },
        text() {
          return read(this);
        },
      },
      locate,
    ),
    FileSystemDirectory: nativeClass<Entry>(
      SharedObject,
      {
        validatePath() {},
        get exists() {
          return within(this).length > 0;
        },
        listAsRecords() {
          return js.copy(
            within(this).map((uri) => ({ uri, isDirectory: false })),
          );
        },
      },
      locate,
    ),
  };
}
