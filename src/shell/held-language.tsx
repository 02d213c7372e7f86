import { useState, type ReactNode } from 'react';

import { LanguageContext, useLanguage } from '@/core/i18n/use-language';

interface Props {
  readonly isShown: boolean;
  readonly children: ReactNode;
}

/** A hidden screen keeps its language until it shows, so a switch redraws one. */
export function HeldLanguage({ isShown, children }: Props): ReactNode {
  const language = useLanguage();
  const [held, setHeld] = useState(language);
  if (isShown && held !== language) setHeld(language);
  return <LanguageContext value={held}>{children}</LanguageContext>;
}
