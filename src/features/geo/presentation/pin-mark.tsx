import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColours } from '@/core/theme';
import { Icon } from '@/core/widgets/icon';
import type { Point } from '@/features/map/domain/geometry';

const SIZE = 40;
/** The glyph's tip is 22 of its 24 parts down. */
const TIP = (SIZE * 22) / 24;

export function PinMark({ at }: { at: Point }): ReactNode {
  const colours = useColours();
  return (
    <View
      testID="map-pin"
      style={[styles.pin, { left: at.x - SIZE / 2, top: at.y - TIP }]}
    >
      <Icon name="place" size={SIZE} colour={colours.ink} />
    </View>
  );
}

const styles = StyleSheet.create({ pin: { position: 'absolute' } });
