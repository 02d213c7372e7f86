import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { RoundButton } from '@/core/widgets/round-button';
import type { Station } from '@/features/network/domain/bundle';
import { lineOf } from '@/features/network/domain/lookup';
import { addressIn } from '@/features/network/presentation/address-in';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

/** A station's lines and address. The Persian is there to show to a driver. */
export function Whereabouts({ station }: { station: Station }): ReactNode {
  const t = useStrings('stations');
  const bundle = useBundle();
  const language = useLanguage();
  const openMap = (): void =>
    router.navigate({ pathname: '/geo-map', params: { station: station.id } });
  return (
    <>
      <View style={styles.lines}>
        {station.lineIds.map((id) => (
          <View key={id} style={styles.row}>
            <LineBadge line={lineOf(bundle, id)} />
            <AppText size="detail" weight="bold" style={styles.lineName}>
              {nameIn(language, lineOf(bundle, id))}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        <View style={styles.address}>
          <AppText size="row" selectable>
            {addressIn(language, station)}
          </AppText>
          {language !== 'fa' && (
            <AppText size="row" tone="muted" script="fa" selectable>
              {addressIn('fa', station)}
            </AppText>
          )}
        </View>
        <RoundButton icon="map" label={t('showOnMap')} onPress={openMap} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gutter,
    rowGap: space.tight,
  },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
  },
  lineName: { flexShrink: 1 },
  address: { flex: 1, gap: space.hair },
});
