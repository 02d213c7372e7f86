import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguage } from '@/core/i18n/use-language';
import { size, space } from '@/core/theme';
import type { Box, Size } from '@/features/map/domain/geometry';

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
const LEAST_CLEAR = 60;
const DOCK = space.gutter + size.floatingPanel;

/** `covered` is the height that the sheet and its key take; 0 when closed. */
export function useScreenAreas(viewport: Size, covered: number): ScreenAreas {
  const { top, left, right } = useSafeAreaInsets();
  const isRtl = useLanguage() === 'fa';
  const { width, height } = viewport;
  const isDocked = width >= size.wideScreen;
  const area = useMemo(() => {
    if (!isDocked) {
      const bottom = height - BANNER;
      return { left, right: width - right, top: top + SEARCH_CARD, bottom };
    }
    return {
      left: left + (isRtl ? 0 : DOCK),
      right: width - right - (isRtl ? DOCK : 0),
      top: top + space.gutter,
      bottom: height - space.gutter,
    };
  }, [top, left, right, width, height, isDocked, isRtl]);
  const clear = useMemo(() => {
    if (covered === 0 || isDocked) return area;
    return {
      ...area,
      bottom: Math.max(area.top + LEAST_CLEAR, height - covered),
    };
  }, [area, covered, isDocked, height]);
  return { isDocked, area, clear };
}
