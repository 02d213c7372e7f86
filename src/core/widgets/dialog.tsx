import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';

import { useBackLayer } from '../navigation/back';
import { radius, space, themedStyles } from '../theme';
import { AppText } from './app-text';
import { ButtonRow } from './button-row';
import { DirectionView } from './direction-view';
import { Deliberate } from './tap';

interface Props {
  readonly title: string;
  /** Back, Escape and leaving the screen call this. */
  readonly onDismiss: () => void;
  readonly buttons: readonly ReactNode[];
  readonly children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  onDismiss,
  buttons,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  useBackLayer(true, onDismiss);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      // Android's dialog takes the back button for itself.
      onRequestClose={process.env.EXPO_OS === 'web' ? undefined : onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <DirectionView style={styles.card}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.contents}
          >
            <AppText
              role="heading"
              size="heading"
              weight="bold"
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </AppText>
            {children}
          </ScrollView>
          <Deliberate>
            <ButtonRow>{buttons}</ButtonRow>
          </Deliberate>
        </DirectionView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.scrim,
  },
  card: {
    width: 320,
    maxWidth: '92%',
    maxHeight: '80%',
    gap: space.section,
    padding: 16,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.dialog,
    borderCurve: 'continuous',
    backgroundColor: colours.paper,
  },
  contents: { gap: space.inner },
}));
