import type { ReactNode } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';

import glyphs from '@assets/fonts/icons.json';

import { useLanguage } from '../i18n/use-language';
import { useColours } from '../theme';

/** For another Material icon, write its name and run `npm run fonts`. */
export type IconName = keyof typeof glyphs;

const POINTS_ALONG_THE_TEXT = new Set<IconName>([
  'chevron-left',
  'chevron-right',
  'arrow-forward',
]);

/** For a name from data, which may be newer than this app's font. */
export function knownIcon(name: string): IconName {
  return Object.hasOwn(glyphs, name) ? (name as IconName) : 'info';
}

function glyphOf(name: IconName): string {
  return String.fromCodePoint(glyphs[name]);
}

interface Props {
  /** Several icons draw as one run of text, which is cheaper than a row. */
  readonly name: IconName | readonly IconName[];
  readonly size?: number;
  readonly colour?: string;
  /** Can give it a ground of its own, which saves a view around it. */
  readonly style?: StyleProp<TextStyle>;
}

/** Decoration: whatever holds it says what it means. */
export function Icon({ name, size = 24, colour, style }: Props): ReactNode {
  const colours = useColours();
  const isRtl = useLanguage() === 'fa';
  const isSingle = typeof name === 'string';
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        { fontSize: size, lineHeight: size, color: colour ?? colours.ink },
        isSingle
          ? isRtl && POINTS_ALONG_THE_TEXT.has(name) && styles.mirrored
          : styles.run,
        style,
      ]}
    >
      {isSingle ? glyphOf(name) : name.map(glyphOf).join('')}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'icons', userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
  run: { letterSpacing: 6, flexShrink: 1 },
});
