import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';

interface Props {
  readonly title?: string;
  readonly detail: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

/** A screen reader says the new title when the rider picks something else. */
export function CardText({
  title,
  detail,
  leading,
  trailing,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        {title !== undefined && (
          <AppText aria-live="polite" size="row" weight="bold">
            {title}
          </AppText>
        )}
        <AppText size="detail" tone="muted" maxFontSizeMultiplier={1.5}>
          {detail}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  text: { flex: 1, gap: space.hair },
});
