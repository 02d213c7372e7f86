import { ResultAsync } from 'neverthrow';
import type { z } from 'zod';

import { ONLY_KEY } from '@/core/domain/record-kind';
import type { RecordStore } from '@/core/storage/record-store';
import type { Bundle } from '@/features/network/domain/bundle';
import type { bundleSchema } from '@/features/network/domain/bundle-schema';

import type { DownloadPointer } from './download-pointer';
import type { FeedReader } from './feed-reader';

/** In hex. Text is hashed as UTF-8. */
export type Sha256 = (
  data: string | Uint8Array<ArrayBuffer>,
) => Promise<string>;

/** One text file for each downloaded version. Any call may reject. */
export interface BundleFiles {
  versions(): Promise<number[]>;
  read(version: number): Promise<string>;
  write(version: number, text: string): Promise<void>;
  remove(version: number): Promise<void>;
}

/** A validated bundle, and the text that the feed sent for it. */
export interface Download {
  readonly bundle: Bundle;
  readonly text: string;
}

export interface DownloadServices {
  readonly appVersion: string;
  readonly bundleFiles: BundleFiles;
  readonly loadFeedReader: () => Promise<FeedReader>;
  readonly sha256: Sha256;
  readonly shippedBundle: Bundle;
}

export interface Downloads {
  /** The download if it is newer, intact and readable; else the shipped data. */
  openActive(): Promise<Bundle>;
  /** Whether an early app version downloaded it, and dropped what it did not know. */
  mayLackFields(active: Bundle): boolean;
  /** Stores it as it came. Stopping at any step leaves the old one active. */
  install(download: Download): ResultAsync<void, 'notStored'>;
}

/** This compiles only while the schema fills in and converts nothing. */
const parseValidated = (text: string): Bundle =>
  JSON.parse(text) as z.input<typeof bundleSchema>;

export function createDownloads(
  services: DownloadServices,
  pointers: RecordStore<DownloadPointer>,
): Downloads {
  const { appVersion, bundleFiles, sha256, shippedBundle } = services;
  const shippedVersion = shippedBundle.meta.version;

  /** A later file stays, since another browser tab may be installing it. */
  async function removeUpTo(lastUseless: number): Promise<void> {
    for (const version of await bundleFiles.versions()) {
      if (version <= lastUseless) await bundleFiles.remove(version);
    }
  }

  /** Nothing waits for this, and the next launch tries again. */
  function tidy({ meta }: Bundle): void {
    removeUpTo(Math.max(shippedVersion, meta.version - 1)).catch(() => {});
  }

  async function open(pointer: DownloadPointer): Promise<Bundle | null> {
    const text = await bundleFiles.read(pointer.version);
    if ((await sha256(text)) !== pointer.checksum) return null;
    if (pointer.validatedBy === appVersion) return parseValidated(text);

    const checked = await (await services.loadFeedReader()).checkBundle(text);
    if (checked.isErr()) return null;
    void pointers.change(ONLY_KEY, (stored) =>
      stored?.checksum === pointer.checksum
        ? { ...stored, validatedBy: appVersion }
        : stored,
    );
    return checked.value;
  }

  async function writeFile({
    bundle,
    text,
  }: Download): Promise<DownloadPointer> {
    const { version } = bundle.meta;
    await bundleFiles.write(version, text);
    const isWhole = (await bundleFiles.read(version)) === text;
    if (!isWhole) throw new Error('The file was cut short');
    return {
      version,
      checksum: await sha256(text),
      validatedBy: appVersion,
      isAsSent: true,
    };
  }

  return {
    mayLackFields: (active) =>
      active !== shippedBundle && !pointers.snapshot().items.at(0)?.isAsSent,
    async openActive() {
      const pointer = (await pointers.load()).items.at(0);
      if (!pointer) return shippedBundle;
      const download =
        pointer.version > shippedVersion
          ? await open(pointer).catch(() => null)
          : null;
      const active = download ?? shippedBundle;
      tidy(active);
      return active;
    },
    install: (download) =>
      ResultAsync.fromPromise(writeFile(download), () => 'writeFailed')
        .andThen((pointer) => pointers.change(ONLY_KEY, () => pointer))
        .map(() => tidy(download.bundle))
        .mapErr(async () => {
          // A full disk needs the room back, for the rider's own records.
          await bundleFiles
            .remove(download.bundle.meta.version)
            .catch(() => {});
          return 'notStored' as const;
        }),
  };
}
