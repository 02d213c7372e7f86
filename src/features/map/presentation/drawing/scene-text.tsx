import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { readableOn } from '@/core/domain/contrast';
import { useFormats } from '@/core/i18n/use-language';
import { radius } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';

import type { Label } from '../../domain/place-labels';
import type { Badge } from '../../domain/scene';
import type { Lettering } from '../../domain/text-blocks';

// Text, not SVG text, which Android draws letter by letter in Persian.

/** Spare width on the side away from the dot, so that a name never wraps. */
const SLACK = 32;
const SLACK_BEFORE = { left: 0, center: SLACK / 2, right: SLACK };

interface NameProps {
  readonly label: Label;
  readonly lettering: Lettering;
}

export const StationName = memo(function StationName({
  label: { text, box, anchor, isBold },
  lettering,
}: NameProps): ReactNode {
  return (
    <AppText
      testID="map-label"
      weight={isBold ? 'bold' : 'regular'}
      // The scene has applied the rider's text size, and made room for it.
      allowFontScaling={false}
      style={[
        styles.text,
        {
          ...lettering,
          left: box.left - SLACK_BEFORE[anchor],
          top: box.top,
          width: box.right - box.left + SLACK,
          textAlign: anchor,
        },
      ]}
    >
      {text}
    </AppText>
  );
});

export const NumberBadge = memo(function NumberBadge({
  badge,
}: {
  badge: Badge;
}): ReactNode {
  const { x, y, value, colour, kind } = badge;
  const { fill, tone } = readableOn(colour);
  const width = badge.radius * 2;
  const height = kind === 'line' ? width : width - 4;
  return (
    <AppText
      testID={`map-${kind}`}
      weight="bold"
      tone={tone}
      isCentred
      allowFontScaling={false}
      style={[
        styles.text,
        styles[kind],
        value > 99 && styles.threeDigits,
        {
          left: x - width / 2,
          top: y - height / 2,
          width,
          height,
          lineHeight: height,
          backgroundColor: fill,
        },
      ]}
    >
      {useFormats().digits(value)}
    </AppText>
  );
});

const styles = StyleSheet.create({
  text: { position: 'absolute', userSelect: 'none', includeFontPadding: false },
  line: { fontSize: 12, overflow: 'hidden', borderRadius: radius.round },
  minutes: { fontSize: 11, overflow: 'hidden', borderRadius: 5 },
  threeDigits: { fontSize: 10, letterSpacing: -0.4 },
});
