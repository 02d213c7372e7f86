import {
  memo,
  useCallback,
  useImperativeHandle,
  useMemo,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';

import { motion } from '@/core/theme';
import { DirectionView } from '@/core/widgets/direction-view';

import { zoomed, type Camera } from '../domain/camera';
import {
  closeUpOf,
  limitsOf,
  revealing,
  stationTapped,
  wholeMap,
} from '../domain/framing';
import { centreOf, type Box, type Point, type Size } from '../domain/geometry';
import { TouchSurface } from './camera/touch-surface';
import { useCamera } from './camera/use-camera';
import { MovingMap } from './drawing/moving-map';
import { useScene, useTextScale, type SceneLook } from './use-scene';

export interface MapHandle {
  zoomBy(factor: number): void;
  showWhole(): void;
  /** For when the map changes too: it is then drawn only once. */
  cutToWhole(): void;
  showCloseUp(stationId: string): void;
  /** `clear` is the part of the screen that the cards and the sheet leave. */
  reveal(stationId: string, clear: Box): void;
}

interface Props extends SceneLook {
  readonly ref: Ref<MapHandle>;
  readonly label: string;
  readonly viewport: Size;
  /** The part of the screen that no standing card covers. */
  readonly area: Box;
  readonly opening: Camera;
  /** A grid point to mark. */
  readonly selected: Point | undefined;
  readonly onTap: (stationId: string | undefined) => void;
  /** Follows the `onTap` of its first tap, and the map zooms in. */
  readonly onDoubleTap?: () => void;
  /** Lies over the map, and knows the scale that it is drawn at. */
  readonly overlay?: (scale: number) => ReactNode;
}

/** A diagram that pans, zooms and takes taps. */
export const NetworkMap = memo(function NetworkMap({
  ref,
  ...props
}: Props): ReactNode {
  const { diagram, viewport, area, onTap } = props;
  const textScale = useTextScale();
  const limits = useMemo(
    () => limitsOf(diagram, area, textScale),
    [diagram, area, textScale],
  );
  const rig = useCamera(diagram, viewport, area, props.opening);
  const { live, glideTo } = rig;
  const scene = useScene(props, rig.drawn.scale, viewport.width);
  const { labels, scale } = scene;
  const pick = useCallback(
    (at: Point) =>
      onTap(stationTapped(diagram, live.get(), at, { labels, scale })),
    [onTap, diagram, live, labels, scale],
  );

  useImperativeHandle(ref, () => ({
    zoomBy: (by) => glideTo(zoomed(live.get(), by, centreOf(area), limits)),
    showWhole: () => glideTo(wholeMap(diagram, area), motion.settle),
    cutToWhole: () => rig.cutTo(wholeMap(diagram, area)),
    showCloseUp: (id) =>
      glideTo(closeUpOf(diagram.stopOf(id), live.get(), area)),
    reveal(id, clear) {
      const camera = live.get();
      const target = revealing(diagram.stopOf(id), camera, clear);
      if (target !== camera) glideTo(target, motion.settle);
    },
  }));

  return (
    <DirectionView
      direction="ltr"
      style={[StyleSheet.absoluteFill, styles.map]}
    >
      <MovingMap
        scene={scene}
        rig={rig}
        bounds={diagram.bounds}
        viewport={viewport}
        selected={props.selected}
      />
      <TouchSurface
        label={props.label}
        live={live}
        glideTo={glideTo}
        settle={rig.settle}
        limits={limits}
        onTap={pick}
        onDoubleTap={props.onDoubleTap}
      />
      {props.overlay?.(scale)}
    </DirectionView>
  );
});

const styles = StyleSheet.create({ map: { overflow: 'hidden' } });
