/** A finger that has just been on the screen may be about to tap again. */
const QUIET_MS = 400;
/** Leaves a tap room between two steps. */
const GAP_MS = 15;

let touchedAt = -Infinity;

function noteTouch(): void {
  touchedAt = performance.now();
}

/** For the view around the whole app. */
export const touchWatchProps = {
  onTouchStart: noteTouch,
  onTouchMove: noteTouch,
};

/** Runs work from one `yield` to the next, never under a finger. Gives the way to stop. */
export function runWhenIdle(
  steps: Iterator<void>,
  delayMs: number,
): () => void {
  let timer = setTimeout(next, delayMs);
  function next(): void {
    const isQuiet = performance.now() - touchedAt >= QUIET_MS;
    if (!isQuiet || !steps.next().done) timer = setTimeout(next, GAP_MS);
  }
  return () => clearTimeout(timer);
}
