import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { DirectionView } from '@/core/widgets/direction-view';
import { aimed } from '@/features/map/domain/camera';
import { isSignposted } from '@/features/map/domain/diagram';
import { centreOf, type Size } from '@/features/map/domain/geometry';
import type { Scene } from '@/features/map/domain/scene';
import { floating } from '@/features/map/presentation/floating';
import {
  NetworkMap,
  type MapHandle,
} from '@/features/map/presentation/network-map';
import { useMeasuredSize } from '@/features/map/presentation/use-measured-size';
import { ZoomButtons } from '@/features/map/presentation/zoom-buttons';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { cityOf, neighbourhoodsOf } from '../domain/city-diagram';
import { withPlaceNames } from '../domain/with-place-names';
import type { MapViewProps } from './map-view-props';
import { ScaleBar } from './scale-bar';

/** The city without its suburbs, on a phone. */
const CITY_SCALE = 2.6;
/** A station with its neighbours, and room for the names between them. */
const STATION_SCALE = 14;

function CityMap(props: MapViewProps & { viewport: Size }): ReactNode {
  const { centre, chosen, viewport, onChoose } = props;
  const t = useStrings('geo');
  const language = useLanguage();
  const bundle = useBundle();
  const map = useRef<MapHandle>(null);
  const { diagram, project } = cityOf(bundle);
  const { area, opening } = useMemo(() => {
    const { width: right, height: bottom } = viewport;
    const box = { left: 0, top: 0, right, bottom };
    const camera = centre
      ? aimed(project(centre), centreOf(box), STATION_SCALE)
      : aimed({ x: 0, y: 0 }, centreOf(box), CITY_SCALE);
    return { area: box, opening: camera };
  }, [viewport, centre, project]);
  const featuredIds = useMemo(() => {
    const ends = diagram.stops.filter(isSignposted).map((end) => end.station);
    return (centre ? [centre, ...ends] : ends).map(({ id }) => id);
  }, [diagram, centre]);
  const decorate = useMemo(() => {
    const names = neighbourhoodsOf(bundle, language);
    return (scene: Scene) => withPlaceNames(scene, names);
  }, [bundle, language]);
  return (
    <>
      <NetworkMap
        ref={map}
        label={t('drawnMap')}
        diagram={diagram}
        featuredIds={featuredIds}
        decorate={decorate}
        viewport={viewport}
        area={area}
        opening={opening}
        selected={chosen && project(chosen)}
        onTap={(stationId) => stationId && onChoose(stationId)}
        overlay={(scale) => <ScaleBar scale={scale} />}
      />
      <DirectionView direction="ltr" style={[floating.frame, styles.corner]}>
        <ZoomButtons map={map} />
      </DirectionView>
    </>
  );
}

/** The lines, stations and neighbourhoods to scale, drawn from the bundle. */
export function DrawnMap(props: MapViewProps): ReactNode {
  const [viewport, measure] = useMeasuredSize();
  return (
    <View testID="drawn-map" style={styles.box} onLayout={measure}>
      {viewport && <CityMap {...props} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  corner: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.gutter,
  },
});
