import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguage } from '@/core/i18n/use-language';
import { size, space } from '@/core/theme';

import type { Box, Size } from '../domain/geometry';

interface ScreenAreas {
  /** From this width on, the search and the sheet dock at the side. */
  readonly isDocked: boolean;
  /** Where the map shows between the cards. */
  readonly area: Box;
  /** What the sheet leaves of that. */
  readonly clear: Box;
}

const SEARCH_CARD = space.gutter + 54;
const BANNER = space.snug + 48;
const DOCK = space.gutter + size.floatingPanel;

/** `covered` is the height that the sheet and its key take; 0 when closed. */
export function useScreenAreas(viewport: Size, covered: number): ScreenAreas {
  const { top, left, right } = useSafeAreaInsets();
  const isRtl = useLanguage() === 'fa';
  const { width, height } = viewport;
  const isDocked = width >= size.wideScreen;
  const area = useMemo(
    () => ({
      left,
      right: width - right,
      top: top + (isDocked ? space.gutter : SEARCH_CARD),
      bottom: height - (isDocked ? space.gutter : BANNER),
    }),
    [top, left, right, width, height, isDocked],
  );
  const clear = useMemo(() => {
    if (covered === 0) return area;
    if (isDocked) {
      return isRtl ? { ...area, right: width - DOCK } : { ...area, left: DOCK };
    }
    return { ...area, bottom: Math.max(area.top + 60, height - covered) };
  }, [area, covered, isDocked, isRtl, width, height]);
  return { isDocked, area, clear };
}
