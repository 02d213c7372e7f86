import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { readableOn } from '@/core/domain/contrast';
import { nameIn, type Language } from '@/core/domain/language';
import { formatsIn } from '@/core/i18n/formats';
import { useFormats } from '@/core/i18n/use-language';
import { radius, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';

import type { Bundle, Line, Station } from '../domain/bundle';
import { lineOf, oneLinePerNumber } from '../domain/lookup';
import { useBundle } from './use-bundle';

interface Props {
  readonly line: Line;
  readonly size?: 'dot' | 'disc';
}

/** A line's number on its colour. Whatever holds it names the line aloud. */
export function LineBadge({ line, size = 'dot' }: Props): ReactNode {
  const formats = useFormats();
  const { fill, tone } = readableOn(line.colour);
  return (
    <AppText
      aria-hidden
      allowFontScaling={false}
      size={size === 'dot' ? 'caption' : 'heading'}
      weight="bold"
      tone={tone}
      isCentred
      style={[styles.badge, styles[size], { backgroundColor: fill }]}
    >
      {formats.digits(line.number)}
    </AppText>
  );
}

export function LineDots({ station }: { station: Station }): ReactNode {
  const bundle = useBundle();
  const lines = station.lineIds.map((id) => lineOf(bundle, id));
  return (
    <View style={styles.dots}>
      {oneLinePerNumber(lines).map((line) => (
        <LineBadge key={line.id} line={line} />
      ))}
    </View>
  );
}

/** The words for a station's dots. */
export function lineNamesAt(
  bundle: Bundle,
  station: Station,
  language: Language,
): string {
  return formatsIn[language].list(
    station.lineIds.map((id) => nameIn(language, lineOf(bundle, id))),
  );
}

const styles = StyleSheet.create({
  badge: { overflow: 'hidden', borderRadius: radius.round },
  dot: { width: 24, height: 24, lineHeight: 24 },
  disc: { width: 44, height: 44, lineHeight: 44 },
  dots: { flexDirection: 'row', gap: space.tight },
});
