import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  return (
    <View
      style={[
        styles.disc,
        { width: diameter, height: diameter, backgroundColor: fill },
      ]}
    >
      <Icon name={icon} size={diameter / 2} colour={colours[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
