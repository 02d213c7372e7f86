import { useEffect, useRef, type RefObject } from 'react';

import { moveFocusTo } from '@/core/access/focus.web';

/** Focusing lays the page out, which would hold up the screen's first paint. */
const AFTER_PAINT_MS = 100;

const isInView = (element: HTMLElement | null): element is HTMLElement =>
  element?.isConnected === true &&
  getComputedStyle(element).visibility === 'visible';

/**
 * As a screen shows in a browser, the focus goes back to the control that left
 * it, or else to its heading. Gives the ref for the screen's element.
 */
export function useSceneFocus(
  isShown: boolean,
): RefObject<HTMLDivElement | null> {
  const ref = useRef<HTMLDivElement>(null);
  const lastControl = useRef<HTMLElement>(null);
  useEffect(() => {
    const scene = ref.current;
    if (!isShown || !scene) return;
    const timer = setTimeout(() => {
      const { activeElement } = document;
      if (
        scene.contains(activeElement) ||
        activeElement?.closest('[aria-modal]')
      )
        return;
      const headings = scene.querySelectorAll<HTMLElement>('h1');
      moveFocusTo([lastControl.current, ...headings].find(isInView) ?? scene);
    }, AFTER_PAINT_MS);
    const remember = ({ target }: FocusEvent): void => {
      // A text box would bring the keyboard back.
      lastControl.current =
        target instanceof HTMLInputElement ? null : (target as HTMLElement);
    };
    scene.addEventListener('focusin', remember);
    return () => {
      clearTimeout(timer);
      scene.removeEventListener('focusin', remember);
    };
  }, [isShown]);
  return ref;
}
