import type { ViewStyle } from 'react-native';

import { sizeOf, type Box } from '@/features/map/domain/geometry';

/** For a view in a left-to-right parent that fills the screen. */
export function placedIn(box: Box): ViewStyle {
  return { position: 'absolute', left: box.left, top: box.top, ...sizeOf(box) };
}
