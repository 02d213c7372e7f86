import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useColours } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';

import type { StationFace } from './station-face';

export function BothNames({ face }: { face: StationFace }): ReactNode {
  return (
    <View style={styles.names}>
      <AppText size="row" weight="bold" style={styles.name}>
        {face.name}
      </AppText>
      <AppText
        size="detail"
        tone="muted"
        script={face.otherScript}
        style={styles.name}
      >
        {face.otherName}
      </AppText>
    </View>
  );
}

export function FacilityIcons({ face }: { face: StationFace }): ReactNode {
  const colours = useColours();
  if (face.icons.length === 0) return null;
  return (
    <View style={styles.facilities}>
      <Icon name={face.icons} size={18} colour={colours.muted} />
    </View>
  );
}

const styles = StyleSheet.create({
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.snug,
  },
  name: { flexShrink: 1 },
  facilities: { flexDirection: 'row', paddingTop: space.tight },
});
