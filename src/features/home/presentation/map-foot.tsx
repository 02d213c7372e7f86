import { type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/core/theme';
import { DirectionView } from '@/core/widgets/direction-view';
import type { Reach } from '@/features/map/domain/reach';
import { useFloating } from '@/features/map/presentation/floating';
import type { MapHandle } from '@/features/map/presentation/network-map';
import { useIsDocked } from '@/features/map/presentation/use-is-docked';
import { ZoomButtons } from '@/features/map/presentation/zoom-buttons';
import { DataDate } from '@/features/network/presentation/data-date';

import { CreditsButton } from './credits-button';
import { RiderCard } from './rider-card';
import { TimeKey } from './time-key';

interface Props {
  readonly map: RefObject<MapHandle | null>;
  readonly isUnderSheet: boolean;
  readonly reach: Reach | undefined;
  readonly onHideTimes: () => void;
  readonly onCardHeight: (height: number) => void;
}

/** The cards at the bottom. What the sheet covers keeps its room, unseen. */
export function MapFoot(props: Props): ReactNode {
  const { map, isUnderSheet, reach, onHideTimes, onCardHeight } = props;
  const floating = useFloating();
  const isDocked = useIsDocked();
  const isCardShown = !isUnderSheet && (isDocked || !reach);
  return (
    <View style={[floating.frame, styles.foot, isDocked && styles.beside]}>
      {/* On a phone these use the map's empty corners, so they are not mirrored. */}
      <DirectionView
        direction={isDocked ? undefined : 'ltr'}
        style={[
          floating.frame,
          styles.controls,
          isDocked ? styles.filling : isUnderSheet && styles.hidden,
        ]}
      >
        <DirectionView style={reach ? styles.key : styles.shrinking}>
          {reach ? (
            <TimeKey reach={reach} onClose={onHideTimes} />
          ) : (
            <View style={[floating.card, styles.banner]}>
              <View style={styles.shrinking}>
                <DataDate />
              </View>
              <CreditsButton />
            </View>
          )}
        </DirectionView>
        <ZoomButtons map={map} />
      </DirectionView>
      <View style={[floating.frame, isDocked && styles.dock]}>
        <View
          style={!isCardShown && styles.hidden}
          onLayout={({ nativeEvent: { layout } }) => {
            // Hidden, it has no width either.
            if (isCardShown && layout.width > 0) onCardHeight(layout.height);
          }}
        >
          <RiderCard />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { flex: 1, justifyContent: 'flex-end', paddingBottom: space.snug },
  beside: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    gap: space.gutter,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.snug,
  },
  dock: { width: size.floatingPanel },
  filling: { flex: 1 },
  shrinking: { flexShrink: 1 },
  hidden: { display: 'none' },
  key: { flex: 1, maxWidth: 360 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.inner,
  },
});
