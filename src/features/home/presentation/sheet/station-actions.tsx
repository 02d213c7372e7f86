import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import {
  isSameEnd,
  stationEnd,
  type End,
  type TripEnds,
} from '@/features/advice/domain/end';
import { openStation } from '@/features/network/presentation/open-station';
import { usePlanner } from '@/features/planner/presentation/use-planner';

interface Props {
  /** The station, or the point that it was found for. */
  readonly end: End;
  /** Removes the sheet in the same commit that shows the next screen. */
  readonly onLeave: () => void;
}

/** "Details" and "Travel times". */
export function StationLinks({
  end,
  onLeave,
  onTimesFrom,
}: Props & { onTimesFrom: (end: End) => void }): ReactNode {
  const t = useStrings('map');
  return (
    <View style={styles.pair}>
      <Button
        kind="small"
        label={t('details')}
        onPress={() => {
          onLeave();
          openStation(end.stationId);
        }}
        style={styles.action}
      />
      <Button
        kind="small"
        label={t('showTimes')}
        onPress={() => onTimesFrom(end)}
        style={styles.action}
      />
    </View>
  );
}

/** "From here" and "To here". `origin` is where the map's travel times count from. */
export function PlanActions({
  end,
  origin,
  onLeave,
}: Props & { origin: End | undefined }): ReactNode {
  const common = useStrings('common');
  const { planTrip } = usePlanner();
  const isRider = end.kind === 'rider';
  // Nobody travels to where they stand.
  const to = isRider ? stationEnd(end.stationId) : end;
  const from = origin && !isSameEnd(origin, to) ? origin : undefined;
  function plan(ends: Partial<TripEnds>): void {
    onLeave();
    planTrip(ends);
  }
  return (
    <View style={styles.pair}>
      <Button
        kind={isRider ? 'main' : 'tinted'}
        label={common('fromHere')}
        onPress={() => plan({ from: end })}
        style={styles.action}
      />
      <Button
        kind={isRider ? 'tinted' : 'main'}
        label={common('toHere')}
        onPress={() => plan({ from, to })}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.snug,
    marginVertical: space.tight,
  },
  action: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: 'auto',
    paddingHorizontal: space.tight,
  },
});
