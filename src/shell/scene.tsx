import { useId, type ReactNode } from 'react';

import { LanguageContext, useLanguage } from '@/core/i18n/use-language';
import {
  ShownContext,
  useIsShown,
  useWhileShown,
} from '@/core/navigation/use-is-shown';
import { SchemeContext, useScheme } from '@/core/theme';
import { ScreenIdContext } from '@/core/widgets/tap';

/** A hidden screen keeps its language and colours, so a switch redraws only one. */
function HeldLook({ children }: { children: ReactNode }): ReactNode {
  const language = useWhileShown(useLanguage());
  const scheme = useWhileShown(useScheme());
  return (
    <LanguageContext value={language}>
      <SchemeContext value={scheme}>{children}</SchemeContext>
    </LanguageContext>
  );
}

interface Props {
  /** Whether it is on top in its own navigator. */
  readonly isOnTop: boolean;
  readonly children: ReactNode;
}

/** Surrounds each screen, and tells its parts whether they show. */
export function Scene({ isOnTop, children }: Props): ReactNode {
  const isShown = useIsShown() && isOnTop;
  return (
    <ScreenIdContext value={useId()}>
      <ShownContext value={isShown}>
        <HeldLook>{children}</HeldLook>
      </ShownContext>
    </ScreenIdContext>
  );
}
