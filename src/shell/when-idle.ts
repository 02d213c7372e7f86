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

/** Runs a task after a delay, and never under a finger. Gives the way to stop. */
export function whenIdle(task: () => void, delayMs = GAP_MS): () => void {
  let timer = setTimeout(attempt, delayMs);
  function attempt(): void {
    if (performance.now() - touchedAt >= QUIET_MS) task();
    else timer = setTimeout(attempt, GAP_MS);
  }
  return () => clearTimeout(timer);
}

/** The same for long work, from one `yield` to the next. */
export function runWhenIdle(
  steps: Iterator<void>,
  delayMs: number,
): () => void {
  let stop = whenIdle(next, delayMs);
  function next(): void {
    if (!steps.next().done) stop = whenIdle(next);
  }
  return () => stop();
}
