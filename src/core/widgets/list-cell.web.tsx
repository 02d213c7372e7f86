import { useEffect, useRef, type ReactNode } from 'react';
import {
  View,
  type CellRendererProps,
  type LayoutChangeEvent,
} from 'react-native';

/**
 * A FlatList's cell. A browser reports a row's new size but not its new place,
 * and a list that then finds no row at its window's end draws every row.
 */
export function ListCell({
  cellKey: _key,
  index: _index,
  item: _item,
  ...view
}: CellRendererProps<unknown>): ReactNode {
  const cell = useRef<View>(null);
  useEffect(() => {
    cell.current?.measure((x, y, width, height) => {
      const layout = { x, y, width, height };
      view.onLayout?.({ nativeEvent: { layout } } as LayoutChangeEvent);
    });
  });
  return <View {...view} ref={cell} />;
}
