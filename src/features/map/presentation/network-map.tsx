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
import { scaled, type Box, type Point, type Size } from '../domain/geometry';
import { windowsOf } from '../domain/window';
import { LiveMap, type MapHandle, type MapTouches } from './camera/live-map';
import { layerStyle } from './drawing/layer-style';
import {
  IS_STILL_FIRST,
  OPENING_OVERSCAN,
  OVERSCAN,
} from './drawing/moving-layer';
import { SceneDrawing } from './drawing/scene-drawing';
import { SelectionMark } from './drawing/selection-mark';
import { useScene, type SceneLook } from './use-scene';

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

let isLiveAtOnce = !IS_STILL_FIRST;

/** Reanimated and the gestures are slow to load, so a browser is shown its first map before them. */
function useIsLive(): boolean {
  useEffect(() => {
    isLiveAtOnce = true;
  }, []);
  return useDeferredValue(true, isLiveAtOnce);
}

/** A diagram that pans, zooms and takes taps. */
export function NetworkMap({
  ref,
  label,
  diagram,
  featuredIds,
  terrain,
  decorate,
  viewport,
  area,
  opening: wanted,
  selected,
  marks,
  overlay,
  onTap,
  onDoubleTap,
  onLongPress,
}: Props): ReactNode {
  const isLive = useIsLive();
  const margin = useDeferredValue(OVERSCAN, OPENING_OVERSCAN);
  const [drawn, setDrawn] = useState(() => onWholePixels(wanted));
  const opening = onWholePixels(wanted);
  if (!isLive && !isSame(drawn, opening)) setDrawn(opening);

  const { bounds } = terrain ?? diagram;
  // The compiler keeps no value across the hook below, and a new one would draw the map again.
  const windows = useMemo(
    () => windowsOf(drawn, viewport, bounds, margin),
    [drawn, viewport, bounds, margin],
  );
  const scene = useScene(
    { diagram, featuredIds, terrain, decorate },
    drawn.scale,
    viewport.width,
    windows,
  );

  const mark = selected && scaled(selected, scene.scale);
  const isWrittenOn =
    scene.minuteMarks !== undefined ||
    scene.crosses?.some(({ x, y }) => x === mark?.x && y === mark.y);
  const drawing = (
    <>
      <SceneDrawing scene={scene} window={windows.drawn} />
      {mark && <SelectionMark at={mark} isHollow={isWrittenOn} />}
      {marks?.(scene.scale)}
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
          label={label}
          diagram={diagram}
          terrain={terrain}
          viewport={viewport}
          area={area}
          opening={wanted}
          onTap={onTap}
          onDoubleTap={onDoubleTap}
          onLongPress={onLongPress}
          ref={ref}
          scene={scene}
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
      {overlay?.(scene.scale)}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
