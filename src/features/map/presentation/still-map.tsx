import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '@/core/widgets/direction-view';

import { grown, scaled, type Point, type Size } from '../domain/geometry';
import type { Picture } from '../domain/scene';
import { SceneDrawing } from './drawing/scene-drawing';
import { SelectionMark } from './drawing/selection-mark';
import { useMeasuredSize } from './use-measured-size';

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
  const [size, measure] = useMeasuredSize();
  const picture = useMemo(() => {
    if (!size) return undefined;
    const made = pictureFor(size);
    return { ...made, drawn: grown(made.window, BLEED) };
  }, [pictureFor, size]);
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
            <SelectionMark key={at} at={scaled(mark, picture.scene.scale)} />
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
