import {
  useEffect,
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
/** Longer than the gap between a quick typist's keys. */
const SETTLE_MS = 200;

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
  const hasScrolled = useRef(false);
  const endPadding = useEndPadding();
  const screenful = Math.ceil(
    (useWindowDimensions().height * ROWS_SHARE) / rowHeight,
  );
  // FlatList would redraw its whole window at once. Cutting a new result
  // short shrinks the window, which then grows again in small batches.
  const [settled, setSettled] = useState(items);
  const isCut = items !== settled && items.length > screenful;

  useEffect(() => {
    // Scrolling forces a layout, which a list already at its top can skip.
    if (hasScrolled.current)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [items]);

  useEffect(() => {
    if (!isCut) return;
    const timer = setTimeout(() => setSettled(items), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [items, isCut]);

  return (
    <FlatList
      ref={list}
      data={isCut ? items.slice(0, screenful) : items}
      keyExtractor={byPlace}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={screenful}
      maxToRenderPerBatch={screenful}
      onScroll={({ nativeEvent }) => {
        hasScrolled.current = nativeEvent.contentOffset.y !== 0;
      }}
      windowSize={3}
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
