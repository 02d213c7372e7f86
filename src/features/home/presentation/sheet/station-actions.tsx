import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import { stationEnd, type End } from '@/features/advice/domain/end';
import { openStation } from '@/features/network/presentation/open-station';
import { usePlanner } from '@/features/planner/presentation/use-planner';

interface Props {
  /** The station, or the point that it was found for. */
  readonly end: End;
  /** Where the travel times on the map count from. */
  readonly origin: End | null;
  readonly onTimesFrom: (end: End) => void;
  /** Removes the sheet in the same commit that shows the next screen. */
  readonly onLeave: () => void;
}

export function StationActions(props: Props): ReactNode {
  const { end, origin, onTimesFrom, onLeave } = props;
  const t = useStrings('map');
  const common = useStrings('common');
  const { planTrip } = usePlanner();
  const isRider = end.kind === 'rider';
  // Nobody travels to where they stand.
  const to = isRider ? stationEnd(end.stationId) : end;
  const from = origin && origin.stationId !== to.stationId ? origin : undefined;
  const leave = (go: () => void) => (): void => {
    onLeave();
    go();
  };
  return (
    <View style={styles.actions}>
      <Button
        kind="small"
        label={t('details')}
        onPress={leave(() => openStation(end.stationId))}
        style={styles.action}
      />
      <Button
        kind="small"
        label={t('showTimes')}
        onPress={() => onTimesFrom(end)}
        style={styles.action}
      />
      <Button
        kind={isRider ? 'main' : 'tinted'}
        label={common('fromHere')}
        onPress={leave(() => planTrip({ from: end }))}
        style={styles.action}
      />
      <Button
        kind={isRider ? 'tinted' : 'main'}
        label={common('toHere')}
        onPress={leave(() => planTrip({ from, to }))}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.snug,
    paddingBottom: space.snug,
  },
  action: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.tight },
});
