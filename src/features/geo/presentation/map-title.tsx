import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { BackButton } from '@/core/widgets/back-button';
import { useFloating } from '@/features/map/presentation/floating';

/** Smaller than a title slab, to leave the screen to the map. */
export function MapTitle({ title }: { title: string }): ReactNode {
  const floating = useFloating();
  return (
    <View style={[floating.card, styles.title]}>
      <BackButton />
      <AppText
        role="heading"
        size="row"
        weight="bold"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.hair,
    paddingEnd: space.gutter,
  },
  text: { flexShrink: 1 },
});
