import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats } from '@/core/i18n/use-language';
import { radius, space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';

import { scaleBarAt } from '../domain/scale-bar';

export function ScaleBar({ scale }: { scale: number }): ReactNode {
  const styles = useStyles();
  const { metres, width } = scaleBarAt(scale);
  return (
    <View aria-hidden style={styles.plate}>
      <AppText size="caption" maxFontSizeMultiplier={1.5}>
        {useFormats().distance(metres)}
      </AppText>
      <View testID="scale-bar" style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  plate: {
    alignItems: 'flex-start',
    padding: space.tight,
    paddingTop: 0,
    borderRadius: radius.small / 2,
    backgroundColor: colours.frost,
    pointerEvents: 'none',
  },
  bar: {
    height: 6,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colours.ink,
  },
}));
