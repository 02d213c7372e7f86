// The compiler may lift a callback out of a worklet, where a phone cannot call it.
'use no memo';

import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { panned, zoomed, type CameraLimits } from '../../domain/camera';
import type { Point } from '../../domain/geometry';
import type { CameraMoves } from './use-camera';

/** An ease-out cubic starts at three times its mean speed: the finger's. */
const FLING_MS = 480;
const FLING_SECONDS_AT_FULL_SPEED = FLING_MS / 3000;
/** A finger that rests sends nothing, so its reported speed is that of its last move. */
const RESTING_AFTER_MS = 100;
const TAP_SLOP = 8;
const LONG_PRESS_MS = 450;

function now(): number {
  'worklet';
  return performance.now();
}

/** Pan, fling and pinch on the UI thread. Taps go to `onTap` at once. */
export function useMapGestures(
  { live, grab, coastTo, settle }: CameraMoves,
  limits: CameraLimits,
  onTap: (at: Point) => void,
  onLongPress: ((at: Point) => void) | undefined,
): ComposedGesture {
  const hasPinched = useSharedValue(false);
  const movedAt = useSharedValue(0);
  return useMemo(() => {
    const pan = Gesture.Pan()
      .minDistance(TAP_SLOP)
      .averageTouches(true)
      .onBegin(() => hasPinched.set(false))
      .onStart(() => grab())
      .onChange(({ changeX: x, changeY: y }) => {
        if (x !== 0 || y !== 0) movedAt.set(now());
        live.set(panned(live.get(), { x, y }, limits));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const isResting = now() - movedAt.get() > RESTING_AFTER_MS;
        // Fingers leave a pinch one by one, which is no fling.
        const isFling = !isResting && !hasPinched.get();
        const carry = isFling ? FLING_SECONDS_AT_FULL_SPEED : 0;
        const by = { x: velocityX * carry, y: velocityY * carry };
        coastTo(panned(live.get(), by, limits), isFling ? FLING_MS : 0);
      });

    const pinch = Gesture.Pinch()
      .onStart(() => {
        hasPinched.set(true);
        grab();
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

    const longPress = Gesture.LongPress()
      .withTestId('map-long-press')
      .enabled(onLongPress !== undefined)
      .minDuration(LONG_PRESS_MS)
      .maxDistance(TAP_SLOP)
      .runOnJS(true)
      .onStart(({ x, y }) => onLongPress?.({ x, y }));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap, longPress);
  }, [
    live,
    grab,
    coastTo,
    settle,
    limits,
    onTap,
    onLongPress,
    hasPinched,
    movedAt,
  ]);
}
