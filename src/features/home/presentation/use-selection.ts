import { useFocusEffect } from 'expo-router';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { Keyboard } from 'react-native';

import { distanceBetween, type Point } from '@/features/map/domain/geometry';
import type { MapHandle } from '@/features/map/presentation/network-map';

export interface Selection {
  readonly stationId: string;
  /**
   * `tapped` while a second tap may yet make it a double tap, `found` while the
   * map flies to a search result, and `closing` while the sheet slides away.
   */
  readonly phase: 'tapped' | 'found' | 'open' | 'closing';
}

interface Selecting {
  readonly selection: Selection | null;
  readonly onTap: (at: Point, stationId: string | undefined) => void;
  readonly onFound: (stationId: string) => void;
  /** Slides the sheet away. */
  readonly close: () => void;
  /** Removes the sheet at once. */
  readonly clear: () => void;
}

const DOUBLE_TAP = { ms: 280, distance: 40, zoom: 2 };

const closing = (current: Selection | null): Selection | null =>
  current && { ...current, phase: 'closing' };

/** The first tap selects at once; a second one takes that back and zooms. */
export function useSelection(map: RefObject<MapHandle | null>): Selecting {
  const [selection, setSelection] = useState<Selection | null>(null);
  const firstTap = useRef<Point | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const begin = useCallback((tap: Point | null) => {
    Keyboard.dismiss();
    firstTap.current = tap;
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      firstTap.current = null;
      setSelection((current) =>
        current && current.phase !== 'closing'
          ? { ...current, phase: 'open' }
          : current,
      );
    }, DOUBLE_TAP.ms);
  }, []);

  const close = useCallback(() => setSelection(closing), []);
  const clear = useCallback(() => setSelection(null), []);
  // An open sheet on a hidden tab would take Android's back button.
  useFocusEffect(useCallback(() => clear, [clear]));

  const onTap = useCallback(
    (at: Point, stationId: string | undefined) => {
      const first = firstTap.current;
      if (first && distanceBetween(first, at) <= DOUBLE_TAP.distance) {
        firstTap.current = null;
        clear();
        map.current?.zoomBy(DOUBLE_TAP.zoom, at);
        return;
      }
      begin(at);
      setSelection(stationId ? { stationId, phase: 'tapped' } : closing);
    },
    [map, begin, clear],
  );

  const onFound = useCallback(
    (stationId: string) => {
      begin(null);
      setSelection({ stationId, phase: 'found' });
      map.current?.showCloseUp(stationId);
    },
    [map, begin],
  );

  return { selection, onTap, onFound, close, clear };
}
