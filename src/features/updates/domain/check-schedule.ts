const MINUTE_MS = 60_000;

/** How often the feed is asked while the app is in front. */
export const CHECK_EVERY_MS = {
  usual: 15 * MINUTE_MS,
  frequent: 3 * MINUTE_MS,
};

/** Zero when a check is due, as it is once the clock has been put back. */
export function msUntilCheck(
  lastStartedAt: number | undefined,
  everyMs: number,
  now: number,
): number {
  if (lastStartedAt === undefined || now < lastStartedAt) return 0;
  return Math.max(0, lastStartedAt + everyMs - now);
}
