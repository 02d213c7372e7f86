import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';

import { colours, motion, radius, size, space } from '@/core/theme';
import { floating } from '@/features/map/presentation/floating';
import { useIsDocked } from '@/features/map/presentation/use-is-docked';

import type { Selection } from '../use-selection';
import { moveFocusTo, provideBackButton } from './sheet-platform';

provideBackButton();

interface Props {
  readonly label: string;
  readonly phase: Selection['phase'];
  readonly onClose: () => void;
  readonly onClosed: () => void;
  readonly onHeight: (height: number) => void;
  /** Dragging this closes the sheet. */
  readonly header: ReactNode;
  readonly children: ReactNode;
}

// The library's slides start a whole screen away, so the sheet would show late.
const RISE = { from: { translateY: 260 }, to: { translateY: 0 } };
const SINK = { from: { translateY: 0 }, to: { translateY: 520 } };

/** Covers only its own part of the screen: the map stays live around it. */
export function SheetFrame(props: Props): ReactNode {
  const { label, phase, onClose, onClosed, onHeight } = props;
  const isDocked = useIsDocked();
  const sheet = useRef<View>(null);
  const isOpen = phase === 'open';
  useEffect(() => {
    if (isOpen && sheet.current) moveFocusTo(sheet.current);
  }, [isOpen]);
  return (
    <Modal
      isVisible={phase !== 'closing'}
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
      onBackButtonPress={onClose}
      onModalHide={onClosed}
      style={styles.modal}
    >
      <View
        ref={sheet}
        role="dialog"
        aria-label={label}
        tabIndex={-1}
        onAccessibilityEscape={onClose}
        onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
        style={[
          floating.sheet,
          styles.sheet,
          isDocked && styles.docked,
          // The second tap of a double tap belongs to the map.
          phase === 'tapped' && styles.untouchable,
        ]}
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
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: size.content,
    maxHeight: '80%',
    paddingHorizontal: space.inner,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  docked: {
    width: size.floatingPanel,
    alignSelf: 'flex-start',
    marginStart: space.gutter,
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
});
