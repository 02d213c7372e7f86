// The compiler may lift a callback out of a worklet, where a phone cannot call it.
'use no memo';

import { startTransition, useCallback, useEffect, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/core/theme';

import {
  isSame,
  onWholePixels,
  type Camera,
  type CameraLimits,
} from '../../domain/camera';
import type { Diagram } from '../../domain/diagram';
import { rescued } from '../../domain/framing';
import type { Box, Size } from '../../domain/geometry';
import type { Terrain } from '../../domain/terrain';
import { covers, stillCovers } from '../../domain/window';
import { OVERSCAN } from '../drawing/moving-layer';

export interface CameraSetting {
  readonly diagram: Diagram;
  readonly terrain?: Terrain;
  readonly viewport: Size;
  readonly area: Box;
  readonly opening: Camera;
  /** What the map was last drawn for. */
  readonly drawn: Camera;
  readonly onRedraw: (camera: Camera) => void;
}

export interface CameraMoves {
  /** Changes on every frame of a gesture, outside React. */
  readonly live: SharedValue<Camera>;
  /** Goes there smoothly, and draws the map once at most. */
  readonly glideTo: (target: Camera, duration?: number) => void;
  /** A worklet: stops the map under a finger. */
  readonly grab: () => void;
  /** A worklet: carries a finger's movement on, drawing what comes into view. */
  readonly coastTo: (target: Camera, duration: number) => void;
  /** Call when movement ends, to draw the map sharp where it came to rest. */
  readonly settle: () => void;
}

interface CameraRig extends CameraMoves {
  /** Goes there at once, drawing nothing on the way. */
  readonly cutTo: (target: Camera) => void;
}

/** A redraw costs frames, so it waits for a rest unless the edge is about to show. */
const MOVING = { margin: OVERSCAN, spare: OVERSCAN / 8 };
const AT_REST = { margin: OVERSCAN, spare: OVERSCAN / 2 };

const EASE_OUT = Easing.out(Easing.cubic);

function animate(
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
  setting: CameraSetting,
  { bounds }: CameraLimits,
): CameraRig {
  const { diagram, viewport, area, opening, drawn, onRedraw } = setting;
  const isRoaming = setting.terrain !== undefined;
  const live = useSharedValue<Camera>(drawn);
  const requested = useSharedValue<Camera>(drawn);
  const isGliding = useSharedValue(false);
  // The old drawing is still on screen, so a tap or the sheet may go first.
  const redraw = useCallback(
    (camera: Camera) => startTransition(() => onRedraw(camera)),
    [onRedraw],
  );

  useAnimatedReaction(
    () => live.get(),
    ({ x, y, scale }) => {
      const now = { x, y, scale };
      if (isGliding.get()) return;
      if (stillCovers(requested.get(), now, viewport, bounds, MOVING)) return;
      requested.set(now);
      scheduleOnRN(redraw, now);
    },
    [viewport, bounds, redraw],
  );

  const sharpen = useCallback(
    ({ x, y, scale }: Camera) => {
      const [had, now] = [requested.get(), { x, y, scale }];
      const isSharp = scale === had.scale;
      if (isSharp && stillCovers(had, now, viewport, bounds, AT_REST)) return;
      requested.set(now);
      redraw(now);
    },
    [requested, redraw, viewport, bounds],
  );

  const restingPlace = useCallback(
    (camera: Camera) => (isRoaming ? camera : rescued(diagram, camera, area)),
    [isRoaming, diagram, area],
  );

  const glideTo = useCallback(
    (camera: Camera, duration: number = motion.quick) => {
      const target = onWholePixels(restingPlace(camera));
      isGliding.set(true);
      // Where the old drawing would leave part of the screen bare, the new one goes first.
      if (!covers(requested.get(), target, viewport, bounds, MOVING)) {
        sharpen(target);
      }
      animate(live, target, duration, () => {
        sharpen(target);
        isGliding.set(false);
      });
    },
    [live, requested, isGliding, restingPlace, sharpen, viewport, bounds],
  );

  const settle = useCallback(() => {
    const camera = live.get();
    if (restingPlace(camera) === camera) sharpen(camera);
    else glideTo(camera, motion.settle);
  }, [live, restingPlace, sharpen, glideTo]);

  const grab = useCallback(() => {
    'worklet';
    cancelAnimation(live);
    isGliding.set(false);
  }, [live, isGliding]);

  const coastTo = useCallback(
    (target: Camera, duration: number) => {
      'worklet';
      animate(live, target, duration, settle);
    },
    [live, settle],
  );

  const cutTo = useCallback(
    (camera: Camera) => {
      const target = onWholePixels(camera);
      if (!isSame(requested.get(), target)) onRedraw(target);
      requested.set(target);
      live.set(target);
      isGliding.set(false);
    },
    [live, requested, isGliding, onRedraw],
  );

  // A map that the rider has not moved keeps fitting the room that it has.
  const framed = useRef(drawn);
  useEffect(() => {
    const [before, after] = [framed.current, onWholePixels(opening)];
    framed.current = after;
    if (!isSame(before, after) && isSame(before, live.get())) cutTo(after);
  }, [opening, live, cutTo]);

  return { live, glideTo, grab, coastTo, cutTo, settle };
}
