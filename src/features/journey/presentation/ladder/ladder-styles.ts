import { radius, space, themedStyles } from '@/core/theme';

const TRACK = 24;
const RAIL = 6;
const DOT = 16;

export const useLadderStyles = themedStyles((colours) => ({
  /** Text keeps clear of the track, which its markers hang into. */
  rung: { paddingStart: TRACK + space.inner },
  spaced: { paddingBottom: space.tight },
  centred: { justifyContent: 'center' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.snug,
  },
  // Takes the room beside the time, or a line of its own when text is large.
  words: { flexGrow: 1, flexBasis: '55%', maxWidth: '100%' },
  marker: {
    position: 'absolute',
    top: 0,
    start: -TRACK - space.inner,
    width: TRACK,
    alignItems: 'center',
  },
  rail: {
    position: 'absolute',
    start: (TRACK - RAIL) / 2,
    top: TRACK / 2,
    bottom: -space.snug,
    width: RAIL,
  },
  dot: {
    position: 'absolute',
    top: space.tight,
    start: -space.inner - (TRACK + DOT) / 2,
    width: DOT,
    height: DOT,
    borderWidth: 4,
    borderRadius: radius.round,
    backgroundColor: colours.paper,
  },
  here: {
    borderWidth: 2,
    borderColor: colours.ink,
    backgroundColor: colours.brand,
    transform: [{ scale: 1.3 }],
  },
  warning: {
    overflow: 'hidden',
    marginVertical: space.hair,
    paddingVertical: space.tight,
    paddingHorizontal: space.snug,
    borderRadius: radius.small,
    backgroundColor: colours.warningWash,
  },
}));
