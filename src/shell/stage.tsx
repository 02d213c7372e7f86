import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

/** react-native-screens' two states: detached, with its views kept, and on top. */
const INACTIVE = 0;
const ON_TOP = 2;

/** Holds screens of which one shows at a time, as the stock tabs do. */
export function Stage({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScreenContainer hasTwoStates style={styles.stage}>
      {children}
    </ScreenContainer>
  );
}

export function StageSlot({
  isShown,
  children,
}: {
  isShown: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen
      aria-hidden={!isShown}
      activityState={isShown ? ON_TOP : INACTIVE}
      style={[StyleSheet.absoluteFill, !isShown && styles.behind]}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  behind: { zIndex: -1 },
});
