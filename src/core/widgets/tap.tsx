import { createContext, use, useId, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { notePress } from '../access/focus';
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

/** Tells screens apart, so that a double tap does not reach through to the next. */
export const ScreenIdContext = createContext('');

/** Lets a gesture around some controls say whether a press on one counts. */
export const PressGate = createContext((): boolean => true);

let lastTap: TapMade | undefined;

/** Remembers a press, and tells whether it only repeats the one before. */
function repeatsLastTap(
  { nativeEvent: { pageX: x, pageY: y }, timeStamp }: GestureResponderEvent,
  control: Pick<TapMade, 'controlId' | 'screenId' | 'isDeliberate'>,
): boolean {
  const tap = { ...control, at: timeStamp, point: x || y ? { x, y } : null };
  const isRepeat = lastTap !== undefined && isRepeatedTap(lastTap, tap);
  lastTap = tap;
  return isRepeat;
}

interface Props extends Omit<PressableProps, 'role' | 'aria-label' | 'style'> {
  /** What a screen reader says in place of the contents. */
  readonly label: string;
  readonly role?: 'button' | 'link' | 'tab' | 'radio' | 'checkbox' | 'switch';
  /** While it is pressed. */
  readonly activeOpacity?: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: thumb-sized, labelled, and paler when held. */
export function Tap({
  label,
  role = 'button',
  activeOpacity: opacity = 0.6,
  style,
  onPress,
  onLongPress,
  ...pressable
}: Props): ReactNode {
  const control = {
    controlId: useId(),
    screenId: use(ScreenIdContext),
    isDeliberate: use(DeliberateContext),
  };
  const allowPress = use(PressGate);
  return (
    <Pressable
      aria-label={label}
      // VoiceOver knows no tabs, and would give this one no role at all.
      role={role === 'tab' && process.env.EXPO_OS === 'ios' ? 'button' : role}
      {...spaceKeyProps(role)}
      {...pressable}
      onPress={(event) => {
        const isRepeat = event?.nativeEvent && repeatsLastTap(event, control);
        if (isRepeat || !allowPress()) return;
        notePress(event?.currentTarget);
        onPress?.(event);
      }}
      onLongPress={
        onLongPress && ((event) => allowPress() && onLongPress(event))
      }
      style={({ pressed }) => [styles.target, style, pressed && { opacity }]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
});
