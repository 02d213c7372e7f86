import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import Modal from 'react-native-modal';

import { moveFocusTo, rememberFocus } from '../access/focus';
import { useBackLayer } from '../navigation/back';
import { useIsShown } from '../navigation/use-is-shown';
import { motion, radius, size, space, themedStyles } from '../theme';
import { sheetEdge } from './sheet-edge';

interface Props {
  readonly label: string;
  /** False while it slides away. */
  readonly isOpen: boolean;
  /** True while a second tap may yet belong to what is under the sheet. */
  readonly isUntouchable?: boolean;
  /** A drag down, Back, Escape and leaving the screen call this. */
  readonly onClose: () => void;
  /** It has slid away. */
  readonly onClosed: () => void;
  readonly onHeight: (height: number) => void;
  /** Dragging this closes the sheet. */
  readonly header: ReactNode;
  /** Stays in view while the rest scrolls. */
  readonly footer?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

// The library's slides start a whole screen away, so the sheet would show late.
const RISE = { from: { translateY: 260 }, to: { translateY: 0 } };
const SINK = { from: { translateY: 0 }, to: { translateY: 520 } };

/**
 * Covers only its own part of the screen, and leaves the rest live. It is the one
 * user of react-native-modal, which calls the deprecated InteractionManager.
 */
export function Sheet(props: Props): ReactNode {
  const { isOpen, isUntouchable = false, onClose, onHeight } = props;
  const styles = useStyles();
  const sheet = useRef<View>(null);
  useBackLayer(isOpen, onClose);
  // The focus is lost only once the sheet has slid away.
  useEffect(() => rememberFocus(), []);
  const takesFocus = useIsShown(isOpen && !isUntouchable);
  useEffect(() => {
    if (takesFocus && sheet.current) moveFocusTo(sheet.current);
  }, [takesFocus]);
  return (
    <Modal
      isVisible={isOpen}
      coverScreen={false}
      hasBackdrop={false}
      animationIn={RISE}
      animationOut={SINK}
      animationInTiming={motion.quick}
      animationOutTiming={motion.quick}
      swipeDirection="down"
      swipeThreshold={70}
      propagateSwipe
      onSwipeComplete={onClose}
      // The library's default would swallow Android's back button.
      onBackButtonPress={null as never}
      onModalHide={props.onClosed}
      style={styles.modal}
    >
      <View
        ref={sheet}
        role="dialog"
        aria-label={props.label}
        onAccessibilityEscape={onClose}
        onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
        style={[styles.sheet, isUntouchable && styles.untouchable, props.style]}
      >
        <View style={styles.grabber} />
        {props.header}
        <ScrollView bounces={false}>
          {/* The modal claims any touch that reaches it, which stops a phone's scrolling. */}
          <View
            testID="sheet-body"
            onStartShouldSetResponder={() => true}
            style={styles.body}
          >
            {props.children}
          </View>
        </ScrollView>
        {props.footer}
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  modal: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: size.content,
    maxHeight: '80%',
    paddingHorizontal: space.inner,
    ...sheetEdge(colours),
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  untouchable: { pointerEvents: 'none' },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: space.snug,
    borderRadius: radius.round,
    backgroundColor: colours.outline,
  },
  body: { gap: space.snug, paddingVertical: space.snug },
}));
