import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { AvoidButton } from '@/features/closures/presentation/avoid-button';
import { useAvoided } from '@/features/closures/presentation/use-avoided';
import type { Station } from '@/features/network/domain/bundle';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';

import { NextTrains } from './next-trains';

/** A station's next trains, as a panel with the notes that they need. */
export function NextDepartures({ station }: { station: Station }): ReactNode {
  const t = useStrings('timetable');
  const isAvoided = useAvoided().stationIds.includes(station.id);
  return (
    <View style={styles.panel}>
      <NextTrains station={station} />
      <CityTimeNote />
      {isAvoided ? (
        <AvoidButton stationId={station.id} />
      ) : (
        <AppText size="caption" tone="muted">
          {t('glanceHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.snug, paddingTop: space.snug },
});
