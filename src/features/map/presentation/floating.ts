import { StyleSheet } from 'react-native';

import { palettes, radius, themedStyles, type Colours } from '@/core/theme';

const describe = (colours: Colours) =>
  ({
    /** Something that sits on the map. */
    card: {
      borderWidth: 2,
      borderColor: colours.outline,
      borderRadius: radius.slab,
      borderCurve: 'continuous',
      backgroundColor: colours.frost,
    },
    /** Something that rises over the map's lower edge. */
    sheet: {
      borderWidth: 2,
      borderBottomWidth: 0,
      borderColor: colours.outline,
      borderTopStartRadius: radius.sheet,
      borderTopEndRadius: radius.sheet,
      borderCurve: 'continuous',
      backgroundColor: colours.paper,
    },
    /** Lays cards out, and lets touches between them reach the map. */
    frame: { pointerEvents: 'box-none' },
  }) as const;

export const useFloating = themedStyles(describe);

/** @deprecated Light only. Use `useFloating`. */
export const floating = StyleSheet.create(describe(palettes.light));
