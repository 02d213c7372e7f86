import { useImperativeHandle, useMemo, type ReactNode, type Ref } from 'react';

import { motion } from '@/core/theme';

import { gridPointAt, zoomed } from '../../domain/camera';
import {
  closeUpOf,
  limitsOf,
  revealing,
  stationTapped,
  wholeMap,
} from '../../domain/framing';
import { centreOf, type Box, type Point } from '../../domain/geometry';
import type { Scene } from '../../domain/scene';
import { MovingMap } from '../drawing/moving-map';
import { useTextScale } from '../use-scene';
import { TouchSurface } from './touch-surface';
import { useCamera, type CameraSetting } from './use-camera';

export interface MapHandle {
  zoomBy(factor: number): void;
  showWhole(): void;
  /** For when the map changes too: it is then drawn only once. */
  cutToWhole(): void;
  showCloseUp(stationId: string): void;
  /** A station or a grid point. `clear` is the part of the screen that the cards and the sheet leave. */
  reveal(what: string | Point, clear: Box): void;
}

/** Each is told the grid point that was touched. */
export interface MapTouches {
  readonly onTap: (stationId: string | undefined, at: Point) => void;
  /** Follows the `onTap` of its first tap, and the map zooms in. */
  readonly onDoubleTap?: () => void;
  readonly onLongPress?: (at: Point) => void;
}

interface Props extends CameraSetting, MapTouches {
  readonly ref: Ref<MapHandle>;
  readonly label: string;
  readonly scene: Scene;
  /** The scene, drawn. */
  readonly children: ReactNode;
}

/** Puts a drawing under the rider's fingers. */
export function LiveMap(props: Props): ReactNode {
  const { ref, diagram, terrain, area, onTap, onLongPress } = props;
  const textScale = useTextScale();
  // New limits would set the gestures up again.
  const limits = useMemo(
    () => limitsOf(diagram, area, textScale, terrain),
    [diagram, area, textScale, terrain],
  );
  const { labels, scale } = props.scene;
  const { live, glideTo, coastTo, cutTo, settle, grab } = useCamera(
    props,
    limits,
  );

  useImperativeHandle(ref, () => ({
    zoomBy: (by) => glideTo(zoomed(live.get(), by, centreOf(area), limits)),
    showWhole: () => glideTo(wholeMap(diagram, area), motion.settle),
    cutToWhole: () => cutTo(wholeMap(diagram, area)),
    showCloseUp: (id) =>
      glideTo(closeUpOf(diagram.stopOf(id), live.get(), area)),
    reveal(what, clear) {
      const camera = live.get();
      const point = typeof what === 'string' ? diagram.stopOf(what) : what;
      const target = revealing(point, camera, clear);
      if (target !== camera) glideTo(target, motion.settle);
    },
  }));

  return (
    <>
      <MovingMap live={live} drawnScale={scale}>
        {props.children}
      </MovingMap>
      <TouchSurface
        label={props.label}
        live={live}
        glideTo={glideTo}
        coastTo={coastTo}
        settle={settle}
        grab={grab}
        limits={limits}
        onTap={(at) =>
          onTap(
            stationTapped(diagram, live.get(), at, { labels, scale }),
            gridPointAt(live.get(), at),
          )
        }
        onDoubleTap={props.onDoubleTap}
        onLongPress={
          onLongPress && ((at) => onLongPress(gridPointAt(live.get(), at)))
        }
      />
    </>
  );
}
