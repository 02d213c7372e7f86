import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { ONLY_KEY } from '@/core/domain/record-kind';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { useChangeRecord } from '@/core/storage/use-records';
import { space } from '@/core/theme';
import { useUtcOffset } from '@/core/time/use-now';
import { AppText } from '@/core/widgets/app-text';
import { Disc } from '@/core/widgets/disc';
import { Divider, ListRow } from '@/core/widgets/list-row';
import { RoundButton } from '@/core/widgets/round-button';
import { ToggleRow } from '@/core/widgets/toggle-row';
import { useBundle } from '@/features/network/presentation/use-bundle';
import {
  settingsKind,
  withExtraMinutesStepped,
} from '@/features/preferences/domain/settings';
import {
  useChangeSettings,
  useSetting,
} from '@/features/preferences/presentation/use-settings';

function ExtraMinutes(): ReactNode {
  const t = useStrings('settings');
  const formats = useFormats();
  const minutes = useSetting('extraMinutes');
  const change = useChangeRecord(settingsKind);
  const stepBy = (step: number) => () =>
    void change(ONLY_KEY, withExtraMinutesStepped(step));
  return (
    <ListRow
      leading={<Disc icon="directions-walk" />}
      trailing={
        <View style={styles.stepper}>
          <RoundButton icon="remove" label={t('less')} onPress={stepBy(-1)} />
          <RoundButton icon="add" label={t('more')} onPress={stepBy(1)} />
        </View>
      }
    >
      <AppText size="row">{t('extraMinutes')}</AppText>
      <AppText aria-live="polite" size="row" weight="bold">
        {minutes === 0 ? t('noExtraMinutes') : formats.duration(minutes)}
      </AppText>
    </ListRow>
  );
}

/** Offered only where it makes a difference, or has been chosen. */
function CityTime(): ReactNode {
  const common = useStrings('common');
  const language = useLanguage();
  const { city } = useBundle();
  const isAway = useUtcOffset() !== city.utcOffsetMinutes;
  const isOn = useSetting('followsCityTime');
  const changeSettings = useChangeSettings();
  if (!isAway && !isOn) return null;
  return (
    <>
      <Divider />
      <ToggleRow
        icon="public"
        label={common('useCityTime', { city: nameIn(language, city) })}
        isOn={isOn}
        onChange={(followsCityTime) => changeSettings({ followsCityTime })}
      />
    </>
  );
}

export function TripSettings(): ReactNode {
  return (
    <View>
      <ExtraMinutes />
      <CityTime />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: space.snug },
});
