// The compiler may lift a callback out of a worklet, where a phone cannot call it.
'use no memo';

import {
  startTransition,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/core/theme';

import { stillCovers, type Camera } from '../../domain/camera';
import type { Diagram } from '../../domain/diagram';
import { rescued } from '../../domain/framing';
import type { Box, Size } from '../../domain/geometry';
import { OVERSCAN } from '../drawing/moving-layer';

export interface CameraRig {
  /** Changes on every frame of a gesture, outside React. */
  readonly live: SharedValue<Camera>;
  /** What the map was last drawn for. */
  readonly drawn: Camera;
  /** Callable from either thread. */
  readonly glideTo: (target: Camera, duration?: number) => void;
  /** Call when movement ends, to draw the map sharp where it came to rest. */
  readonly settle: () => void;
}

const EASE_OUT = Easing.out(Easing.cubic);

/** Whole pixels keep the text sharp. */
function onWholePixels({ x, y, scale }: Camera): Camera {
  'worklet';
  return { x: Math.round(x), y: Math.round(y), scale };
}

function isSame(a: Camera, b: Camera): boolean {
  return a.x === b.x && a.y === b.y && a.scale === b.scale;
}

function glide(
  live: SharedValue<Camera>,
  camera: Camera,
  duration: number,
  onArrival: () => void,
): void {
  'worklet';
  const target = { ...onWholePixels(camera) };
  live.set(
    withTiming(target, { duration, easing: EASE_OUT }, (isFinished) => {
      if (isFinished) scheduleOnRN(onArrival);
    }),
  );
}

/**
 * One transform moves a drawing that is larger than the screen. React draws
 * again only when a zoom ends or the drawing no longer covers the screen.
 */
export function useCamera(
  diagram: Diagram,
  viewport: Size,
  area: Box,
  opening: Camera,
): CameraRig {
  const [drawn, setDrawn] = useState(() => onWholePixels(opening));
  const live = useSharedValue<Camera>(drawn);
  const requested = useSharedValue<Camera>(drawn);
  const { bounds } = diagram;
  // The old drawing is still on screen, so a tap or the sheet may go first.
  const redraw = useCallback(
    (camera: Camera) => startTransition(() => setDrawn(camera)),
    [],
  );

  useAnimatedReaction(
    () => live.get(),
    ({ x, y, scale }) => {
      const now = { x, y, scale };
      if (stillCovers(requested.get(), now, viewport, bounds, OVERSCAN)) return;
      requested.set(now);
      scheduleOnRN(redraw, now);
    },
    [viewport, bounds],
  );

  const sharpen = useCallback(() => {
    const { x, y, scale } = live.get();
    if (scale === requested.get().scale) return;
    requested.set({ x, y, scale });
    redraw({ x, y, scale });
  }, [live, requested, redraw]);

  const settle = useCallback(() => {
    sharpen();
    const camera = live.get();
    const target = rescued(diagram, camera, area);
    if (target !== camera) glide(live, target, motion.settle, sharpen);
  }, [diagram, area, live, sharpen]);

  const glideTo = useCallback(
    (target: Camera, duration?: number) => {
      'worklet';
      glide(live, target, duration ?? motion.quick, settle);
    },
    [live, settle],
  );

  // A map that the rider has not moved keeps fitting the room that it has.
  const framed = useRef(drawn);
  useEffect(() => {
    const [before, after] = [framed.current, onWholePixels(opening)];
    framed.current = after;
    if (isSame(before, after) || !isSame(before, live.get())) return;
    live.set(after);
    sharpen();
  }, [opening, live, sharpen]);

  return { live, drawn, glideTo, settle };
}
