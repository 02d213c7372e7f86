import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';

import { zoomed, type CameraLimits } from '../../domain/camera';
import { distanceBetween, type Point } from '../../domain/geometry';
import { DOUBLE_TAP } from './double-tap';
import type { CameraMoves } from './use-camera';
import { useMapGestures } from './use-map-gestures';
import { useWheelZoom } from './use-wheel-zoom';

interface Props extends CameraMoves {
  readonly label: string;
  readonly limits: CameraLimits;
  readonly onTap: (at: Point) => void;
  readonly onDoubleTap?: () => void;
  readonly onLongPress?: (at: Point) => void;
}

/** Lies over the drawing, so that a redraw does not set the gestures up again. */
export function TouchSurface(props: Props): ReactNode {
  const { live, glideTo, limits, onTap, onDoubleTap } = props;
  const surface = useRef<View>(null);
  const firstTap = useRef<{ at: Point; time: number } | null>(null);
  const tap = (at: Point): void => {
    const [first, time] = [firstTap.current, performance.now()];
    const isSecond =
      first !== null &&
      time - first.time <= DOUBLE_TAP.ms &&
      distanceBetween(first.at, at) <= DOUBLE_TAP.distance;
    firstTap.current = isSecond ? null : { at, time };
    if (!isSecond) return onTap(at);
    onDoubleTap?.();
    glideTo(zoomed(live.get(), DOUBLE_TAP.zoom, at, limits));
  };
  useWheelZoom(surface, props, limits);
  const gesture = useMapGestures(props, limits, tap, props.onLongPress);
  // The gestures' root is here, since at the app's root it would load them at launch.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          ref={surface}
          testID="network-map"
          collapsable={false}
          accessible
          role="img"
          aria-label={props.label}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
