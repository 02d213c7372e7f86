import {
  isFlag,
  isText,
  ONLY_KEY,
  optional,
  type RecordKind,
} from '@/core/domain/record-kind';

/** Names the downloaded bundle. Writing it is the one step that applies it. */
export interface DownloadPointer {
  readonly version: number;
  /** SHA-256 of the stored file. */
  readonly checksum: string;
  /** The app version that validated the file. Any other does so again. */
  readonly validatedBy: string;
  /** Absent where an app before 1.2 wrote the file, with only the fields that it knew. */
  readonly isAsSent?: boolean;
}

export const downloadPointerKind: RecordKind<DownloadPointer> = {
  name: 'download',
  format: 1,
  fields: {
    version: Number.isInteger,
    checksum: isText,
    validatedBy: isText,
    isAsSent: optional(isFlag),
  },
  keyOf: () => ONLY_KEY,
};
