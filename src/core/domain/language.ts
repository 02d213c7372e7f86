export const LANGUAGES = ['fa', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

interface Named {
  readonly nameFa: string;
  readonly nameEn: string;
}

interface Labelled {
  readonly labelFa: string;
  readonly labelEn: string;
}

export function nameIn(language: Language, item: Named): string {
  return language === 'fa' ? item.nameFa : item.nameEn;
}

export function labelIn(language: Language, item: Labelled): string {
  return language === 'fa' ? item.labelFa : item.labelEn;
}

export function otherLanguage(language: Language): Language {
  return language === 'fa' ? 'en' : 'fa';
}

export type Direction = 'ltr' | 'rtl';

export function directionOf(language: Language): Direction {
  return language === 'fa' ? 'rtl' : 'ltr';
}
