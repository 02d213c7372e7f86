import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colours, radius, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';

/** Says that the rider is at a stop, or will be next. */
export function Mark({ text }: { text: string }): ReactNode {
  return (
    <AppText size="caption" weight="bold" style={styles.mark}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: space.snug,
    borderRadius: radius.small,
    backgroundColor: colours.brand,
  },
});
