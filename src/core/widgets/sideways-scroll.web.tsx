import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A browser scrolls from where the language starts by itself. */
export function SidewaysScroll(props: ScrollViewProps): ReactNode {
  return <ScrollView horizontal {...props} />;
}
