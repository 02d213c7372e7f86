import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colours } from '@/core/theme';
import type { Size } from '@/features/map/domain/geometry';

import { MapStage } from './map-stage';

export function MapScreen(): ReactNode {
  const [viewport, setViewport] = useState<Size | null>(null);
  const window = useWindowDimensions();
  return (
    <View
      testID="map-screen"
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab measures nothing.
        if (layout.height === 0) return;
        const { width, height } = layout;
        if (width === viewport?.width && height === viewport.height) return;
        setViewport({ width, height });
      }}
    >
      <MapStage viewport={viewport ?? window} isMeasured={viewport !== null} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colours.paper },
});
