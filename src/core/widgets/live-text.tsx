import { Children, isValidElement, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useAlert, useLiveRegion } from '../access/announce';

function wordsOf(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) =>
      isValidElement<TextProps>(child)
        ? wordsOf(child.props.children)
        : String(child),
    )
    .join('');
}

/** Text that a screen reader follows. React Native's Text ignores `aria-live`. */
export function LiveText(text: TextProps): ReactNode {
  const words = text['aria-label'] ?? wordsOf(text.children);
  const isAlert = text.role === 'alert';
  useAlert(isAlert ? words : '');
  useLiveRegion(isAlert ? '' : words);
  const isAndroidRegion = process.env.EXPO_OS === 'android' && !isAlert;
  return (
    <Text
      {...text}
      accessibilityLiveRegion={isAndroidRegion ? 'polite' : undefined}
    />
  );
}
