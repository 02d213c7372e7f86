import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colours, radius, space } from '../theme';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Tap } from './tap';

interface Props {
  readonly label: string;
  readonly isChosen: boolean;
  readonly onPress: () => void;
  readonly role?: 'checkbox' | 'radio';
  readonly leading?: ReactNode;
}

export function Chip({
  label,
  isChosen,
  onPress,
  role = 'checkbox',
  leading,
}: Props): ReactNode {
  return (
    <Tap
      role={role}
      label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      {leading}
      <AppText size="detail" style={styles.label}>
        {label}
      </AppText>
      {isChosen && <Icon name="check" size={18} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.inner,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colours.tint,
  },
  chosen: { backgroundColor: colours.brand },
  label: { flexShrink: 1 },
});
