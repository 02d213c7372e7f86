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

import { isSame, onWholePixels, type Camera } from '../../domain/camera';
import { stillCovers } from '../../domain/window';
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
  /** Goes there at once, drawing nothing on the way. */
  readonly cutTo: (target: Camera) => void;
  /** Call when movement ends, to draw the map sharp where it came to rest. */
  readonly settle: () => void;
}

export type CameraMoves = Pick<CameraRig, 'live' | 'glideTo' | 'settle'>;

/** A redraw costs frames, so it waits for a rest unless the edge is about to show. */
const MOVING = { margin: OVERSCAN, spare: OVERSCAN / 8 };
const AT_REST = { margin: OVERSCAN, spare: OVERSCAN / 2 };

const EASE_OUT = Easing.out(Easing.cubic);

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
      if (stillCovers(requested.get(), now, viewport, bounds, MOVING)) return;
      requested.set(now);
      scheduleOnRN(redraw, now);
    },
    [viewport, bounds],
  );

  const sharpen = useCallback(() => {
    const { x, y, scale } = live.get();
    const [had, now] = [requested.get(), { x, y, scale }];
    const isSharp = scale === had.scale;
    if (isSharp && stillCovers(had, now, viewport, bounds, AT_REST)) return;
    requested.set(now);
    redraw(now);
  }, [live, requested, redraw, viewport, bounds]);

  const cutTo = useCallback(
    (camera: Camera) => {
      const target = onWholePixels(camera);
      live.set(target);
      requested.set(target);
      setDrawn((had) => (isSame(had, target) ? had : target));
    },
    [live, requested],
  );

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
    if (!isSame(before, after) && isSame(before, live.get())) cutTo(after);
  }, [opening, live, cutTo]);

  return { live, drawn, glideTo, cutTo, settle };
}
