import type { ReactNode } from 'react';
import {
  StyleSheet,
  TouchableOpacity,
  type TouchableOpacityProps,
} from 'react-native';

import { spaceKeyProps } from '../platform/space-key';
import { size } from '../theme';

interface Props extends Omit<TouchableOpacityProps, 'role' | 'aria-label'> {
  /** What a screen reader says in place of the contents. */
  readonly label: string;
  readonly role?: 'button' | 'link' | 'tab' | 'radio' | 'checkbox' | 'switch';
}

/** Anything that can be pressed: thumb-sized, labelled, and fading. */
export function Tap({
  label,
  role = 'button',
  style,
  ...touchable
}: Props): ReactNode {
  return (
    <TouchableOpacity
      activeOpacity={0.6}
      aria-label={label}
      // The phones' TouchableOpacity drops the newer `role`.
      accessibilityRole={role}
      {...spaceKeyProps(role)}
      {...touchable}
      style={[styles.target, style]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
});
