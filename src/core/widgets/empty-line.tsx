import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { AppText } from './app-text';
import { Button } from './button';

interface Props {
  readonly text: string;
  readonly action?: { label: string; onPress: () => void };
}

/** Says why there is nothing to show, and offers the way on. */
export function EmptyLine({ text, action }: Props): ReactNode {
  return (
    <View style={styles.block}>
      <AppText tone="muted" isCentred>
        {text}
      </AppText>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    gap: space.gutter,
    paddingVertical: space.section,
    paddingHorizontal: space.gutter,
  },
});
