// The compiler may lift a callback out of a worklet, where a phone cannot call it.
'use no memo';

import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { windowOf } from '../../domain/window';
import { scaled, type Box, type Point, type Size } from '../../domain/geometry';
import type { Scene } from '../../domain/scene';
import type { CameraRig } from '../camera/use-camera';
import { movingLayer, OVERSCAN } from './moving-layer';
import { SceneDrawing } from './scene-drawing';
import { SelectionMark } from './selection-mark';

interface Props {
  /** Made for the rig's drawn camera. */
  readonly scene: Scene;
  readonly rig: CameraRig;
  readonly bounds: Box;
  readonly viewport: Size;
  /** A grid point to mark. */
  readonly selected: Point | undefined;
}

export function MovingMap({
  scene,
  rig: { live, drawn },
  bounds,
  viewport,
  selected,
}: Props): ReactNode {
  // What is off screen is for panning, so the map opens without it.
  const margin = useDeferredValue(OVERSCAN, 0);
  const window = useMemo(
    () => windowOf(drawn, viewport, bounds, margin),
    [drawn, viewport, bounds, margin],
  );
  const cameraStyle = useAnimatedStyle(() => {
    const camera = live.get();
    return {
      transform: [
        { translateX: camera.x },
        { translateY: camera.y },
        { scale: camera.scale },
      ],
    };
  });

  const mark = selected && scaled(selected, scene.scale);
  const isWrittenOn =
    scene.minuteMarks !== undefined ||
    scene.crosses?.some(({ x, y }) => x === mark?.x && y === mark.y);

  // The inner view undoes the scale it was drawn at. React commits that with the
  // drawing, so the two threads need no agreement and the map never jumps.
  return (
    <Animated.View aria-hidden style={[styles.layer, cameraStyle]}>
      <View
        testID="map-drawing"
        collapsable={false}
        style={[styles.layer, { transform: [{ scale: 1 / drawn.scale }] }]}
      >
        <SceneDrawing scene={scene} window={window} />
        {mark && <SelectionMark at={mark} isHollow={isWrittenOn} />}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    ...movingLayer,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
