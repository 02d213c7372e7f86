import { PixelRatio, StyleSheet } from 'react-native';

/** About a long station name's width, at the usual text size. */
const LONG_WORD = 105;

/**
 * For a row of text between other things. They wrap, rather than squeeze the
 * text until a word splits. Yoga cannot measure the longest word, as a browser does.
 */
export const wholeWords = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
  text: {
    flexGrow: 1,
    flexBasis: LONG_WORD * PixelRatio.getFontScale(),
    minWidth: 'auto',
    maxWidth: '100%',
  },
});
