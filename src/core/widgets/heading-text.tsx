import { useEffect, useRef, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { moveFocusTo } from '../access/focus';
import { useIsShown } from '../navigation/use-is-shown';

/** Lets a screen slide in: a screen reader ignores what is not yet in view. */
const SETTLE_MS = 400;

/** The heading of a screen or a layer, which takes the screen reader as it shows. */
export function HeadingText(text: TextProps): ReactNode {
  const heading = useRef<Text>(null);
  const isShown = useIsShown();
  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(
      () => heading.current && moveFocusTo(heading.current),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [isShown]);
  return <Text {...text} ref={heading} />;
}
