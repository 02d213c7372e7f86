import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useColours } from '@/core/theme';

import type { Point } from '../../domain/geometry';
import type { Stroke } from '../../domain/scene';
import { circlePath, crossPath, trackPath } from '../../domain/svg-paths';

const CROSS = { disc: 6.5, arm: 2.8 };

/** Fades a stretch, and breaks it into dashes. */
export function SceneGaps({ gaps }: { gaps: readonly Stroke[] }): ReactNode {
  const colours = useColours();
  if (gaps.length === 0) return null;
  const { width } = gaps[0];
  const over = {
    d: gaps.map(({ points }) => trackPath(points)).join(''),
    fill: 'none',
    stroke: colours.paper,
    strokeWidth: width + 2,
  };
  return (
    <>
      <Path testID="map-gaps" {...over} strokeOpacity={0.55} />
      <Path {...over} strokeDasharray={[width, width]} />
    </>
  );
}

export function SceneCrosses(props: { crosses: readonly Point[] }): ReactNode {
  const { crosses } = props;
  const colours = useColours();
  if (crosses.length === 0) return null;
  return (
    <>
      <Path
        d={crosses.map((at) => circlePath(at, CROSS.disc)).join('')}
        fill={colours.ink}
        stroke={colours.paper}
      />
      <Path
        testID="map-crosses"
        d={crosses.map((at) => crossPath(at, CROSS.arm)).join('')}
        stroke={colours.paper}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </>
  );
}
