import type { Arrangement } from './arrangement';
import type { Steps } from './steps';
import type { Visit } from './trail';

/** What the browser keeps for one step. It outlasts a reload. */
interface Entry {
  /** The visit's depth, plus the layers that were open. */
  readonly step: number;
  readonly visit: Visit;
}

const isEntry = (state: Partial<Entry> | null): state is Entry =>
  state?.visit !== undefined;

/** Keeps one entry in the browser's history for each step, until told to stop. */
export function mirrorInHistory(
  steps: Steps,
  addressOf: (screens: Arrangement) => string | undefined,
): () => void {
  let at = isEntry(history.state) ? history.state.step : 0;
  let isRewinding = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function write(method: 'pushState' | 'replaceState'): void {
    const visit = steps
      .trail()
      .filter(({ depth }) => depth <= at)
      .at(-1);
    if (visit)
      history[method]({ step: at, visit }, '', addressOf(visit.arrangement));
  }

  function catchUp(): void {
    if (isRewinding) return;
    const last = (steps.trail().at(-1)?.depth ?? 0) + steps.layers().length;
    if (at > last) {
      isRewinding = true;
      history.go(last - at);
      return;
    }
    write('replaceState');
    while (at < last) {
      at += 1;
      write('pushState');
    }
  }

  // Waits, so that a sheet that gives way to a screen hands over its entry.
  function catchUpSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(catchUp);
  }

  function onMove({ state }: PopStateEvent): void {
    // An entry that the app did not write has only its address to go by.
    if (!isEntry(state)) return location.reload();
    at = state.step;
    if (!isRewinding) {
      const { visit } = state;
      const closed = steps.layers().slice(at - visit.depth);
      closed.reverse().forEach((layer) => layer.close());
      if (visit.depth !== steps.trail().at(-1)?.depth) steps.returnTo(visit);
    }
    isRewinding = false;
    catchUpSoon();
  }

  const stop = steps.follow(catchUpSoon, at);
  addEventListener('popstate', onMove);
  return () => {
    stop();
    clearTimeout(timer);
    removeEventListener('popstate', onMove);
  };
}
