import { radius, space, themedStyles } from '@/core/theme';

/** The grey slab that a trip opens with, and the buttons at its foot. */
export const useSlabStyles = themedStyles((colours) => ({
  slab: {
    paddingVertical: space.snug,
    paddingHorizontal: space.inner,
    borderRadius: radius.slab,
    borderCurve: 'continuous',
    backgroundColor: colours.tint,
  },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.snug,
  },
  fitting: { maxWidth: '100%' },
  action: {
    flexGrow: 1,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: space.snug,
  },
}));
