import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme';
import { Note } from '@/core/widgets/note';

interface Props {
  readonly text: string;
  readonly action: { label: string; onPress: () => void };
}

/** Says, above the drawn map, why there are no streets. */
export function MapNote(props: Props): ReactNode {
  return (
    <View style={styles.margins}>
      <Note icon="cloud-off" tone="warning" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.gutter, paddingBottom: space.snug },
});
