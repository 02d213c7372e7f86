import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsShown } from '../navigation/use-is-shown';

/** Says a text once, after what is being said. A hidden screen stays silent. */
function useAnnouncement(text: string, alreadyKnown: string): void {
  const isShown = useIsShown();
  const known = useRef(alreadyKnown);
  useEffect(() => {
    if (!isShown || text === known.current) return;
    known.current = text;
    if (text === '') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  }, [isShown, text]);
}

/** Says a text as it appears, and as it changes. Phones give the alert role no voice. */
export function useAlert(text: string): void {
  useAnnouncement(text, '');
}

/** Says each change of a text on iOS, which has no live regions. */
export function useLiveRegion(text: string): void {
  const spoken = process.env.EXPO_OS === 'ios' ? text : '';
  useAnnouncement(spoken, spoken);
}
