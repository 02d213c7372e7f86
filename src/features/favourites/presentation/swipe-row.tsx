// The compiler may lift a callback out of a worklet, where a phone cannot call it.
'use no memo';

import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion, space, themedStyles, useColours } from '@/core/theme';
import { Icon } from '@/core/widgets/icon';
import { PressGate } from '@/core/widgets/tap';

interface Props {
  readonly onSwipe: () => void;
  readonly children: ReactNode;
}

const STARTS_AFTER = 12;
const DELETES_AFTER = 96;

/**
 * Swipes away to either side, so it is the same in both directions of text.
 * One touch does one thing: a drag presses nothing, though a mouse clicks when
 * it lets go, and a long press does not go on to become a swipe.
 */
export function SwipeRow({ onSwipe, children }: Props): ReactNode {
  const colours = useColours();
  const styles = useStyles();
  const shift = useSharedValue(0);
  const touchDid = useSharedValue<'nothing' | 'press' | 'drag'>('nothing');
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));

  const pan = Gesture.Pan()
    .withTestId('swipe-row')
    .runOnJS(true)
    .activeOffsetX([-STARTS_AFTER, STARTS_AFTER])
    .failOffsetY([-STARTS_AFTER, STARTS_AFTER])
    .onBegin(() => touchDid.set('nothing'))
    .onUpdate(({ translationX }) => {
      if (touchDid.get() === 'press') return;
      touchDid.set('drag');
      shift.set(translationX);
    })
    .onEnd(({ translationX }, wasReleased) => {
      if (touchDid.get() === 'press') return;
      if (wasReleased && Math.abs(translationX) > DELETES_AFTER) onSwipe();
      // The row is still here after a short swipe, or a failed write.
      shift.set(withTiming(0, { duration: motion.quick }));
      setTimeout(() => touchDid.set('nothing'), motion.quick);
    });

  const allowPress = useCallback(() => {
    if (touchDid.get() === 'drag') return false;
    touchDid.set('press');
    return true;
  }, [touchDid]);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        <View style={styles.behind}>
          <Icon name="delete" colour={colours.danger} />
          <Icon name="delete" colour={colours.danger} />
        </View>
        <Animated.View style={[styles.front, shifted]}>
          <PressGate value={allowPress}>{children}</PressGate>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colours.tint,
  },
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
}));
