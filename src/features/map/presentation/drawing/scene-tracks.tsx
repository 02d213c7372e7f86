import { Fragment, memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { colours } from '@/core/theme';

import type { Stroke } from '../../domain/scene';
import { trackPath } from '../../domain/svg-paths';

/** The paper that shows on each side of a line where it crosses another. */
const CASING = 1.5;
const DIMMED_OPACITY = 0.28;
const PLAIN_TRACK = '#C4C4C9';

function StrokePaths({ stroke }: { stroke: Stroke }): ReactNode {
  const { colour, width, isDimmed, isHollow } = stroke;
  const along = {
    d: trackPath(stroke.points),
    fill: 'none',
    strokeLinejoin: 'round',
  } as const;
  const paper = { ...along, stroke: colours.paper };
  return (
    <Fragment>
      {!isDimmed && <Path {...paper} strokeWidth={width + 2 * CASING} />}
      <Path
        {...along}
        stroke={colour}
        strokeWidth={width}
        strokeOpacity={isDimmed ? DIMMED_OPACITY : 1}
      />
      {isHollow && <Path {...paper} strokeWidth={width * 0.3} />}
    </Fragment>
  );
}

interface Props {
  readonly strokes: readonly Stroke[];
}

export const SceneTracks = memo(function SceneTracks({
  strokes,
}: Props): ReactNode {
  return strokes.map((stroke) => (
    <StrokePaths key={stroke.id} stroke={stroke} />
  ));
});

/** Greys the tracks over: while colour means time, it must not mean a line. */
export function PlainTracks({ strokes }: Props): ReactNode {
  if (strokes.length === 0) return null;
  return (
    <Path
      d={strokes.map(({ points }) => trackPath(points)).join('')}
      fill="none"
      stroke={PLAIN_TRACK}
      strokeWidth={strokes[0].width + 1}
      strokeLinejoin="round"
    />
  );
}
