import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, themedStyles } from '@/core/theme';

import type { Point } from '../../domain/geometry';

interface Props {
  readonly at: Point;
  /** A ring around what is written on the dot, rather than a disc over it. */
  readonly isHollow?: boolean;
}

const HALO = 44;

/** A view of its own, so that choosing a station redraws nothing else. */
export function SelectionMark({ at, isHollow }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      testID="map-selection"
      style={[styles.halo, { left: at.x - HALO / 2, top: at.y - HALO / 2 }]}
    >
      <View style={[styles.ring, isHollow ? styles.hollow : styles.filled]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  halo: {
    position: 'absolute',
    width: HALO,
    height: HALO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: `${colours.brand}38`,
  },
  ring: {
    borderWidth: 3,
    borderColor: colours.ink,
    borderRadius: radius.round,
  },
  hollow: { width: 24, height: 24, borderWidth: 2 },
  filled: { width: 18, height: 18, backgroundColor: colours.brand },
}));
