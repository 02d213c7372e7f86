import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { directionOf, type Language } from '../domain/language';
import { useLanguage } from '../i18n/use-language';
import {
  fontFamily,
  scriptProps,
  scriptStyle,
  startAlignment,
} from '../platform/script';
import { colours, typeScale, type FontWeight } from '../theme';

export type TextTone = 'ink' | 'paper' | 'muted' | 'success' | 'danger';

interface Look {
  readonly size?: keyof typeof typeScale;
  readonly weight?: FontWeight;
  readonly tone?: TextTone;
  readonly isCentred?: boolean;
  /** The text's own language, where it is not the interface's. */
  readonly script?: Language;
}

// Registered styles are far cheaper to apply than inline ones, on the web most.
const registered = new Map<string, TextStyle>();

function styleFor(layout: Language, look: Required<Look>): TextStyle {
  const { size, weight, tone, isCentred, script } = look;
  const key = [layout, size, weight, tone, isCentred, script].join();
  let style = registered.get(key);
  if (!style) {
    style = StyleSheet.create({
      text: {
        ...scriptStyle(script),
        fontFamily: fontFamily(script, weight),
        fontSize: typeScale[size].fontSize,
        lineHeight: typeScale[size][script],
        color: colours[tone],
        textAlign: isCentred ? 'center' : startAlignment(directionOf(layout)),
      },
    }).text;
    registered.set(key, style);
  }
  return style;
}

export function AppText({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  isCentred = false,
  script: ownScript,
  style,
  ...text
}: Look & TextProps): ReactNode {
  const language = useLanguage();
  const script = ownScript ?? language;
  return (
    <Text
      {...scriptProps(script, language)}
      {...text}
      style={[
        styleFor(language, { size, weight, tone, isCentred, script }),
        style,
      ]}
    />
  );
}
