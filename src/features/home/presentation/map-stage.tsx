import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWhileShown } from '@/core/navigation/use-is-shown';
import { useBackLayer } from '@/core/navigation/back';
import { space } from '@/core/theme';
import type { End } from '@/features/advice/domain/end';
import type { Size } from '@/features/map/domain/geometry';
import { useFloating } from '@/features/map/presentation/floating';
import type { MapHandle } from '@/features/map/presentation/network-map';
import { findStation } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { MapFoot } from './map-foot';
import { MapSearch, type SearchHandle } from './map-search';
import { Schematic } from './schematic';
import { StationSheet } from './sheet/station-sheet';
import { useReach } from './use-reach';
import { useScreenAreas } from './use-screen-areas';
import { useSelection } from './use-selection';

interface Props {
  readonly viewport: Size;
  readonly isMeasured: boolean;
}

/** The map, and everything that floats on it. */
export function MapStage({ viewport, isMeasured }: Props): ReactNode {
  const floating = useFloating();
  const insets = useSafeAreaInsets();
  const map = useRef<MapHandle>(null);
  const search = useRef<SearchHandle>(null);
  const { selection, onTap, onFound, close, clear } = useSelection(map);
  const station = findStation(useBundle(), selection?.end.stationId);
  const isOpen = station !== undefined && selection?.phase !== 'closing';
  const [origin, setOrigin] = useState<End | null>(null);
  const reach = useReach(origin);
  useBackLayer(reach !== undefined, () => setOrigin(null));

  const [cardHeight, setCardHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const areas = useScreenAreas(
    viewport,
    useWhileShown(cardHeight),
    sheetHeight,
  );
  const settledId = selection?.phase === 'open' ? station?.id : undefined;
  useEffect(() => {
    if (settledId) map.current?.reveal(settledId, areas.besideSheet);
  }, [settledId, areas.besideSheet]);

  function chooseOnMap(stationId: string | undefined): void {
    search.current?.dismiss();
    onTap(stationId);
  }

  function showTimesFrom(end: End): void {
    clear();
    setOrigin(end);
    map.current?.cutToWhole();
  }

  const margins = {
    paddingTop: insets.top + space.gutter,
    paddingHorizontal: Math.max(insets.left, insets.right) + space.gutter,
  };
  return (
    <>
      {isMeasured && (
        <Schematic
          ref={map}
          viewport={viewport}
          area={areas.area}
          selectedId={isOpen ? station.id : reach?.origin.station.id}
          minutes={reach?.minutes}
          onTap={chooseOnMap}
          onDoubleTap={clear}
        />
      )}
      <View style={[StyleSheet.absoluteFill, floating.frame, margins]}>
        <MapSearch ref={search} onFocus={close} onFound={onFound} />
        <MapFoot
          map={map}
          isUnderSheet={isOpen}
          reach={reach}
          onHideTimes={() => setOrigin(null)}
          onCardHeight={setCardHeight}
        />
      </View>
      {station && selection && (
        <StationSheet
          station={station}
          selection={selection}
          reach={reach}
          maxHeight={areas.tallestSheet}
          onClose={close}
          onGone={clear}
          onHeight={setSheetHeight}
          onTimesFrom={showTimesFrom}
        />
      )}
    </>
  );
}
