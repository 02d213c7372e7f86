import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { DirectionView } from '@/core/widgets/direction-view';

import { grown, scaled, type Point, type Size } from '../domain/geometry';
import type { Picture } from '../domain/scene';
import { SceneDrawing } from './drawing/scene-drawing';
import { SelectionMark } from './drawing/selection-mark';

interface Props {
  /** Without one, screen readers pass the map by. */
  readonly label?: string;
  readonly pictureFor: (size: Size) => Picture;
  /** Grid points to mark. */
  readonly marks: readonly Point[];
}

/** Lines run on past the box, under the status bar and the sheet's corners. */
const BLEED = 64;

/** A picture that fills its box and takes no touches. */
export function StillMap({ label, pictureFor, marks }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const picture = useMemo(() => {
    if (width === 0) return undefined;
    const made = pictureFor({ width, height });
    return { ...made, drawn: grown(made.window, BLEED) };
  }, [pictureFor, width, height]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures nothing.
    if (layout.height === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }

  return (
    <DirectionView
      direction="ltr"
      testID="still-map"
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      onLayout={measure}
      style={styles.box}
    >
      {picture && (
        <View
          aria-hidden
          style={[
            styles.scene,
            { left: -picture.window.left, top: -picture.window.top },
          ]}
        >
          <SceneDrawing scene={picture.scene} window={picture.drawn} />
          {marks.map((mark, at) => (
            <SelectionMark key={at} dot={scaled(mark, picture.scale)} />
          ))}
        </View>
      )}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, pointerEvents: 'none' },
  scene: { position: 'absolute', width: '100%', height: '100%' },
});
