import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { readableOn } from '../domain/contrast';
import { radius, size, useColours } from '../theme';
import { Icon, type IconName } from './icon';

interface Props {
  readonly icon: IconName;
  /** "#RRGGBB". The glyph is black or white, whichever reads better on it. */
  readonly colour?: string;
  readonly diameter?: number;
}

export function Disc({ icon, colour, diameter = size.disc }: Props): ReactNode {
  const colours = useColours();
  const { fill, tone } = readableOn(colour ?? colours.tint);
  const ground = {
    width: diameter,
    height: diameter,
    lineHeight: diameter,
    backgroundColor: fill,
  };
  return (
    <Icon
      name={icon}
      size={diameter / 2}
      colour={colours[tone]}
      style={[styles.disc, ground]}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    flexShrink: 0,
    overflow: 'hidden',
    textAlign: 'center',
    borderRadius: radius.round,
  },
});
