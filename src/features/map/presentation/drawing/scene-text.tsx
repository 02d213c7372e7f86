import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { readableOn } from '@/core/domain/contrast';
import { useFormats } from '@/core/i18n/use-language';
import { radius } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';

import type { Caption } from '../../domain/place-labels';
import { BADGE_RADIUS, type Badge } from '../../domain/scene';
import type { Lettering } from '../../domain/text-blocks';
import { isPersian } from '../../domain/text-width';

// Text, not SVG text, which Android draws letter by letter in Persian.

/** Spare width on the side away from the dot, so that a name never wraps. */
const SLACK = 32;
const SLACK_BEFORE = { left: 0, center: SLACK / 2, right: SLACK };

interface NameProps {
  readonly label: Caption;
  readonly isStation: boolean;
  readonly lettering: Lettering;
}

export function MapName({
  isStation,
  label: { text, box, anchor, isBold, turn },
  lettering,
}: NameProps): ReactNode {
  const kind = turn === undefined ? 'map-caption' : 'map-street';
  return (
    <AppText
      testID={isStation ? 'map-label' : kind}
      // A street may have no name in the rider's language.
      script={isPersian(text) ? 'fa' : undefined}
      tone={isStation || isBold ? 'ink' : 'muted'}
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
        turn !== undefined && { transform: [{ rotate: `${turn}deg` }] },
      ]}
    >
      {text}
    </AppText>
  );
}

export function LineNumber({
  badge: { x, y, value, colour },
}: {
  badge: Badge;
}): ReactNode {
  const { fill, tone } = readableOn(colour);
  return (
    <AppText
      testID="map-line"
      weight="bold"
      tone={tone}
      isCentred
      allowFontScaling={false}
      style={[
        styles.text,
        styles.line,
        {
          left: x - BADGE_RADIUS,
          top: y - BADGE_RADIUS,
          backgroundColor: fill,
        },
      ]}
    >
      {useFormats().digits(value)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', userSelect: 'none', includeFontPadding: false },
  line: {
    width: 2 * BADGE_RADIUS,
    height: 2 * BADGE_RADIUS,
    lineHeight: 2 * BADGE_RADIUS,
    fontSize: 12,
    overflow: 'hidden',
    borderRadius: radius.round,
  },
});
