// The compiler may lift a callback out of a worklet, where a phone cannot call it.
'use no memo';

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type { Camera } from '../../domain/camera';
import { layerStyle } from './layer-style';

interface Props {
  readonly live: SharedValue<Camera>;
  /** What the children were drawn at. */
  readonly drawnScale: number;
  readonly children: ReactNode;
}

export function MovingMap({ live, drawnScale, children }: Props): ReactNode {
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

  // The inner view undoes the scale it was drawn at. React commits that with the
  // drawing, so the two threads need no agreement and the map never jumps.
  return (
    <Animated.View aria-hidden style={[layerStyle, cameraStyle]}>
      <View
        testID="map-drawing"
        collapsable={false}
        style={[layerStyle, { transform: [{ scale: 1 / drawnScale }] }]}
      >
        {children}
      </View>
    </Animated.View>
  );
}
