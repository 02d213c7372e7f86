import { readServedFeed } from '../feed/served-feed';
import type { Source } from './question';

/** Reads a built feed as the app would. Throws TableError where it would refuse. */
export function readFeed(folder: string): Source {
  const { bundle, manifest } = readServedFeed(folder);
  return { bundle, notices: manifest.notices };
}
