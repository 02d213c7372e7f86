import { useEffect, useEffectEvent, type RefObject } from 'react';

import { clamp, zoomed, type CameraLimits } from '../../domain/camera';
import type { Point } from '../../domain/geometry';
import type { CameraMoves } from './use-camera';

const REST_MS = 120;

export function useWheelZoom(
  surface: RefObject<HTMLElement | null>,
  { live, grab, coastTo }: CameraMoves,
  limits: CameraLimits,
): void {
  const zoom = useEffectEvent((factor: number, about: Point) => {
    grab();
    live.set(zoomed(live.get(), factor, about, limits));
  });
  const comeToRest = useEffectEvent(() => coastTo(live.get(), 0));

  useEffect(() => {
    const element = surface.current;
    if (!element) return;
    let rest: ReturnType<typeof setTimeout> | undefined;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const about = { x: event.clientX - left, y: event.clientY - top };
      // A pinch on a trackpad arrives as small wheel steps with Ctrl held.
      const steps = -event.deltaY / (event.ctrlKey ? 70 : 300);
      zoom(2 ** clamp(steps, -1, 1), about);
      clearTimeout(rest);
      rest = setTimeout(() => comeToRest(), REST_MS);
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => {
      clearTimeout(rest);
      element.removeEventListener('wheel', onWheel);
    };
  }, [surface]);
}
