// The compiler may lift a callback out of a worklet, where a phone cannot call it.
'use no memo';

import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colours, motion, space } from '@/core/theme';
import { Icon } from '@/core/widgets/icon';

interface Props {
  readonly onSwipe: () => void;
  /** A mouse clicks when it lets go of a drag, so presses go through `guard`. */
  readonly children: (guard: (press: () => void) => () => void) => ReactNode;
}

const STARTS_AFTER = 12;
const DELETES_AFTER = 96;

/** Swipes away to either side, so it is the same in both directions of text. */
export function SwipeRow({ onSwipe, children }: Props): ReactNode {
  const shift = useSharedValue(0);
  const isDragging = useSharedValue(false);
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));

  const pan = Gesture.Pan()
    .withTestId('swipe-row')
    .runOnJS(true)
    .activeOffsetX([-STARTS_AFTER, STARTS_AFTER])
    .failOffsetY([-STARTS_AFTER, STARTS_AFTER])
    .onUpdate(({ translationX }) => {
      isDragging.set(true);
      shift.set(translationX);
    })
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased && Math.abs(translationX) > DELETES_AFTER) onSwipe();
      // The row is still here after a short swipe, or a failed write.
      shift.set(withTiming(0, { duration: motion.quick }));
      setTimeout(() => isDragging.set(false), motion.quick);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        <View style={styles.behind}>
          <Icon name="delete" colour={colours.danger} />
          <Icon name="delete" colour={colours.danger} />
        </View>
        <Animated.View style={[styles.front, shifted]}>
          {children((press) => () => {
            if (!isDragging.get()) press();
          })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  behind: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    start: 1,
    end: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.section,
    backgroundColor: colours.dangerWash,
  },
  front: { backgroundColor: colours.paper },
});
