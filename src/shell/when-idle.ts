/** A finger that has just been on the screen may be about to tap again. */
const QUIET_MS = 400;
/** Leaves a tap room between two steps. */
const GAP_MS = 30;

let touchedAt = -Infinity;

function noteTouch(): void {
  touchedAt = performance.now();
}

/** For the view around the whole app. */
export const touchWatchProps = {
  onTouchStart: noteTouch,
  onTouchMove: noteTouch,
};

/** Runs steps one at a time, never under a finger. Gives the way to stop. */
export function runWhenIdle(
  steps: readonly (() => unknown)[],
  delayMs: number,
): () => void {
  const waiting = [...steps];
  let timer = setTimeout(next, delayMs);
  function next(): void {
    if (performance.now() - touchedAt >= QUIET_MS) waiting.shift()?.();
    if (waiting.length > 0) timer = setTimeout(next, GAP_MS);
  }
  return () => clearTimeout(timer);
}
