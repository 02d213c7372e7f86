import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { directionOf, type Language } from '../domain/language';
import { withUnbrokenNumbers } from '../domain/unbroken-numbers';
import { useLanguage } from '../i18n/use-language';
import {
  fontFamily,
  scriptProps,
  scriptStyle,
  startAlignment,
} from '../platform/script';
import {
  palettes,
  typeScale,
  useScheme,
  type FontWeight,
  type Scheme,
} from '../theme';
import { HeadingText } from './heading-text';
import { LiveText } from './live-text';

/** Black and white stay so at night, for text on a line's colour or the brand's. */
export type TextTone =
  'ink' | 'paper' | 'muted' | 'success' | 'danger' | 'black' | 'white';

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

function styleFor(
  layout: Language,
  scheme: Scheme,
  look: Required<Look>,
): TextStyle {
  const { size, weight, tone, isCentred, script } = look;
  const key = [layout, scheme, size, weight, tone, isCentred, script].join();
  let style = registered.get(key);
  if (!style) {
    style = StyleSheet.create({
      text: {
        ...scriptStyle(script),
        fontFamily: fontFamily(script, weight),
        fontSize: typeScale[size].fontSize,
        lineHeight: typeScale[size][script],
        color: palettes[scheme][tone],
        textAlign: isCentred ? 'center' : startAlignment(directionOf(layout)),
      },
    }).text;
    registered.set(key, style);
  }
  return style;
}

const unbroken = (child: ReactNode): ReactNode =>
  typeof child === 'string' ? withUnbrokenNumbers(child) : child;

/**
 * With `aria-live="polite"` a screen reader says each change of the text, and
 * with `role="alert"` its appearance too. A heading with no level is the title
 * of its screen, and takes the focus.
 */
export function AppText({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  isCentred = false,
  script: ownScript,
  style,
  children,
  ...text
}: Look & TextProps): ReactNode {
  const language = useLanguage();
  const script = ownScript ?? language;
  const scheme = useScheme();
  const isLive = text['aria-live'] || text.role === 'alert';
  const isTitle = text.role === 'heading' && !('aria-level' in text);
  const Shown = isLive ? LiveText : isTitle ? HeadingText : Text;
  return (
    <Shown
      {...scriptProps(script, language)}
      {...text}
      style={[
        styleFor(language, scheme, { size, weight, tone, isCentred, script }),
        style,
      ]}
    >
      {Array.isArray(children)
        ? Children.map(children, unbroken)
        : unbroken(children)}
    </Shown>
  );
}
