import { memo, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/core/theme';
import { centreOf, type Box } from '@/features/map/domain/geometry';
import type { Reach } from '@/features/map/domain/reach';
import { floating } from '@/features/map/presentation/floating';
import type { MapHandle } from '@/features/map/presentation/network-map';

import { MapControls } from './map-controls';
import { TimeKey } from './time-key';

interface Props {
  readonly map: RefObject<MapHandle | null>;
  readonly clear: Box;
  readonly isDocked: boolean;
  /** Null while the sheet is closed. */
  readonly sheetHeight: number | null;
  readonly reach: Reach | undefined;
  readonly onTimesFrom: (stationId: null) => void;
}

/** The cards at the bottom. On a phone, only the key stays above the sheet. */
export const MapFoot = memo(function MapFoot(props: Props): ReactNode {
  const { map, clear, isDocked, sheetHeight, reach, onTimesFrom } = props;
  const isOpen = sheetHeight !== null;
  const timeKey = reach && (
    <TimeKey reach={reach} onClose={() => onTimesFrom(null)} />
  );
  if (isOpen && !isDocked) {
    return (
      <View
        style={[floating.frame, styles.foot, { marginBottom: sheetHeight }]}
      >
        {timeKey}
      </View>
    );
  }
  return (
    <View style={[floating.frame, styles.foot, isOpen && styles.beside]}>
      <MapControls
        isDocked={isDocked}
        onZoom={(by) => map.current?.zoomBy(by, centreOf(clear))}
        onFit={() => map.current?.showWhole(clear)}
        timeKey={timeKey}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  foot: { flex: 1, justifyContent: 'flex-end', paddingBottom: space.snug },
  beside: { marginStart: size.floatingPanel + space.gutter },
});
