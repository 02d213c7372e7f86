import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { DirectionView } from '@/core/widgets/direction-view';
import { RoundButton } from '@/core/widgets/round-button';
import { floating } from '@/features/map/presentation/floating';
import { DataDate } from '@/features/network/presentation/data-date';

import { CreditsButton } from './credits-button';

interface Props {
  readonly isDocked: boolean;
  readonly onZoom: (factor: number) => void;
  readonly onFit: () => void;
  /** Takes the place of the data's date. */
  readonly timeKey: ReactNode;
}

const ZOOM_STEP = 1.8;

/** On a phone these use the map's empty corners, so Persian does not mirror them. */
export function MapControls({
  isDocked,
  onZoom,
  onFit,
  timeKey,
}: Props): ReactNode {
  const t = useStrings('map');
  return (
    <DirectionView
      direction={isDocked ? undefined : 'ltr'}
      style={[floating.frame, styles.row]}
    >
      <DirectionView
        style={[floating.frame, timeKey ? styles.key : styles.date]}
      >
        {timeKey || (
          <View style={[floating.card, styles.banner]}>
            <View style={styles.date}>
              <DataDate />
            </View>
            <CreditsButton />
          </View>
        )}
      </DirectionView>
      <View style={floating.card}>
        <RoundButton
          icon="add"
          fill="none"
          label={t('zoomIn')}
          onPress={() => onZoom(ZOOM_STEP)}
        />
        <RoundButton
          icon="remove"
          fill="none"
          label={t('zoomOut')}
          onPress={() => onZoom(1 / ZOOM_STEP)}
        />
        <RoundButton
          icon="crop-free"
          fill="none"
          label={t('fit')}
          onPress={onFit}
        />
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.snug,
  },
  key: { flex: 1, maxWidth: 360 },
  date: { flexShrink: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.inner,
  },
});
