import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, {
  Marker,
  PROVIDER_GOOGLE,
  type MapMarker,
} from 'react-native-maps';

import { nameIn } from '@/core/domain/language';
import { useLanguage } from '@/core/i18n/use-language';
import { DirectionView } from '@/core/widgets/direction-view';
import { lineOf } from '@/features/network/domain/lookup';
import { lineNamesAt } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { regionAround } from '../domain/framing';
import type { MapViewProps } from './map-view-props';

interface Props extends MapViewProps {
  readonly onFail: () => void;
}

const TILES_OVERDUE_MS = 10_000;

/** The SDK has no failure event, so tiles that never come are told by a timer. */
export function GoogleMap(props: Props): ReactNode {
  const { stations, centre, onChoose } = props;
  const bundle = useBundle();
  const language = useLanguage();
  const centreMarker = useRef<MapMarker>(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const fail = useEffectEvent(props.onFail);

  useEffect(() => {
    if (isDrawn) return centreMarker.current?.showCallout();
    const timer = setTimeout(() => fail(), TILES_OVERDUE_MS);
    return () => clearTimeout(timer);
  }, [isDrawn]);

  return (
    <DirectionView direction="ltr" style={styles.map}>
      <NativeMap
        provider={PROVIDER_GOOGLE}
        initialRegion={regionAround(centre ? [centre] : stations)}
        userInterfaceStyle="light"
        toolbarEnabled={false}
        onMapLoaded={() => setIsDrawn(true)}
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
            onPress={() => onChoose(station.id)}
          />
        ))}
      </NativeMap>
    </DirectionView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
