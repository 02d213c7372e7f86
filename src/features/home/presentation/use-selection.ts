import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState, type RefObject } from 'react';

import { DOUBLE_TAP } from '@/features/map/presentation/camera/double-tap';
import type { MapHandle } from '@/features/map/presentation/network-map';
import type { Place } from '@/features/network/domain/bundle';

/** What a station was chosen for being nearest to: a place, or else the rider. */
export interface Nearness {
  readonly place: Place | null;
  readonly metres: number;
}

export interface Selection {
  readonly stationId: string;
  readonly nearness?: Nearness;
  /**
   * `tapped` while a second tap may yet make it a double tap, `found` while the
   * map flies to a search result, and `closing` while the sheet slides away.
   */
  readonly phase: 'tapped' | 'found' | 'open' | 'closing';
}

interface Selecting {
  readonly selection: Selection | null;
  readonly onTap: (stationId: string | undefined) => void;
  readonly onFound: (stationId: string, nearness?: Nearness) => void;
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

  const close = useCallback(() => setSelection(closing), []);
  const clear = useCallback(() => setSelection(null), []);
  // An open sheet on a hidden tab would take Android's back button.
  useFocusEffect(useCallback(() => clear, [clear]));

  const onTap = useCallback(
    (stationId: string | undefined) =>
      setSelection(stationId ? { stationId, phase: 'tapped' } : closing),
    [],
  );
  const navigation = useNavigation();
  const onFound = useCallback(
    (stationId: string, nearness?: Nearness) => {
      // A slow location may answer after the rider has left the map.
      if (!navigation.isFocused()) return;
      setSelection({ stationId, nearness, phase: 'found' });
      map.current?.showCloseUp(stationId);
    },
    [map, navigation],
  );
  return { selection, onTap, onFound, close, clear };
}
