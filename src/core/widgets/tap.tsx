import { createContext, use, useId, type ReactNode } from 'react';
import {
  StyleSheet,
  TouchableOpacity,
  type GestureResponderEvent,
  type TouchableOpacityProps,
} from 'react-native';

import { isRepeatedTap, type TapMade } from '../domain/repeated-tap';
import { spaceKeyProps } from '../platform/space-key';
import { size } from '../theme';

const DeliberateContext = createContext(false);

/**
 * Wraps controls that store, delete, send or dismiss something. Each acts once
 * for a double tap, and not at all when it has just come under the finger.
 */
export function Deliberate({ children }: { children: ReactNode }): ReactNode {
  return <DeliberateContext value>{children}</DeliberateContext>;
}

/** Lets a gesture around some controls say whether a press on one counts. */
export const PressGate = createContext((): boolean => true);

let lastTap: TapMade | undefined;

/** Remembers a press, and tells whether it only repeats the one before. */
function repeatsLastTap(
  { nativeEvent: { pageX: x, pageY: y }, timeStamp }: GestureResponderEvent,
  control: Pick<TapMade, 'controlId' | 'isDeliberate'>,
): boolean {
  const tap = { ...control, at: timeStamp, point: x || y ? { x, y } : null };
  const isRepeat = lastTap !== undefined && isRepeatedTap(lastTap, tap);
  lastTap = tap;
  return isRepeat;
}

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
  onPress,
  onLongPress,
  ...touchable
}: Props): ReactNode {
  const control = { controlId: useId(), isDeliberate: use(DeliberateContext) };
  const allowPress = use(PressGate);
  return (
    <TouchableOpacity
      activeOpacity={0.6}
      aria-label={label}
      // The phones' TouchableOpacity drops the newer `role`.
      accessibilityRole={role}
      {...spaceKeyProps(role)}
      {...touchable}
      onPress={(event) => {
        const isRepeat = event?.nativeEvent && repeatsLastTap(event, control);
        if (!isRepeat && allowPress()) onPress?.(event);
      }}
      onLongPress={
        onLongPress && ((event) => allowPress() && onLongPress(event))
      }
      style={[styles.target, style]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
});
