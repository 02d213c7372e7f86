import { useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguage } from '@/core/i18n/use-language';
import { radius, size, space, themedStyles } from '@/core/theme';
import { DirectionView } from '@/core/widgets/direction-view';
import type { Box, Size } from '@/features/map/domain/geometry';
import { useFloating } from '@/features/map/presentation/floating';
import { useMeasuredSize } from '@/features/map/presentation/use-measured-size';

/** A phone on its side. */
const LEAST_WIDTH_BESIDE = 560;

interface Props {
  readonly head: ReactNode;
  readonly card: ReactNode;
  /** Fills the screen. `area` is the part that the head and the card leave. */
  readonly map: (viewport: Size, area: Box) => ReactNode;
}

/** A map with a head and a card floating on it: above and below, or on a wide screen at its side. */
export function MapFrame({ head, card, map }: Props): ReactNode {
  const styles = useStyles();
  const floating = useFloating();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isBeside = width > height && width >= LEAST_WIDTH_BESIDE;
  const [viewport, measure] = useMeasuredSize();
  const [area, setArea] = useState<Box>();

  const clear = (
    <View
      // A browser reports a new size, but not a new place.
      key={`${isBeside} ${language}`}
      testID="map-area"
      collapsable={false}
      style={styles.clear}
      onLayout={({ nativeEvent: { layout } }) => {
        const { x: left, y: top } = layout;
        // A hidden screen measures nothing.
        if (layout.height === 0) return;
        setArea({
          left,
          top,
          right: left + layout.width,
          bottom: top + layout.height,
        });
      }}
    />
  );
  const top = <View style={[styles.margins, styles.head]}>{head}</View>;
  const foot = (
    <ScrollView
      bounces={false}
      style={[floating.card, styles.margins, styles.card]}
      contentContainerStyle={styles.contents}
    >
      {card}
    </ScrollView>
  );
  const side = Math.max(insets.left, insets.right);
  return (
    <View testID="map-frame" style={styles.land} onLayout={measure}>
      <DirectionView direction="ltr" style={StyleSheet.absoluteFill}>
        {viewport && area && map(viewport, area)}
      </DirectionView>
      <View
        style={[
          styles.over,
          isBeside && styles.beside,
          {
            paddingTop: insets.top + space.gutter,
            paddingBottom: insets.bottom + space.snug,
            paddingHorizontal: side,
          },
        ]}
      >
        {isBeside ? (
          <View style={styles.panel}>
            {top}
            {foot}
          </View>
        ) : (
          top
        )}
        {clear}
        {!isBeside && foot}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  land: { flex: 1, overflow: 'hidden', backgroundColor: colours.land },
  over: { flex: 1, pointerEvents: 'box-none' },
  beside: { flexDirection: 'row' },
  panel: {
    width: '45%',
    maxWidth: size.floatingPanel,
    gap: space.snug,
    pointerEvents: 'box-none',
  },
  // Room for the zoom buttons and the credit, however large the text.
  clear: { flex: 1, minHeight: 180, pointerEvents: 'none' },
  margins: { marginHorizontal: space.gutter },
  head: { gap: space.snug, pointerEvents: 'box-none' },
  card: {
    flexGrow: 0,
    borderRadius: radius.card,
    backgroundColor: colours.paper,
  },
  contents: { gap: space.snug, padding: space.inner },
}));
