import type { ViewStyle } from 'react-native';

import { radius, type Colours } from '../theme';

/** The look of anything that rises from the screen's foot. */
export function sheetEdge(colours: Colours): ViewStyle {
  return {
    borderWidth: 2,
    borderBottomWidth: 0,
    borderColor: colours.outline,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    borderCurve: 'continuous',
    backgroundColor: colours.paper,
  };
}
