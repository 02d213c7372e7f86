import {
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '@/core/widgets/direction-view';

import { isSame, onWholePixels, type Camera } from '../domain/camera';
import { limitsOf } from '../domain/framing';
import { scaled, type Box, type Point, type Size } from '../domain/geometry';
import { windowsOf } from '../domain/window';
import { LiveMap, type MapHandle, type MapTouches } from './camera/live-map';
import { layerStyle } from './drawing/layer-style';
import { OVERSCAN } from './drawing/moving-layer';
import { SceneDrawing } from './drawing/scene-drawing';
import { SelectionMark } from './drawing/selection-mark';
import { useScene, useTextScale, type SceneLook } from './use-scene';

export type { MapHandle };

interface Props extends SceneLook, MapTouches {
  readonly ref: Ref<MapHandle>;
  readonly label: string;
  readonly viewport: Size;
  /** The part of the screen that no standing card covers. */
  readonly area: Box;
  readonly opening: Camera;
  /** A grid point to mark. */
  readonly selected: Point | undefined;
  /** Move with the map, and know the scale that it is drawn at. */
  readonly marks?: (scale: number) => ReactNode;
  /** Lies still over the map, and knows that scale too. */
  readonly overlay?: (scale: number) => ReactNode;
}

let hasShownAMap = false;

/** Reanimated and the gestures are slow to load, so the app's first map is shown before them. */
function useIsLive(): boolean {
  useEffect(() => {
    hasShownAMap = true;
  }, []);
  return useDeferredValue(true, hasShownAMap);
}

/** A diagram that pans, zooms and takes taps. */
export function NetworkMap({ ref, ...props }: Props): ReactNode {
  const { diagram, terrain, viewport, area, selected } = props;
  const isLive = useIsLive();
  const textScale = useTextScale();
  // What is off screen is for panning, so the map opens without it.
  const margin = useDeferredValue(OVERSCAN, 0);
  const [drawn, setDrawn] = useState(() => onWholePixels(props.opening));
  const opening = onWholePixels(props.opening);
  if (!isLive && !isSame(drawn, opening)) setDrawn(opening);

  // The compiler keeps neither, and a new one sets up the gestures or draws the map again.
  const limits = useMemo(
    () => limitsOf(diagram, area, textScale, terrain),
    [diagram, area, textScale, terrain],
  );
  const { bounds } = limits;
  const windows = useMemo(
    () => windowsOf(drawn, viewport, bounds, margin),
    [drawn, viewport, bounds, margin],
  );
  const scene = useScene(props, drawn.scale, viewport.width, windows);

  const mark = selected && scaled(selected, scene.scale);
  const isWrittenOn =
    scene.minuteMarks !== undefined ||
    scene.crosses?.some(({ x, y }) => x === mark?.x && y === mark.y);
  const drawing = (
    <>
      <SceneDrawing scene={scene} window={windows.drawn} />
      {mark && <SelectionMark at={mark} isHollow={isWrittenOn} />}
      {props.marks?.(scene.scale)}
    </>
  );
  const placed = [{ translateX: drawn.x }, { translateY: drawn.y }];
  return (
    <DirectionView
      direction="ltr"
      style={[StyleSheet.absoluteFill, styles.map]}
    >
      {isLive ? (
        <LiveMap
          {...props}
          ref={ref}
          scene={scene}
          limits={limits}
          drawn={drawn}
          onRedraw={setDrawn}
        >
          {drawing}
        </LiveMap>
      ) : (
        <View aria-hidden style={[layerStyle, { transform: placed }]}>
          {drawing}
        </View>
      )}
      {props.overlay?.(scene.scale)}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
