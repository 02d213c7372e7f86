import type { ReactNode, Ref } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '@/core/platform/above-keyboard';
import { size, space, themedStyles } from '@/core/theme';
import { useEndPadding } from '@/core/widgets/screen';

import { clamp } from '../domain/camera';
import { useFloating } from './floating';
import { useIsDocked } from './use-is-docked';

interface Props {
  /** Fills the box that the sheet leaves, and takes no touches. */
  readonly map: ReactNode;
  /** They scroll as one, a gutter apart. */
  readonly children: ReactNode;
  readonly ref?: Ref<ScrollView>;
}

/** A short phone keeps its height for the answer; a tall one shares the rest. */
function stripOf(height: number): number {
  return Math.round(clamp(130 + (height - 640) * 0.5, 110, 320));
}

/** A screen as a sheet that scrolls up over a map, or docks beside it. */
export function SheetOverMap({ map, children, ref }: Props): ReactNode {
  const styles = useStyles();
  const floating = useFloating();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const strip = stripOf(useWindowDimensions().height - top - bottom);
  const isDocked = useIsDocked();
  const endPadding = useEndPadding();
  const side = Math.max(left, right);
  return (
    <AboveKeyboard
      style={[styles.ground, { paddingTop: top, paddingHorizontal: side }]}
    >
      <View
        style={[
          styles.map,
          { top },
          isDocked ? styles.beside : { height: strip },
        ]}
      >
        {map}
      </View>
      <ScrollView
        ref={ref}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        bounces={false}
        style={isDocked ? styles.docked : styles.column}
        contentContainerStyle={[
          styles.scrolled,
          { paddingTop: isDocked ? space.gutter : strip },
        ]}
      >
        <View style={[floating.sheet, styles.sheet, endPadding]}>
          {children}
        </View>
      </ScrollView>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colours) => ({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: colours.faintTint },
  map: { position: 'absolute', start: 0, end: 0 },
  beside: { start: size.floatingPanel + space.gutter, bottom: 0 },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  docked: { width: size.floatingPanel, marginStart: space.gutter },
  scrolled: { flexGrow: 1 },
  sheet: { flexGrow: 1, gap: space.gutter, padding: space.inner },
}));
