import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap, {
  Marker,
  PROVIDER_GOOGLE,
  type MapMarker,
} from 'react-native-maps';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import { DirectionView } from '@/core/widgets/direction-view';
import { Note } from '@/core/widgets/note';
import { useEndPadding } from '@/core/widgets/screen';
import { findStation, lineOf } from '@/features/network/domain/lookup';
import { lineNamesAt } from '@/features/network/presentation/line-badge';
import { openStation } from '@/features/network/presentation/open-station';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { regionAround } from '../domain/framing';
import type { MapViewProps } from './map-view-props';
import { useSchematicLink } from './use-schematic-link';

const TILES_OVERDUE_MS = 10_000;

/**
 * The SDK has no failure event, so tiles that never come are told by a timer.
 * A marker's station shows below, since Google's callouts take no press on iOS.
 */
export function GoogleMap({ stations, centre }: MapViewProps): ReactNode {
  const t = useStrings('geo');
  const bundle = useBundle();
  const language = useLanguage();
  const endPadding = useEndPadding();
  const schematicLink = useSchematicLink();
  const centreMarker = useRef<MapMarker>(null);
  const [tiles, setTiles] = useState<'due' | 'overdue' | 'drawn'>('due');
  const [chosenId, setChosenId] = useState(centre?.id);
  const chosen = findStation(bundle, chosenId);

  useEffect(() => {
    if (tiles === 'drawn') centreMarker.current?.showCallout();
    if (tiles !== 'due') return;
    const timer = setTimeout(() => setTiles('overdue'), TILES_OVERDUE_MS);
    return () => clearTimeout(timer);
  }, [tiles]);

  return (
    <>
      <DirectionView direction="ltr" style={styles.map}>
        <NativeMap
          provider={PROVIDER_GOOGLE}
          initialRegion={regionAround(centre ? [centre] : stations)}
          userInterfaceStyle="light"
          toolbarEnabled={false}
          onMapLoaded={() => setTiles('drawn')}
          style={styles.map}
        >
          {stations.map((station) => (
            <Marker
              key={station.id}
              ref={station === centre ? centreMarker : undefined}
              coordinate={{ latitude: station.lat, longitude: station.lng }}
              title={nameIn(language, station)}
              description={lineNamesAt(bundle, station, language)}
              pinColor={lineOf(bundle, station.lineIds[0]).colour}
              tracksViewChanges={false}
              onPress={() => setChosenId(station.id)}
            />
          ))}
        </NativeMap>
      </DirectionView>
      <View style={[styles.foot, endPadding]}>
        {chosen && (
          <Button
            label={nameIn(language, chosen)}
            onPress={() => openStation(chosen.id)}
          />
        )}
        {tiles === 'overdue' && (
          <Note
            icon="cloud-off"
            tone="warning"
            text={t('notLoading')}
            action={schematicLink}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  foot: { paddingHorizontal: space.gutter },
});
