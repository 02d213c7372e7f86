import { useNavigation } from 'expo-router';
import { useEffect, useState, type RefObject } from 'react';

import { useIsShown } from '@/core/navigation/use-is-shown';
import { stationEnd, type End } from '@/features/advice/domain/end';
import { DOUBLE_TAP } from '@/features/map/presentation/camera/double-tap';
import type { MapHandle } from '@/features/map/presentation/network-map';

export interface Selection {
  /** A station, or the point that it was found for. */
  readonly end: End;
  /**
   * `tapped` while a second tap may yet make it a double tap, `found` while the
   * map flies to a search result, and `closing` while the sheet slides away.
   */
  readonly phase: 'tapped' | 'found' | 'open' | 'closing';
}

interface Selecting {
  readonly selection: Selection | null;
  readonly onTap: (stationId: string | undefined) => void;
  readonly onFound: (end: End) => void;
  /** Slides the sheet away. */
  readonly close: () => void;
  /** Removes the sheet at once. */
  readonly clear: () => void;
}

const closing = (current: Selection | null): Selection | null =>
  current && { ...current, phase: 'closing' };

export function useSelection(map: RefObject<MapHandle | null>): Selecting {
  const [selection, setSelection] = useState<Selection | null>(null);
  useEffect(() => {
    if (selection?.phase !== 'tapped' && selection?.phase !== 'found') return;
    const open = (): void =>
      setSelection((now) =>
        now === selection ? { ...now, phase: 'open' } : now,
      );
    const timer = setTimeout(open, DOUBLE_TAP.ms);
    return () => clearTimeout(timer);
  }, [selection]);

  // Under a screen that covers it, a sheet has no time to slide away.
  if (!useIsShown(selection !== null) && selection) setSelection(null);

  const navigation = useNavigation();
  return {
    selection,
    close: () => setSelection(closing),
    clear: () => setSelection(null),
    onTap: (stationId) =>
      setSelection(
        stationId ? { end: stationEnd(stationId), phase: 'tapped' } : closing,
      ),
    onFound(end) {
      // A slow location may answer after the rider has left the map.
      if (!navigation.isFocused()) return;
      setSelection({ end, phase: 'found' });
      map.current?.showCloseUp(end.stationId);
    },
  };
}
