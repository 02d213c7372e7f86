import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { useLanguage } from '../i18n/use-language';
import { DirectionView } from './direction-view';

function FromTheRight(props: ScrollViewProps): ReactNode {
  const view = useRef<ScrollView>(null);
  const last = useRef<{ x: number; width: number }>(null);
  return (
    <ScrollView
      {...props}
      ref={view}
      style={[props.style, styles.unmirrored]}
      onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
        last.current = { x: contentOffset.x, width: contentSize.width };
      }}
      // Contents grow leftwards, so what is in view must stay where it is.
      onContentSizeChange={(width) => {
        const { x, width: before } = last.current ?? {};
        if (x === undefined || before === undefined) {
          view.current?.scrollToEnd({ animated: false });
        } else {
          view.current?.scrollTo({ x: x + width - before, animated: false });
        }
      }}
    >
      <DirectionView style={styles.row}>{props.children}</DirectionView>
    </ScrollView>
  );
}

/**
 * Scrolls sideways from where the language starts. A mirrored ScrollView on iOS
 * misplaces its contents and so cancels presses, so only the contents mirror.
 * Each language has its own view, since Android's would keep the other's offset.
 */
export function SidewaysScroll(props: ScrollViewProps): ReactNode {
  const Scroller = useLanguage() === 'fa' ? FromTheRight : ScrollView;
  return <Scroller horizontal {...props} />;
}

const styles = StyleSheet.create({
  unmirrored: { direction: 'ltr' },
  row: { flexGrow: 1, flexDirection: 'row' },
});
