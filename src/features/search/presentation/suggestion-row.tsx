import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme';
import { Tap } from '@/core/widgets/tap';

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  readonly trailing: ReactNode;
  readonly children: ReactNode;
}

/** A row inside a search card. */
export function SuggestionRow({
  label,
  onPress,
  trailing,
  children,
}: Props): ReactNode {
  return (
    <Tap label={label} onPress={onPress} style={styles.row}>
      <View style={styles.text}>{children}</View>
      {trailing}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight,
  },
  text: { flex: 1 },
});
