import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, radius } from '@/core/theme';

import type { Point } from '../../domain/geometry';

interface Props {
  readonly dot: Point & { readonly radius?: number };
  /** A ring around the dot's minutes, rather than a disc over them. */
  readonly isHollow?: boolean;
}

const HALO = 44;

/** A view of its own, so that choosing a station redraws nothing else. */
export function SelectionMark({ dot, isHollow }: Props): ReactNode {
  const across = isHollow ? 28 : Math.max(16, 2 * (dot.radius ?? 0) + 3);
  return (
    <View
      testID="map-selection"
      style={[styles.halo, { left: dot.x - HALO / 2, top: dot.y - HALO / 2 }]}
    >
      <View
        style={[
          styles.ring,
          !isHollow && styles.filled,
          { width: across, height: across },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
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
  filled: { backgroundColor: colours.brand },
});
