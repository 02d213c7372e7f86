import { StyleSheet } from 'react-native';

import { size, space } from '@/core/theme';

export const RAIL_WIDTH = 6;

export const ladderStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.inner },
  track: { width: size.target, alignItems: 'center' },
  rail: { flex: 1, width: RAIL_WIDTH },
  text: { flex: 1, justifyContent: 'center' },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.snug,
  },
  // Takes the room beside the time, or a line of its own when text is large.
  name: { flexGrow: 1, flexBasis: '55%', maxWidth: '100%' },
});
