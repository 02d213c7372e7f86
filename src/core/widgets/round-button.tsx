import type { ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';

import { radius, themedStyles } from '../theme';
import { Icon, type IconName } from './icon';
import { Tap } from './tap';

interface Props {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  /** Pick what stands out from the ground: paper on a slab, tint on paper. */
  readonly fill?: 'tint' | 'paper' | 'none';
  readonly style?: StyleProp<ViewStyle>;
}

export function RoundButton({
  icon,
  label,
  onPress,
  fill = 'tint',
  style,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      label={label}
      onPress={onPress}
      activeOpacity={0.4}
      style={[styles.button, fill !== 'none' && styles[fill], style]}
    >
      <Icon name={icon} />
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  tint: { backgroundColor: colours.tint },
  paper: { backgroundColor: colours.paper },
}));
