import {
  memo,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { motion } from '@/core/theme';
import { DirectionView } from '@/core/widgets/direction-view';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { clamp, zoomed } from '../domain/camera';
import { diagramOf } from '../domain/diagram';
import {
  closeUpOf,
  limitsOf,
  revealing,
  stationTapped,
  wholeMap,
} from '../domain/framing';
import type { Box, Point, Size } from '../domain/geometry';
import { networkScene } from '../domain/network-scene';
import type { MinutesByStation } from '../domain/time-bands';
import { useCamera } from './camera/use-camera';
import { useMapGestures } from './camera/use-map-gestures';
import { useWheelZoom } from './camera/use-wheel-zoom';
import { MovingMap } from './drawing/moving-map';

/** `clear` is the part of the screen that the cards and the sheet leave. */
export interface MapHandle {
  zoomBy(factor: number, about: Point): void;
  showWhole(clear: Box): void;
  showCloseUp(stationId: string): void;
  reveal(stationId: string, clear: Box): void;
}

interface Props {
  readonly ref: Ref<MapHandle>;
  readonly viewport: Size;
  /** The part of the screen that is clear while the sheet is closed. */
  readonly area: Box;
  readonly selectedId: string | undefined;
  readonly minutes: MinutesByStation | undefined;
  readonly onTap: (at: Point, stationId: string | undefined) => void;
}

export const NetworkMap = memo(function NetworkMap({
  ref,
  area,
  onTap,
  viewport,
  selectedId,
  minutes,
}: Props): ReactNode {
  const t = useStrings('map');
  const language = useLanguage();
  const diagram = diagramOf(useBundle());
  const textScale = clamp(useWindowDimensions().fontScale, 1, 2);
  const limits = useMemo(
    () => limitsOf(diagram, area, textScale),
    [diagram, area, textScale],
  );
  const rig = useCamera(diagram, viewport, area);
  const { live, glideTo } = rig;
  const [{ scale }, viewportWidth] = [rig.drawn, viewport.width];
  const scene = useMemo(
    () =>
      networkScene(diagram, {
        scale,
        language,
        textScale,
        viewportWidth,
        minutes,
      }),
    [diagram, scale, language, textScale, viewportWidth, minutes],
  );

  const surface = useRef<View>(null);
  useWheelZoom(surface, rig, limits);
  const pick = useCallback(
    (at: Point) => {
      const drawing = { names: scene.labels, namesScale: scale };
      onTap(at, stationTapped(diagram, live.get(), at, drawing));
    },
    [onTap, diagram, live, scene, scale],
  );
  const gestures = useMapGestures(rig, limits, pick);

  useImperativeHandle(ref, () => ({
    zoomBy: (factor, at) => glideTo(zoomed(live.get(), factor, at, limits)),
    showWhole: (clear) => glideTo(wholeMap(diagram, clear), motion.settle),
    showCloseUp: (id) =>
      glideTo(closeUpOf(diagram.stopOf(id), live.get(), area)),
    reveal(id, clear) {
      const camera = live.get();
      const target = revealing(diagram.stopOf(id), camera, clear);
      if (target !== camera) glideTo(target, motion.settle);
    },
  }));

  return (
    <DirectionView direction="ltr" style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gestures}>
        <View
          ref={surface}
          testID="network-map"
          collapsable={false}
          accessible
          role="img"
          aria-label={t('networkMap')}
          style={styles.surface}
        >
          <MovingMap
            scene={scene}
            rig={rig}
            bounds={diagram.bounds}
            viewport={viewport}
            selectedId={selectedId}
          />
        </View>
      </GestureDetector>
    </DirectionView>
  );
});

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
