import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import NativeMap, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapMarker,
} from 'react-native-maps';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { useColours, useScheme } from '@/core/theme';
import type { Position } from '@/features/network/domain/distance';
import { entrancesOf } from '@/features/network/domain/entrances';
import { lineOf } from '@/features/network/domain/lookup';
import { pathsOf } from '@/features/network/domain/streets';
import { lineNamesAt } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { regionAround } from '../domain/framing';
import { pinsOf, positionsOf, riderOf, stationsOf } from '../domain/subject';
import type { MapViewProps } from './map-view-props';
import { placedIn } from './placed-in';

interface Props extends MapViewProps {
  readonly onFail: () => void;
}

const TILES_OVERDUE_MS = 10_000;

const coordinateOf = ({ lat, lng }: Position): LatLng => ({
  latitude: lat,
  longitude: lng,
});
const positionOf = ({ latitude, longitude }: LatLng): Position => ({
  lat: latitude,
  lng: longitude,
});

/** The SDK has no failure event, so tiles that never come are told by a timer. */
export function GoogleMap(props: Props): ReactNode {
  const { stations, subject, pin, onChoose, onTap, onLongPress } = props;
  const t = useStrings('geo');
  const route = useStrings('route');
  const colours = useColours();
  const scheme = useScheme();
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

  const [centre] = subject.kind === 'street' ? [] : stationsOf(bundle, subject);
  const framed = positionsOf(bundle, subject);
  const rider = riderOf(subject);
  const points = [
    ...(centre ? entrancesOf(bundle, centre.id) : []).map((at) => ({
      at,
      title: t('entrance'),
      colour: 'orange',
    })),
    ...[...pinsOf(subject), ...(pin ? [pin] : [])].map((at) => ({
      at,
      title: route('pin'),
      colour: 'cyan',
    })),
    ...(rider ? [{ at: rider, title: t('you'), colour: colours.brand }] : []),
  ];

  // It keeps to the clear area: Google's logo must show, and `mapPadding` fails on Android before the map is ready.
  return (
    <NativeMap
      provider={PROVIDER_GOOGLE}
      initialRegion={regionAround(framed.length > 0 ? framed : stations)}
      userInterfaceStyle={scheme}
      toolbarEnabled={false}
      onMapLoaded={() => setIsDrawn(true)}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onTap(positionOf(coordinate));
      }}
      onPoiClick={({ nativeEvent }) =>
        onTap(positionOf(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) =>
        onLongPress(positionOf(nativeEvent.coordinate))
      }
      style={placedIn(props.area)}
    >
      {subject.kind === 'street' &&
        pathsOf(subject.street).map((path, at) => (
          <Polyline
            key={at}
            coordinates={path.map(coordinateOf)}
            strokeColor={colours.brand}
            strokeWidth={6}
          />
        ))}
      {stations.map((station) => (
        <Marker
          key={station.id}
          ref={station === centre ? centreMarker : undefined}
          coordinate={coordinateOf(station)}
          title={nameIn(language, station)}
          description={lineNamesAt(bundle, station, language)}
          pinColor={lineOf(bundle, station.lineIds[0]).colour}
          tracksViewChanges={false}
          onPress={() => onChoose(station.id)}
        />
      ))}
      {points.map(({ at, title, colour }) => (
        <Marker
          key={`${title} ${at.lat} ${at.lng}`}
          coordinate={coordinateOf(at)}
          title={title}
          pinColor={colour}
          tracksViewChanges={false}
        />
      ))}
    </NativeMap>
  );
}
