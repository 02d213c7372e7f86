import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguage } from '@/core/i18n/use-language';
import { size, space } from '@/core/theme';
import type { Box, Size } from '@/features/map/domain/geometry';
import { useIsDocked } from '@/features/map/presentation/use-is-docked';

interface ScreenAreas {
  /** Where the map shows between the cards. */
  readonly area: Box;
  /** What an open sheet leaves of that. */
  readonly besideSheet: Box;
  /** A taller sheet would hide its station, or the search card beside a map. */
  readonly tallestSheet: number;
}

const SEARCH_CARD = space.gutter + 54;
const BANNER = space.snug + 48;
const LEAST_CLEAR = 92;
const DOCK = space.gutter + size.floatingPanel;

export function useScreenAreas(
  { width, height }: Size,
  cardHeight: number,
  sheetHeight: number,
): ScreenAreas {
  const { top, left, right } = useSafeAreaInsets();
  const isDocked = useIsDocked();
  const isMirrored = useLanguage() === 'fa' && isDocked;
  const underSearch = top + SEARCH_CARD;
  const area = isDocked
    ? {
        left: left + (isMirrored ? 0 : DOCK),
        right: width - right - (isMirrored ? DOCK : 0),
        top: top + space.gutter,
        bottom: height - BANNER,
      }
    : {
        left,
        right: width - right,
        top: underSearch,
        bottom: height - BANNER - cardHeight,
      };
  const besideSheet = isDocked
    ? area
    : { ...area, bottom: height - sheetHeight };
  const clear = underSearch + (isDocked ? space.gutter : LEAST_CLEAR);
  return { area, besideSheet, tallestSheet: height - clear };
}
