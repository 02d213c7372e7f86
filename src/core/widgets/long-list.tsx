import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  type ListRenderItem,
} from 'react-native';

import { space } from '../theme';
import { ListCell } from './list-cell';
import { useEndPadding } from './screen';

interface Props<Item> {
  /** Memoise it: a new array is a new result, shown from its top. */
  readonly items: readonly Item[];
  /** Rows hold no state of their own. */
  readonly renderItem: ListRenderItem<Item>;
  /** A usual row's height, from which follows how many are drawn at first. */
  readonly rowHeight?: number;
  readonly header?: ReactElement;
  readonly empty?: ReactElement;
}

/** About what a screen's search card, chips and bars leave for rows. */
const ROWS_SHARE = 0.7;
/** In screens. A list at its top draws little past the view, since each key redraws it. */
const WINDOW = { atTop: 1.5, scrolled: 3 };

/** A new result rewrites the rows' text, which costs less than new rows. */
const byPlace = (_item: unknown, index: number): string => String(index);

/** A virtualised list whose cost per keystroke is one screenful of rows. */
export function LongList<Item>({
  items,
  renderItem,
  rowHeight = 100,
  header,
  empty,
}: Props<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const endPadding = useEndPadding();
  const screenful = Math.ceil(
    (useWindowDimensions().height * ROWS_SHARE) / rowHeight,
  );

  const showTop = useEffectEvent(() => {
    // Scrolling forces a layout, which a list already at its top can skip.
    if (isScrolled)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => showTop(), [items]);

  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={byPlace}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={screenful}
      maxToRenderPerBatch={screenful}
      onScroll={({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y !== 0)
      }
      windowSize={isScrolled ? WINDOW.scrolled : WINDOW.atTop}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      // On the web, keyboardDismissMode also blurs on the scroll to the top.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[styles.contents, endPadding]}
    />
  );
}

const styles = StyleSheet.create({
  contents: { paddingHorizontal: space.gutter },
});
