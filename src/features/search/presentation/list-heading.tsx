import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';

export function ListHeading({ text }: { text: string }): ReactNode {
  return (
    <AppText
      role="heading"
      aria-level={2}
      size="caption"
      weight="bold"
      tone="muted"
      style={styles.heading}
    >
      {text}
    </AppText>
  );
}

/** Stands above the first similar result. `isAlone` when nothing is above it. */
export function SimilarHeading({ isAlone }: { isAlone: boolean }): ReactNode {
  const t = useStrings('search');
  return <ListHeading text={t(isAlone ? 'onlySimilar' : 'similar')} />;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.gutter, paddingVertical: space.snug },
});
