// The compiler may lift a callback out of a worklet, where a phone cannot call it.
'use no memo';

import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { panned, zoomed, type CameraLimits } from '../../domain/camera';
import type { Point } from '../../domain/geometry';
import type { CameraMoves } from './use-camera';

/** An ease-out cubic starts at three times its mean speed: the finger's. */
const FLING_MS = 480;
const FLING_SECONDS_AT_FULL_SPEED = FLING_MS / 3000;
const TAP_SLOP = 8;

/** Pan, fling and pinch on the UI thread. Taps go to `onTap` at once. */
export function useMapGestures(
  { live, glideTo, settle }: CameraMoves,
  limits: CameraLimits,
  onTap: (at: Point) => void,
): ComposedGesture {
  const hasPinched = useSharedValue(false);
  return useMemo(() => {
    const pan = Gesture.Pan()
      .minDistance(TAP_SLOP)
      .averageTouches(true)
      .onBegin(() => hasPinched.set(false))
      .onStart(() => cancelAnimation(live))
      .onChange(({ changeX, changeY }) => {
        live.set(panned(live.get(), { x: changeX, y: changeY }, limits));
      })
      .onEnd(({ velocityX, velocityY }) => {
        // Fingers leave a pinch one by one, which is no fling.
        const carry = hasPinched.get() ? 0 : FLING_SECONDS_AT_FULL_SPEED;
        const by = { x: velocityX * carry, y: velocityY * carry };
        glideTo(panned(live.get(), by, limits), carry > 0 ? FLING_MS : 0);
      });

    const pinch = Gesture.Pinch()
      .onStart(() => {
        hasPinched.set(true);
        cancelAnimation(live);
      })
      .onChange(({ scaleChange, focalX, focalY }) => {
        const about = { x: focalX, y: focalY };
        live.set(zoomed(live.get(), scaleChange, about, limits));
      })
      .onEnd(() => scheduleOnRN(settle));

    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(TAP_SLOP)
      .runOnJS(true)
      .onEnd(({ x, y }, isTap) => {
        if (isTap) onTap({ x, y });
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [live, glideTo, settle, limits, onTap, hasPinched]);
}
