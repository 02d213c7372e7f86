import type { ReactNode } from 'react';

import { radius, space, themedStyles, useColours } from '../theme';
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
  const colours = useColours();
  const styles = useStyles();
  return (
    <Tap
      role={role}
      label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      {leading}
      <AppText
        size="detail"
        tone={isChosen ? 'black' : 'ink'}
        style={styles.label}
      >
        {label}
      </AppText>
      {isChosen && <Icon name="check" size={18} colour={colours.black} />}
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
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
}));
