import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../domain/geometry';

/** A view's size, null until its `onLayout` has been called. */
export function useMeasuredSize(): [
  size: Size | null,
  onLayout: (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden screen measures nothing.
    if (height === 0) return;
    setSize((known) =>
      known?.width === width && known.height === height
        ? known
        : { width, height },
    );
  }, []);
  return [size, onLayout];
}
