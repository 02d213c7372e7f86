import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLanguage } from '@/core/i18n/use-language';

import { windowOf } from '../../domain/camera';
import type { Diagram } from '../../domain/diagram';
import type { Size } from '../../domain/geometry';
import { networkScene } from '../../domain/network-scene';
import type { MinutesByStation } from '../../domain/time-bands';
import type { CameraRig } from '../camera/use-camera';
import { movingLayer, OVERSCAN } from './moving-layer';
import { SceneDrawing } from './scene-drawing';
import { SelectionMark } from './selection-mark';

interface Props {
  readonly diagram: Diagram;
  readonly rig: CameraRig;
  readonly viewport: Size;
  readonly textScale: number;
  readonly selectedId: string | undefined;
  readonly minutes: MinutesByStation | undefined;
}

export function MovingMap(props: Props): ReactNode {
  const { diagram, viewport, textScale, selectedId, minutes } = props;
  const { live, drawn } = props.rig;
  const { scale } = drawn;
  const language = useLanguage();
  const viewportWidth = viewport.width;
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
  const window = useMemo(
    () => windowOf(drawn, viewport, diagram.bounds, OVERSCAN),
    [drawn, viewport, diagram],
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
  const selected = scene.dots.find(({ stationId }) => stationId === selectedId);

  // The inner view undoes the scale it was drawn at. React commits that with the
  // drawing, so the two threads need no agreement and the map never jumps.
  return (
    <Animated.View aria-hidden style={[styles.layer, cameraStyle]}>
      <View
        testID="map-drawing"
        collapsable={false}
        style={[styles.layer, { transform: [{ scale: 1 / scale }] }]}
      >
        <SceneDrawing scene={scene} window={window} />
        {selected && <SelectionMark dot={selected} isHollow={!!minutes} />}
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
