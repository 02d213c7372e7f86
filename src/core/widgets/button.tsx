import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { radius, size, space, themedStyles, useColours } from '../theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tap } from './tap';

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  /** A screen has one main button; `small` fits inside rows and notes. */
  readonly kind?: 'main' | 'tinted' | 'small' | 'destructive';
  readonly icon?: IconName;
  readonly isBusy?: boolean;
  readonly isDisabled?: boolean;
  /** For one that shows and hides something. */
  readonly isExpanded?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

const TONES = {
  main: 'black',
  tinted: 'ink',
  small: 'ink',
  destructive: 'danger',
} as const;

export function Button({
  label,
  onPress,
  kind = 'tinted',
  icon,
  isBusy = false,
  isDisabled = false,
  isExpanded,
  style,
}: Props): ReactNode {
  const colours = useColours();
  const styles = useStyles();
  const tone = isDisabled ? 'muted' : TONES[kind];
  return (
    <Tap
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-expanded={isExpanded}
      style={[
        styles.button,
        kind === 'main' && styles.main,
        kind === 'small' && styles.small,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} colour={colours[tone]} />
      )}
      <AppText
        size={kind === 'small' ? 'detail' : 'row'}
        weight="bold"
        tone={tone}
        isCentred
        style={styles.label}
      >
        {label}
      </AppText>
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.snug,
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colours.tint,
  },
  main: { backgroundColor: colours.brand },
  small: { minHeight: size.target, paddingHorizontal: space.inner },
  disabled: { backgroundColor: colours.faintTint },
  label: { flexShrink: 1 },
}));
