import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { labelIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Disc } from '@/core/widgets/disc';
import { knownIcon } from '@/core/widgets/icon';
import type { Station } from '@/features/network/domain/bundle';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { facilitiesAt } from '@/features/stations/domain/station-filter';

/** What has been reported. The data never says that a facility is absent. */
export function FacilityGrid({ station }: { station: Station }): ReactNode {
  const t = useStrings('stations');
  const language = useLanguage();
  const facilities = facilitiesAt(useBundle(), station);
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} size="row" weight="bold">
        {t('facilities')}
      </AppText>
      <View style={styles.grid}>
        {facilities.map((facility) => (
          <View key={facility.code} style={styles.cell}>
            <Disc icon={knownIcon(facility.icon)} diameter={36} />
            <AppText size="detail" style={styles.label}>
              {labelIn(language, facility)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText size="caption" tone="muted">
        {t(facilities.length > 0 ? 'facilitiesCaveat' : 'noFacilities')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.snug },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.snug },
  // Two columns, until a long label or large text needs the whole row.
  cell: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
  },
  label: { flexShrink: 1 },
});
