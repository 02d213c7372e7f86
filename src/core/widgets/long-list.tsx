import {
  useDeferredValue,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  type ListRenderItem,
} from 'react-native';

import { space } from '../theme';
import { Divider } from './list-row';
import { useEndPadding } from './screen';

interface Props<Item> {
  /** Memoise it: a new array is a new result, shown from its top. */
  readonly items: readonly Item[];
  /** Rows hold no state of their own. */
  readonly renderItem: ListRenderItem<Item>;
  readonly header?: ReactElement;
  readonly empty?: ReactElement;
}

const SCREENFUL = 6;

/** A new result rewrites the rows' text, which costs less than new rows. */
const byPlace = (_item: unknown, index: number): string => String(index);

/** A virtualised list whose cost per keystroke is one screenful of rows. */
export function LongList<Item>({
  items,
  renderItem,
  header,
  empty,
}: Props<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  const endPadding = useEndPadding();
  // FlatList would redraw its whole window at once. Cutting a new result
  // short shrinks the window, which then grows again in small batches.
  const isSettled = useDeferredValue(items) === items;
  const hasScrolled = useRef(false);
  const drawnItems = useRef(items);

  useEffect(() => {
    if (drawnItems.current === items) return;
    drawnItems.current = items;
    // Scrolling forces a layout, which a list already at its top can skip.
    if (hasScrolled.current)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [items]);

  return (
    <FlatList
      ref={list}
      data={isSettled ? items : items.slice(0, SCREENFUL)}
      keyExtractor={byPlace}
      renderItem={renderItem}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={SCREENFUL}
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
