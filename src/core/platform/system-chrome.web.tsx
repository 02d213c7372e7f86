import { useEffect } from 'react';

import { useColours, useScheme } from '../theme';

/** Turns what the browser draws around the app: its bar, scroll bars and page. */
export function SystemChrome(_props: { isChosen: boolean }): null {
  const scheme = useScheme();
  const { paper } = useColours();
  useEffect(() => {
    document.documentElement.dataset.scheme = scheme;
    document
      .querySelector('[name=theme-color]')
      ?.setAttribute('content', paper);
  }, [scheme, paper]);
  return null;
}
