import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { useIsOnline } from '@/core/platform/use-is-online';
import { space } from '@/core/theme';
import { Screen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import type { Station } from '@/features/network/domain/bundle';
import { findStation } from '@/features/network/domain/lookup';
import { UnknownStationScreen } from '@/features/network/presentation/unknown-station-screen';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { MapNote } from './map-note';
import { MapView } from './map-view';
import { StationCard } from './station-card';

function GeoMap({ centre }: { centre: Station | undefined }): ReactNode {
  const t = useStrings('geo');
  const common = useStrings('common');
  const bundle = useBundle();
  const isOnline = useIsOnline();
  const [chosenId, setChosenId] = useState(centre?.id);
  const chosen = findStation(bundle, chosenId);
  return (
    <Screen>
      <View style={styles.title}>
        <TitleSlab title={t('title')} hasBackButton />
      </View>
      {isOnline === false && (
        <MapNote
          text={t('offline')}
          action={{
            label: common('openMap'),
            onPress: () => router.dismissTo('/'),
          }}
        />
      )}
      <MapView
        stations={bundle.stations}
        centre={centre}
        chosen={chosen}
        onChoose={setChosenId}
      />
      {chosen && <StationCard station={chosen} />}
    </Screen>
  );
}

export function GeoMapScreen(): ReactNode {
  const { station: id } = useLocalSearchParams<{ station?: string }>();
  const centre = findStation(useBundle(), id);
  if (id && !centre) return <UnknownStationScreen />;
  return <GeoMap key={id} centre={centre} />;
}

const styles = StyleSheet.create({
  title: { padding: space.gutter, paddingBottom: space.snug },
});
