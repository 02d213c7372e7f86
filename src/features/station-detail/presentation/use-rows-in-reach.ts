import { useState } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { size } from '@/core/theme';

const ROWS_AT_A_TIME = 5;

interface RowsInReach {
  readonly rows: number;
  readonly onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * How many rows of a list within a page could be in view, or have been. No row is
 * shorter than a touch target, so that many always reach past the screen's foot.
 */
export function useRowsInReach(): RowsInReach {
  const { height } = useWindowDimensions();
  const [passed, setPassed] = useState(0);
  return {
    rows: Math.ceil(height / size.target) + passed * ROWS_AT_A_TIME,
    onScroll: ({ nativeEvent: { contentOffset } }) => {
      const batches = Math.ceil(contentOffset.y / size.target / ROWS_AT_A_TIME);
      if (batches > passed) setPassed(batches);
    },
  };
}
