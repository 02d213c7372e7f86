import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '../platform/above-keyboard';
import { size, space, themedStyles } from '../theme';

/** A centred column clear of the system's bars and keyboard, for a screen with a list. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <AboveKeyboard style={[styles.ground, { paddingTop: insets.top }]}>
      <View style={styles.column}>{children}</View>
    </AboveKeyboard>
  );
}

/** The padding that lets scrolled content end clear of the home bar. */
export function useEndPadding(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + space.section };
}

interface Props {
  readonly children: ReactNode;
  readonly ref?: Ref<ScrollView>;
}

/** A screen whose contents scroll as one, a gutter apart. */
export function ScrollingScreen({ children, ref }: Props): ReactNode {
  const styles = useStyles();
  const endPadding = useEndPadding();
  return (
    <Screen>
      <ScrollView
        ref={ref}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[styles.contents, endPadding]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colours.paper },
  column: { flex: 1, width: '100%', maxWidth: size.content },
  contents: { padding: space.gutter, gap: space.gutter },
}));
