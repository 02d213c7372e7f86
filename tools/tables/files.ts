import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';

import { TableError } from './table-error';

export function readBytes(file: string, maxBytes: number): Buffer {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats) throw new TableError(file, null, 'there is no such file');
  if (!stats.isFile()) throw new TableError(file, null, 'it is not a file');
  if (stats.size > maxBytes) {
    const cause = `${stats.size} bytes are over the limit of ${maxBytes}`;
    throw new TableError(file, null, cause);
  }
  return readFileSync(file);
}

export function readText(file: string, maxBytes: number): string {
  const bytes = readBytes(file, maxBytes);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new TableError(
      file,
      null,
      'it is not UTF-8 text (in Excel, save a table as "CSV UTF-8")',
    );
  }
}

/** What a folder holds, if it exists, but for a spreadsheet's lock files. */
export function namesIn(folder: string): string[] {
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names.filter((name) => !/^[~.]/.test(name));
}

/**
 * Writes every file beside its target, then renames them in the order given:
 * a full disk changes nothing, and nobody reads half a file.
 */
export function writeFiles(files: [string, string | Uint8Array][]): void {
  const draftOf = (file: string): string => `${file}.${process.pid}.tmp`;
  const drafts: string[] = [];
  try {
    for (const [file, content] of files) {
      if (statSync(file, { throwIfNoEntry: false })?.isFile() === false) {
        throw new TableError(file, null, 'it is not a file');
      }
      mkdirSync(dirname(file), { recursive: true });
      drafts.push(draftOf(file));
      writeFileSync(draftOf(file), content);
    }
    for (const [file] of files) renameSync(draftOf(file), file);
  } finally {
    for (const draft of drafts) rmSync(draft, { force: true });
  }
}
