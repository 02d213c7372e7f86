import { router, useNavigationContainerRef } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import { rememberFocus } from '../access/focus';
import { createSteps, type Steps } from './steps';
import { useIsShown } from './use-is-shown';
import { useSystemBack } from './use-system-back';

const StepsContext = createContext<Steps | null>(null);

/** Holds the one list of steps that every kind of Back undoes. */
export function BackProvider({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigationContainerRef();
  const [steps] = useState(() => createSteps(navigation));
  useSystemBack(steps);
  return <StepsContext value={steps}>{children}</StepsContext>;
}

/** What a Back button does. With nothing behind the screen, it goes home. */
export function useGoBack(): () => void {
  const steps = use(StepsContext);
  return () => {
    if (!steps?.undo()) router.replace('/');
  };
}

/**
 * Makes something that is open over a screen a step of its own. Back, Escape
 * and leaving the screen each close it, and the focus then returns.
 */
export function useBackLayer(isOpen: boolean, close: () => void): void {
  const steps = use(StepsContext);
  const isShown = useIsShown(isOpen);
  const layer = useRef({ close });
  useEffect(() => {
    layer.current.close = close;
  });
  useEffect(() => {
    if (!isOpen || !steps) return;
    if (!isShown) {
      layer.current.close();
      return;
    }
    const returnFocus = rememberFocus();
    const remove = steps.addLayer(layer.current);
    return () => {
      remove();
      returnFocus();
    };
  }, [isOpen, isShown, steps]);
}
