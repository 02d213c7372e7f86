import { Fragment, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { readableOn } from '@/core/domain/contrast';
import { useColours, useScheme } from '@/core/theme';

import type { Stroke } from '../../domain/scene';
import { trackPath } from '../../domain/svg-paths';

/** The paper that shows on each side of a line where it crosses another. */
const CASING = 1.5;
const DIMMED_OPACITY = 0.28;
/** A dark line keeps its true colour at night, and so needs a pale edge. */
const NIGHT_EDGE = 0.6;

function StrokePaths({ stroke }: { stroke: Stroke }): ReactNode {
  const { colour, width, isDimmed, isHollow } = stroke;
  const colours = useColours();
  const isLost = useScheme() === 'dark' && readableOn(colour).tone === 'white';
  const along = {
    d: trackPath(stroke.points),
    fill: 'none',
    strokeLinejoin: 'round',
  } as const;
  const paper = { ...along, stroke: colours.paper };
  return (
    <Fragment>
      {!isDimmed && <Path {...paper} strokeWidth={width + 2 * CASING} />}
      {isLost && !isDimmed && (
        <Path
          {...along}
          stroke={colours.muted}
          strokeWidth={width + 2 * NIGHT_EDGE}
        />
      )}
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

export function SceneTracks({ strokes }: Props): ReactNode {
  return strokes.map((stroke) => (
    <StrokePaths key={stroke.id} stroke={stroke} />
  ));
}

/** Greys the tracks over: while colour means time, it must not mean a line. */
export function PlainTracks({ strokes }: Props): ReactNode {
  const colours = useColours();
  if (strokes.length === 0) return null;
  return (
    <Path
      d={strokes.map(({ points }) => trackPath(points)).join('')}
      fill="none"
      stroke={colours.track}
      strokeWidth={strokes[0].width + 2 * NIGHT_EDGE + 0.5}
      strokeLinejoin="round"
    />
  );
}
