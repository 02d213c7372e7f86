import { radius, themedStyles } from '@/core/theme';
import { sheetEdge } from '@/core/widgets/sheet-edge';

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
  sheet: sheetEdge(colours),
  /** Lays cards out, and lets touches between them reach the map. */
  frame: { pointerEvents: 'box-none' },
}));
