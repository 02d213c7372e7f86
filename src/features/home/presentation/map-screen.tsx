import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colours } from '@/core/theme';
import { useMeasuredSize } from '@/features/map/presentation/use-measured-size';

import { MapStage } from './map-stage';

export function MapScreen(): ReactNode {
  const [viewport, measure] = useMeasuredSize();
  const window = useWindowDimensions();
  return (
    <View testID="map-screen" style={styles.screen} onLayout={measure}>
      <MapStage viewport={viewport ?? window} isMeasured={viewport !== null} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colours.paper },
});
