import { useId, useState, type ReactNode } from 'react';

import { LanguageContext, useLanguage } from '@/core/i18n/use-language';
import { ShownContext, useIsShown } from '@/core/navigation/use-is-shown';
import { ScreenIdContext } from '@/core/widgets/tap';

interface Props {
  /** Whether it is on top in its own navigator. */
  readonly isOnTop: boolean;
  readonly children: ReactNode;
}

/** Surrounds each screen. A hidden one keeps its language, so a switch redraws one. */
export function Scene({ isOnTop, children }: Props): ReactNode {
  const isShown = useIsShown() && isOnTop;
  const language = useLanguage();
  const [held, setHeld] = useState(language);
  if (isShown && held !== language) setHeld(language);
  return (
    <ScreenIdContext value={useId()}>
      <ShownContext value={isShown}>
        <LanguageContext value={held}>{children}</LanguageContext>
      </ShownContext>
    </ScreenIdContext>
  );
}
