import type { ReactNode, Ref } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '@/core/platform/above-keyboard';
import { size, space, themedStyles } from '@/core/theme';

import { clamp } from '../domain/camera';
import { useFloating } from './floating';
import { useIsDocked } from './use-is-docked';

interface Props {
  /** Fills the box that the sheet leaves, and takes no touches. With none, the sheet starts under the controls. */
  readonly map: ReactNode;
  /** Round buttons that float on the map, at its two ends. */
  readonly controls?: ReactNode;
  /** They scroll as one. */
  readonly children: ReactNode;
  /** Buttons that stay at the screen's foot. */
  readonly foot?: ReactNode;
  readonly ref?: Ref<ScrollView>;
}

/** A short phone keeps its height for the answer; a tall one shares the rest. */
function stripOf(height: number): number {
  return Math.round(clamp(104 + (height - 640) * 0.6, 96, 320));
}

/** A screen as a sheet that scrolls up over a map, or docks beside it. */
export function SheetOverMap({
  map,
  controls,
  children,
  foot,
  ref,
}: Props): ReactNode {
  const styles = useStyles();
  const floating = useFloating();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const strip = stripOf(useWindowDimensions().height - top - bottom);
  const isDocked = useIsDocked();
  const column = isDocked ? styles.docked : styles.column;
  return (
    <AboveKeyboard
      style={[
        styles.ground,
        { paddingTop: top, paddingHorizontal: Math.max(left, right) },
      ]}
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
        style={column}
        contentContainerStyle={styles.scrolled}
      >
        <View
          style={[styles.controls, !isDocked && !!map && { height: strip }]}
        >
          {controls}
        </View>
        <View
          style={[
            floating.sheet,
            styles.sheet,
            { paddingBottom: space.section + (foot ? 0 : bottom) },
          ]}
        >
          {children}
        </View>
      </ScrollView>
      {foot && (
        <View
          style={[column, styles.foot, { paddingBottom: space.snug + bottom }]}
        >
          {foot}
        </View>
      )}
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
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: space.snug,
  },
  sheet: { flexGrow: 1, gap: space.snug, padding: space.inner },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.snug,
    paddingTop: space.snug,
    paddingHorizontal: space.inner,
    borderTopWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.paper,
  },
}));
