import type { ReactNode } from 'react';

import { AppText } from './app-text';

/** What is wrong with the field above. */
export function FieldError({ text }: { text: string }): ReactNode {
  return (
    <AppText role="alert" size="detail" weight="bold" tone="danger">
      {text}
    </AppText>
  );
}
