import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { isSignposted } from '@/features/map/domain/diagram';
import { scaled } from '@/features/map/domain/geometry';
import {
  NetworkMap,
  type MapHandle,
} from '@/features/map/presentation/network-map';
import { useTextScale } from '@/features/map/presentation/use-scene';
import { ZoomButtons } from '@/features/map/presentation/zoom-buttons';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { cityOf } from '../domain/city-diagram';
import { cityTerrain } from '../domain/city-terrain';
import { openingOn } from '../domain/opening';
import { pinsOf, riderOf, stationsOf } from '../domain/subject';
import { MapCredit } from './map-credit';
import type { MapViewProps } from './map-view-props';
import { PinMark } from './pin-mark';
import { placedIn } from './placed-in';
import { ScaleBar } from './scale-bar';

/** The streets, lines and stations to scale, drawn from the bundle. */
export function DrawnMap(props: MapViewProps): ReactNode {
  const { subject, chosen, pin, area, frame, onChoose, onTap, onLongPress } =
    props;
  const t = useStrings('geo');
  const language = useLanguage();
  const textScale = useTextScale();
  const bundle = useBundle();
  const map = useRef<MapHandle>(null);
  const { diagram, project, positionAt } = cityOf(bundle);
  const highlighted = subject.kind === 'street' ? subject.street : undefined;
  const featuredIds = [
    ...stationsOf(bundle, subject),
    ...diagram.stops.filter(isSignposted).map((end) => end.station),
  ].map(({ id }) => id);
  const selected = chosen ?? riderOf(subject);
  const pins = pin ? [...pinsOf(subject), pin] : pinsOf(subject);

  // A taller card must not hide what was just picked.
  const picked = pin ?? chosen;
  useEffect(() => {
    if (picked && area !== frame) map.current?.reveal(project(picked), area);
  }, [picked, project, area, frame]);

  return (
    <View testID="drawn-map" style={StyleSheet.absoluteFill}>
      <NetworkMap
        ref={map}
        label={t('drawnMap')}
        diagram={diagram}
        terrain={cityTerrain(bundle, { language, textScale, highlighted })}
        featuredIds={featuredIds}
        viewport={props.viewport}
        area={area}
        opening={openingOn(bundle, subject, frame)}
        selected={selected && project(selected)}
        onTap={(id, at) => (id ? onChoose(id) : onTap(positionAt(at)))}
        onLongPress={(at) => onLongPress(positionAt(at))}
        marks={(scale) =>
          pins.map((position, at) => (
            <PinMark key={at} at={scaled(project(position), scale)} />
          ))
        }
        overlay={(scale) => (
          <View style={[placedIn(area), styles.controls]}>
            <View style={styles.row}>
              <ScaleBar scale={scale} />
              <ZoomButtons map={map} />
            </View>
            <MapCredit />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    justifyContent: 'flex-end',
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingBottom: space.tight,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
