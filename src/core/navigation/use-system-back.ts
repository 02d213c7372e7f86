import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import type { Steps } from './steps';

/** Gives Android's back button to the steps. The newest listener is asked first. */
export function useSystemBack(steps: Steps): void {
  useEffect(() => {
    const stop = steps.follow(() => {});
    const button = BackHandler.addEventListener(
      'hardwareBackPress',
      steps.undo,
    );
    return () => {
      stop();
      button.remove();
    };
  }, [steps]);
}
