import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '@/core/i18n/use-language';
import { colours, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';

import { scaleBarAt } from '../domain/scale-bar';

export function ScaleBar({ scale }: { scale: number }): ReactNode {
  const { metres, width } = scaleBarAt(scale);
  return (
    <View aria-hidden style={styles.corner}>
      <AppText size="caption">{useFormats().distance(metres)}</AppText>
      <View testID="scale-bar" style={[styles.bar, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    left: space.gutter,
    bottom: space.snug,
    alignItems: 'flex-start',
    padding: space.tight,
    backgroundColor: colours.frost,
    pointerEvents: 'none',
  },
  bar: {
    height: 6,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colours.ink,
  },
});
