import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './app-text';

/** What is wrong with the field above. */
export function FieldError({ text }: { text: string }): ReactNode {
  // Only browsers speak an alert by themselves.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <AppText role="alert" size="detail" weight="bold" tone="danger">
      {text}
    </AppText>
  );
}
