import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { useColours } from '@/core/theme';

import type { Point } from '../../domain/geometry';
import { ENTRANCE_SIDE, type Ground } from '../../domain/scene';
import { squarePath, stairsPath } from '../../domain/svg-paths';

export function SceneGround({ ground }: { ground: Ground }): ReactNode {
  const colours = useColours();
  const { scale, layers } = ground;
  return (
    <G transform={`scale(${scale})`}>
      {layers.map(({ id, d, colour, width, opacity }) =>
        width === undefined ? (
          <Path key={id} d={d} fill={colours[colour]} fillRule="evenodd" />
        ) : (
          <Path
            key={id}
            testID={`map-${id}`}
            d={d}
            fill="none"
            stroke={colours[colour]}
            strokeWidth={width / scale}
            strokeOpacity={opacity}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ),
      )}
    </G>
  );
}

/** Stairs on a square. */
export function SceneEntrances({ at }: { at: readonly Point[] }): ReactNode {
  const colours = useColours();
  if (at.length === 0) return null;
  return (
    <>
      <Path
        testID="map-entrances"
        d={at.map((point) => squarePath(point, ENTRANCE_SIDE)).join('')}
        fill={colours.ink}
        stroke={colours.paper}
        strokeLinejoin="round"
      />
      <Path
        d={at.map(stairsPath).join('')}
        fill="none"
        stroke={colours.paper}
        strokeWidth={1.5}
      />
    </>
  );
}
