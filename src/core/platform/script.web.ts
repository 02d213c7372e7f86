import type { TextStyle } from 'react-native';

import {
  otherLanguage,
  type Direction,
  type Language,
} from '../domain/language';
import type { FontWeight } from './fonts';

/** The other font follows, for a Persian name within an English sentence. */
export function fontFamily(script: Language, weight: FontWeight): string {
  return `${script}-${weight}, ${otherLanguage(script)}-${weight}, sans-serif`;
}

export function startAlignment(layout: Direction): TextStyle['textAlign'] {
  return layout === 'rtl' ? 'right' : 'left';
}

/** react-native-web derives `dir` from `lang`. */
export function scriptProps(script: Language): { lang: Language } {
  return { lang: script };
}

export function scriptStyle(_script: Language): TextStyle {
  return {};
}

export function directionProps(direction: Direction): { dir: Direction } {
  return { dir: direction };
}
