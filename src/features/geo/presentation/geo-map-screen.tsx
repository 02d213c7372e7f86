import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { useIsOnline } from '@/core/platform/use-is-online';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Screen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import { findStation } from '@/features/network/domain/lookup';
import { UnknownStationScreen } from '@/features/network/presentation/unknown-station-screen';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { MapView } from './map-view';
import { useSchematicLink } from './use-schematic-link';

export function GeoMapScreen(): ReactNode {
  const t = useStrings('geo');
  const bundle = useBundle();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const schematicLink = useSchematicLink();
  const { station: id } = useLocalSearchParams<{ station?: string }>();
  const centre = findStation(bundle, id);
  if (id && !centre) return <UnknownStationScreen />;

  return (
    <Screen>
      <View style={styles.title}>
        <TitleSlab title={t('title')} hasBackButton>
          {centre && (
            <AppText size="detail" tone="muted">
              {nameIn(language, centre)}
            </AppText>
          )}
        </TitleSlab>
      </View>
      {isOnline === true && (
        <MapView key={id} stations={bundle.stations} centre={centre} />
      )}
      {isOnline === false && (
        <EmptyLine text={t('offline')} action={schematicLink} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { padding: space.gutter } });
