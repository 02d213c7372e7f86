import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, space } from '../theme';
import { SidewaysScroll } from './sideways-scroll';

interface Props {
  readonly label: string;
  readonly role?: 'group' | 'radiogroup';
  readonly children: ReactNode;
}

/** Chips that scroll sideways on a phone, and wrap where there is room. */
export function ChipStrip({
  label,
  role = 'group',
  children,
}: Props): ReactNode {
  const wraps = useWindowDimensions().width >= size.content;
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.chips, wraps && styles.wrapping]}
    >
      {children}
    </View>
  );
  if (wraps) return chips;
  return (
    <SidewaysScroll
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.contents}
    >
      {chips}
    </SidewaysScroll>
  );
}

const styles = StyleSheet.create({
  // Runs under the gutters, so that a chip cut by the edge shows there is more.
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  contents: { flexGrow: 1, paddingHorizontal: space.gutter },
  chips: { flexGrow: 1, flexDirection: 'row', gap: space.snug },
  wrapping: { flexWrap: 'wrap' },
});
