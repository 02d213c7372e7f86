import { radius, themedStyles } from '@/core/theme';

export const useFloating = themedStyles((colours) => ({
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
}));
