import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import { ButtonRow } from '@/core/widgets/button-row';
import { AvoidButton } from '@/features/closures/presentation/avoid-button';
import { openStation } from '@/features/network/presentation/open-station';
import { stationEnd } from '@/features/advice/domain/end';
import { usePlanner } from '@/features/planner/presentation/use-planner';

interface Props {
  readonly stationId: string;
  readonly onTimesFrom: (stationId: string) => void;
  /** Removes the sheet in the same commit that shows the next screen. */
  readonly onLeave: () => void;
}

export const StationActions = memo(function StationActions({
  stationId,
  onTimesFrom,
  onLeave,
}: Props): ReactNode {
  const t = useStrings('map');
  const common = useStrings('common');
  const { planFrom, planTo } = usePlanner();
  const leave = (go: (stationId: string) => void) => (): void => {
    onLeave();
    go(stationId);
  };
  return (
    <>
      <ButtonRow>
        <Button
          label={common('fromHere')}
          onPress={leave((id) => planFrom(stationEnd(id)))}
          style={styles.action}
        />
        <Button
          kind="main"
          label={common('toHere')}
          onPress={leave((id) => planTo(stationEnd(id)))}
          style={styles.action}
        />
        <Button
          label={t('details')}
          onPress={leave(openStation)}
          style={styles.action}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          kind="small"
          label={t('showTimes')}
          onPress={() => onTimesFrom(stationId)}
          style={styles.action}
        />
        <AvoidButton stationId={stationId} style={styles.action} />
      </ButtonRow>
    </>
  );
});

const styles = StyleSheet.create({
  // Narrow enough to share a row on a small phone.
  action: { paddingHorizontal: space.snug },
});
