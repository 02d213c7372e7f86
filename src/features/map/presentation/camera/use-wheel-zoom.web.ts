import { useEffect, type RefObject } from 'react';

import { clamp, zoomed, type CameraLimits } from '../../domain/camera';
import type { CameraMoves } from './use-camera';

const REST_MS = 120;

export function useWheelZoom(
  surface: RefObject<HTMLElement | null>,
  { live, grab, coastTo }: CameraMoves,
  limits: CameraLimits,
): void {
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
      grab();
      live.set(zoomed(live.get(), 2 ** clamp(steps, -1, 1), about, limits));
      clearTimeout(rest);
      rest = setTimeout(() => coastTo(live.get(), 0), REST_MS);
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => {
      clearTimeout(rest);
      element.removeEventListener('wheel', onWheel);
    };
  }, [surface, live, grab, coastTo, limits]);
}
