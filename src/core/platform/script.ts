import type { TextProps, TextStyle, ViewProps } from 'react-native';

import { directionOf, type Direction, type Language } from '../domain/language';
import type { FontWeight } from '../theme';

export function fontFamily(script: Language, weight: FontWeight): string {
  return `${script}-${weight}`;
}

/** Aligns Text to where the layout starts. Phones swap "left" under RTL. */
export function startAlignment(_layout: Direction): TextStyle['textAlign'] {
  return 'left';
}

export function scriptProps(script: Language, _layout: Language): TextProps {
  return { accessibilityLanguage: script };
}

export function scriptStyle(script: Language): TextStyle {
  return { writingDirection: directionOf(script) };
}

export function directionProps(direction: Direction): ViewProps {
  return { style: { direction } };
}
