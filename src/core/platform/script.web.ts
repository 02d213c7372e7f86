import type { TextStyle } from 'react-native';

import {
  directionOf,
  otherLanguage,
  type Direction,
  type Language,
} from '../domain/language';
import type { FontWeight } from '../theme';

/** The other font follows, for a Persian name within an English sentence. */
export function fontFamily(script: Language, weight: FontWeight): string {
  return `${script}-${weight}, ${otherLanguage(script)}-${weight}, sans-serif`;
}

export function startAlignment(layout: Direction): TextStyle['textAlign'] {
  return layout === 'rtl' ? 'right' : 'left';
}

/** `lang` only where it differs: react-native-web parses it on every render. */
export function scriptProps(
  script: Language,
  layout: Language,
): { dir: Direction; lang?: Language } {
  return {
    dir: directionOf(script),
    lang: script === layout ? undefined : script,
  };
}

export function scriptStyle(_script: Language): TextStyle {
  return {};
}

export function directionProps(direction: Direction): { dir: Direction } {
  return { dir: direction };
}
