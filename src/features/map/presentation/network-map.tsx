import {
  memo,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { motion } from '@/core/theme';
import { DirectionView } from '@/core/widgets/direction-view';

import { zoomed, type Camera } from '../domain/camera';
import {
  closeUpOf,
  limitsOf,
  revealing,
  stationTapped,
  wholeMap,
} from '../domain/framing';
import {
  centreOf,
  distanceBetween,
  type Box,
  type Point,
  type Size,
} from '../domain/geometry';
import { useCamera } from './camera/use-camera';
import { useMapGestures } from './camera/use-map-gestures';
import { useWheelZoom } from './camera/use-wheel-zoom';
import { MovingMap } from './drawing/moving-map';
import { useScene, useTextScale, type SceneLook } from './use-scene';

export interface MapHandle {
  zoomBy(factor: number): void;
  showWhole(): void;
  showCloseUp(stationId: string): void;
  /** `clear` is the part of the screen that the cards and the sheet leave. */
  reveal(stationId: string, clear: Box): void;
}

interface Props extends SceneLook {
  readonly ref: Ref<MapHandle>;
  readonly label: string;
  readonly viewport: Size;
  /** The part of the screen that no standing card covers. */
  readonly area: Box;
  readonly opening: Camera;
  /** A grid point to mark. */
  readonly selected: Point | undefined;
  readonly onTap: (stationId: string | undefined) => void;
  /** Follows the `onTap` of its first tap, and the map zooms in. */
  readonly onDoubleTap?: () => void;
  /** Lies over the map, and knows the scale that it is drawn at. */
  readonly overlay?: (scale: number) => ReactNode;
}

export const DOUBLE_TAP = { ms: 280, distance: 40, zoom: 2 };

/** A diagram that pans, zooms and takes taps. */
export const NetworkMap = memo(function NetworkMap({
  ref,
  ...props
}: Props): ReactNode {
  const { diagram, viewport, area, onTap, onDoubleTap } = props;
  const textScale = useTextScale();
  const limits = useMemo(
    () => limitsOf(diagram, area, textScale),
    [diagram, area, textScale],
  );
  const rig = useCamera(diagram, viewport, area, props.opening);
  const { live, glideTo } = rig;
  const scene = useScene(props, rig.drawn.scale, viewport.width);
  const { labels, scale } = scene;

  const surface = useRef<View>(null);
  useWheelZoom(surface, rig, limits);
  const firstTap = useRef<{ at: Point; time: number } | null>(null);
  const pick = useCallback(
    (at: Point) => {
      const [first, time] = [firstTap.current, performance.now()];
      const isSecond =
        first !== null &&
        time - first.time <= DOUBLE_TAP.ms &&
        distanceBetween(first.at, at) <= DOUBLE_TAP.distance;
      firstTap.current = isSecond ? null : { at, time };
      if (!isSecond) {
        return onTap(stationTapped(diagram, live.get(), at, { labels, scale }));
      }
      onDoubleTap?.();
      glideTo(zoomed(live.get(), DOUBLE_TAP.zoom, at, limits));
    },
    [onTap, onDoubleTap, diagram, live, labels, scale, glideTo, limits],
  );
  const gestures = useMapGestures(rig, limits, pick);

  useImperativeHandle(ref, () => ({
    zoomBy: (by) => glideTo(zoomed(live.get(), by, centreOf(area), limits)),
    showWhole: () => glideTo(wholeMap(diagram, area), motion.settle),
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
          aria-label={props.label}
          style={styles.surface}
        >
          <MovingMap
            scene={scene}
            rig={rig}
            bounds={diagram.bounds}
            viewport={viewport}
            selected={props.selected}
          />
        </View>
      </GestureDetector>
      {props.overlay?.(scale)}
    </DirectionView>
  );
});

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
