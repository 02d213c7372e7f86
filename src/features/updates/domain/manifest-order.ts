import type { Manifest } from './manifest';

type Issue = Pick<Manifest, 'version' | 'issuedAt'>;

/** No two clocks that are set at all differ by more. */
const CLOCKS_DIFFER_MS = 24 * 60 * 60_000;

/**
 * When a manifest was written; zero if it does not say. A time that has not
 * come yet was a wrong clock's, and must not hold back the news that follows.
 */
export function issueTime({ issuedAt = '' }: Issue, now: number): number {
  const time = Date.parse(issuedAt);
  return time <= now + CLOCKS_DIFFER_MS ? time : 0;
}

/** Whether a manifest came before the one held, as a stale cache's does. */
export function isOlder(sent: Issue, held: Issue, now: number): boolean {
  if (sent.version > held.version) return false;
  const sentAt = Date.parse(sent.issuedAt ?? '') || 0;
  return (sentAt - issueTime(held, now) || sent.version - held.version) < 0;
}
