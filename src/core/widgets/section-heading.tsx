import type { ReactNode } from 'react';

import { AppText } from './app-text';

/** Stands above one of a screen's lists. */
export function SectionHeading({ text }: { text: string }): ReactNode {
  return (
    <AppText
      role="heading"
      aria-level={2}
      size="detail"
      weight="bold"
      tone="muted"
    >
      {text}
    </AppText>
  );
}
