import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, radius } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';

import { ladderStyles, RAIL_WIDTH } from './ladder-styles';

/** The dashed gap between two trains, or between a station and a place. */
export function WalkGap({ text }: { text: string }): ReactNode {
  return (
    <View style={ladderStyles.row}>
      <View style={[ladderStyles.track, styles.dashes]}>
        <View style={styles.dash} />
        <View style={styles.dash} />
        <View style={styles.dash} />
      </View>
      <View style={ladderStyles.text}>
        <AppText size="detail" tone="muted">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dashes: { minHeight: 40, justifyContent: 'space-evenly' },
  dash: {
    width: RAIL_WIDTH,
    height: 8,
    borderRadius: radius.small / 4,
    backgroundColor: colours.outline,
  },
});
