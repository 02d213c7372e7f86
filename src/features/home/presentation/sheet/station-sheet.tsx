import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { ButtonRow } from '@/core/widgets/button-row';
import { RoundButton } from '@/core/widgets/round-button';
import { TitleSlab } from '@/core/widgets/title-slab';
import { ToggleRow } from '@/core/widgets/toggle-row';
import type { Reach } from '@/features/map/domain/reach';
import type { Station } from '@/features/network/domain/bundle';
import { stationOf } from '@/features/network/domain/lookup';
import { addressIn } from '@/features/network/presentation/address-in';
import {
  LineDots,
  lineNamesAt,
} from '@/features/network/presentation/line-badge';
import { openStation } from '@/features/network/presentation/open-station';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { usePlanner } from '@/features/planner/presentation/use-planner';

interface HeaderProps {
  readonly station: Station;
  readonly onClose: () => void;
}

export const StationHeader = memo(function StationHeader({
  station,
  onClose,
}: HeaderProps): ReactNode {
  const common = useStrings('common');
  const language = useLanguage();
  const bundle = useBundle();
  return (
    <TitleSlab
      title={nameIn(language, station)}
      actions={
        <RoundButton
          icon="close"
          fill="paper"
          label={common('close')}
          onPress={onClose}
        />
      }
    >
      <View style={styles.row}>
        <LineDots station={station} />
        <AppText size="detail" tone="muted" style={styles.text}>
          {lineNamesAt(bundle, station, language)}
        </AppText>
      </View>
    </TitleSlab>
  );
});

function TimeFromOrigin(props: { reach: Reach; stationId: string }): ReactNode {
  const t = useStrings('map');
  const formats = useFormats();
  const origin = stationOf(useBundle(), props.reach.originId);
  const station = nameIn(useLanguage(), origin);
  const minutes = props.reach.minutes.get(props.stationId);
  return (
    <AppText size="detail" weight="bold">
      {minutes === undefined
        ? t('noTrainFrom', { station })
        : t('timeFrom', { station, duration: formats.duration(minutes) })}
    </AppText>
  );
}

interface ActionsProps {
  readonly station: Station;
  readonly reach: Reach | undefined;
  readonly onTimesFrom: (stationId: string | null) => void;
  /** Removes the sheet in the same commit that shows the next screen. */
  readonly onLeave: () => void;
}

export const StationActions = memo(function StationActions({
  station,
  reach,
  onTimesFrom,
  onLeave,
}: ActionsProps): ReactNode {
  const t = useStrings('map');
  const common = useStrings('common');
  const language = useLanguage();
  const { planFrom, planTo } = usePlanner();
  const isOrigin = reach?.originId === station.id;
  const leave = (go: (stationId: string) => void) => (): void => {
    onLeave();
    go(station.id);
  };
  return (
    <>
      {/* The origin's sheet is short, to leave room for the coloured map. */}
      {!isOrigin && (
        <AppText size="detail" tone="muted">
          {addressIn(language, station)}
        </AppText>
      )}
      {reach && !isOrigin && (
        <TimeFromOrigin reach={reach} stationId={station.id} />
      )}
      <ButtonRow>
        <Button
          label={common('fromHere')}
          onPress={leave(planFrom)}
          style={styles.action}
        />
        <Button
          kind="main"
          label={common('toHere')}
          onPress={leave(planTo)}
          style={styles.action}
        />
        <Button
          label={t('details')}
          onPress={leave(openStation)}
          style={styles.action}
        />
      </ButtonRow>
      <ToggleRow
        icon="schedule"
        label={t('showTimes')}
        isOn={isOrigin}
        onChange={(isOn) => onTimesFrom(isOn ? station.id : null)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.snug },
  text: { flex: 1 },
  // Narrow enough for the three to share a row on a small phone.
  action: { paddingHorizontal: space.snug },
});
