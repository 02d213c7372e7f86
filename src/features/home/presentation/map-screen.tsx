import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { themedStyles } from '@/core/theme';
import { useMeasuredSize } from '@/features/map/presentation/use-measured-size';

import { MapStage } from './map-stage';

export function MapScreen(): ReactNode {
  const [viewport, measure] = useMeasuredSize();
  const styles = useStyles();
  const window = useWindowDimensions();
  return (
    <View testID="map-screen" style={styles.screen} onLayout={measure}>
      <MapStage viewport={viewport ?? window} isMeasured={viewport !== null} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colours.paper },
}));
