import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColours, type Colours } from '@/core/theme';

import {
  boxAround,
  boxesMeet,
  grown,
  holds,
  type Box,
  type Point,
} from '../../domain/geometry';
import type { Dot, Scene } from '../../domain/scene';
import { boxPath, circlePath } from '../../domain/svg-paths';
import { SceneEntrances, SceneGround } from './scene-ground';
import { SceneMinutes } from './scene-minutes';
import { SceneCrosses, SceneGaps } from './scene-shut';
import { PlainTracks, SceneTracks } from './scene-tracks';

/** Dots that look alike share one path, however many there are. */
function dotPaths(dots: readonly Dot[], colours: Colours): ReactNode[] {
  const paths = new Map<string, { look: Dot; d: string }>();
  for (const dot of dots) {
    const key = [dot.fill, dot.ring, dot.ringWidth].join();
    const circle = circlePath(dot, dot.radius - dot.ringWidth / 2);
    paths.set(key, { look: dot, d: (paths.get(key)?.d ?? '') + circle });
  }
  return [...paths].map(([key, { look, d }]) => (
    <Path
      key={key}
      d={d}
      fill={look.fill ?? (look.ring ? colours.white : colours.paper)}
      stroke={look.ring ?? colours.ink}
      strokeWidth={look.ringWidth}
    />
  ));
}

interface Props {
  readonly scene: Scene;
  readonly window: Box;
}

/** Only as large as the window: Android draws an SVG into a bitmap of its size. */
export function SceneShapes({ scene, window }: Props): ReactNode {
  const colours = useColours();
  // Phones cut an SVG's size to whole pixels, which would shift it off its names.
  const [left, top] = [Math.floor(window.left), Math.floor(window.top)];
  const width = Math.ceil(window.right) - left;
  const height = Math.ceil(window.bottom) - top;
  const near = grown(window, 12);
  const strokes = scene.strokes.filter(({ points }) =>
    boxesMeet(near, boxAround(points)),
  );
  const isNear = (point: Point): boolean => holds(near, point);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={{ position: 'absolute', left, top }}
    >
      {scene.ground && <SceneGround ground={scene.ground} />}
      <SceneTracks strokes={strokes} />
      {scene.minuteMarks && <PlainTracks strokes={strokes} />}
      {/* Names avoid only the lines in full colour, so they blank the rest. */}
      {scene.strokes.some(({ isDimmed }) => isDimmed) && (
        <Path
          d={scene.labels.map(({ box }) => boxPath(box)).join('')}
          fill={colours.faintTint}
        />
      )}
      {scene.gaps && <SceneGaps gaps={scene.gaps} />}
      {scene.entrances && <SceneEntrances at={scene.entrances} />}
      {dotPaths(scene.dots.filter(isNear), colours)}
      {scene.minuteMarks && (
        <SceneMinutes marks={scene.minuteMarks.filter(isNear)} />
      )}
      {scene.crosses && <SceneCrosses crosses={scene.crosses} />}
    </Svg>
  );
}
