import { useEffect } from 'react';

import type { Language } from '../domain/language';
import { stringsIn } from '../i18n/strings';

export function useDocumentLanguage(language: Language): void {
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = stringsIn(language, 'common')('appName');
  }, [language]);
}
