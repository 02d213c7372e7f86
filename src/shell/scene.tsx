import { useId, useState, type ReactNode } from 'react';

import { LanguageContext, useLanguage } from '@/core/i18n/use-language';
import { ShownContext, useIsShown } from '@/core/navigation/use-is-shown';
import { SchemeContext, useScheme } from '@/core/theme';
import { ScreenIdContext } from '@/core/widgets/tap';

interface Props {
  /** Whether it is on top in its own navigator. */
  readonly isOnTop: boolean;
  readonly children: ReactNode;
}

function useHeld<Value>(value: Value, follows: boolean): Value {
  const [held, setHeld] = useState(value);
  if (follows && held !== value) setHeld(value);
  return held;
}

/** Surrounds each screen. A hidden one keeps its language and colours, so a switch redraws one. */
export function Scene({ isOnTop, children }: Props): ReactNode {
  const isShown = useIsShown() && isOnTop;
  const language = useHeld(useLanguage(), isShown);
  const scheme = useHeld(useScheme(), isShown);
  return (
    <ScreenIdContext value={useId()}>
      <ShownContext value={isShown}>
        <LanguageContext value={language}>
          <SchemeContext value={scheme}>{children}</SchemeContext>
        </LanguageContext>
      </ShownContext>
    </ScreenIdContext>
  );
}
