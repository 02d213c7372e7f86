import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { ButtonRow } from '@/core/widgets/button-row';
import { useMapsApp } from '@/features/geo/presentation/use-maps-app';
import type { Station } from '@/features/network/domain/bundle';
import { addressIn } from '@/features/network/presentation/address-in';

/** A station's address. The Persian is there to show to a driver. */
export function Whereabouts({ station }: { station: Station }): ReactNode {
  const t = useStrings('stations');
  const language = useLanguage();
  const mapsApp = useMapsApp(station, nameIn(language, station));
  const openMap = (): void =>
    router.navigate({ pathname: '/geo-map', params: { station: station.id } });
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} size="row" weight="bold">
        {t('address')}
      </AppText>
      <View>
        <AppText size="row" selectable>
          {addressIn(language, station)}
        </AppText>
        {language !== 'fa' && (
          <AppText size="row" tone="muted" script="fa" selectable>
            {addressIn('fa', station)}
          </AppText>
        )}
      </View>
      <ButtonRow>
        <Button kind="small" label={t('showOnMap')} onPress={openMap} />
        <Button kind="small" {...mapsApp} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.snug } });
