import { LinkingContext } from 'expo-router/build/react-navigation/native/LinkingContext';
import { use, useEffect } from 'react';

import { mirrorInHistory } from './browser-history';
import type { Steps } from './steps';

/** Gives the browser's Back and Forward to the steps, and Escape to the layers. */
export function useSystemBack(steps: Steps): void {
  const { getPathFromState, config } = use(LinkingContext).options ?? {};
  useEffect(
    () =>
      mirrorInHistory(steps, (screens) => getPathFromState?.(screens, config)),
    [steps, getPathFromState, config],
  );

  useEffect(() => {
    function onKey({ key, repeat }: KeyboardEvent): void {
      if (key === 'Escape' && !repeat) steps.layers().at(-1)?.close();
    }
    // Captured, because a text box keeps its keys to itself.
    addEventListener('keydown', onKey, true);
    return () => removeEventListener('keydown', onKey, true);
  }, [steps]);
}
