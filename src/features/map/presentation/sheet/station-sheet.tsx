import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { colours, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { ButtonRow } from '@/core/widgets/button-row';
import { Icon } from '@/core/widgets/icon';
import { RoundButton } from '@/core/widgets/round-button';
import { Tap } from '@/core/widgets/tap';
import { TitleSlab } from '@/core/widgets/title-slab';
import type { Station } from '@/features/network/domain/bundle';
import { stationOf } from '@/features/network/domain/lookup';
import {
  LineDots,
  lineNamesAt,
} from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { usePlanner } from '@/features/planner/presentation/use-planner';

import type { Reach } from '../../domain/reach';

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
          {language === 'fa' ? station.address : station.addressEn}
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
          onPress={leave((id) => router.push(`/station/${id}`))}
          style={styles.action}
        />
      </ButtonRow>
      <Tap
        role="switch"
        aria-checked={isOrigin}
        label={t('showTimes')}
        onPress={() => onTimesFrom(isOrigin ? null : station.id)}
        style={styles.row}
      >
        <Icon name="schedule" colour={colours.muted} />
        <AppText size="row" style={styles.text}>
          {t('showTimes')}
        </AppText>
        <Icon
          name={isOrigin ? 'toggle-on' : 'toggle-off'}
          size={48}
          colour={isOrigin ? colours.success : colours.muted}
        />
      </Tap>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.snug },
  text: { flex: 1 },
  // Narrow enough for the three to share a row on a small phone.
  action: { paddingHorizontal: space.snug },
});
