import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { nameIn } from '@/core/domain/language';
import { useLanguage } from '@/core/i18n/use-language';
import { size, space } from '@/core/theme';
import type { Size } from '@/features/map/domain/geometry';
import { floating } from '@/features/map/presentation/floating';
import {
  NetworkMap,
  type MapHandle,
} from '@/features/map/presentation/network-map';
import { findStation } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { MapFoot } from './map-foot';
import { MapSearch } from './map-search';
import { SheetFrame } from './sheet/sheet-frame';
import { StationActions, StationHeader } from './sheet/station-sheet';
import { useReach } from './use-reach';
import { useScreenAreas } from './use-screen-areas';
import { useSelection } from './use-selection';

interface Props {
  readonly viewport: Size;
  readonly isMeasured: boolean;
}

const KEY_HEIGHT = 90;

/** The map, and everything that floats on it. */
export function MapStage({ viewport, isMeasured }: Props): ReactNode {
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const map = useRef<MapHandle>(null);
  const { selection, onTap, onFound, close, clear } = useSelection(map);
  const station = findStation(useBundle(), selection?.stationId);
  const [originId, setOriginId] = useState<string | null>(null);
  const reach = useReach(originId);

  const [sheetHeight, setSheetHeight] = useState(0);
  const isOpen = station !== undefined && selection?.phase !== 'closing';
  // The sheet is painted first; the mark, cards and colours follow a frame later.
  const markedId = useDeferredValue(isOpen ? station.id : undefined);
  const minutes = useDeferredValue(reach?.minutes);
  const covered = markedId ? sheetHeight + (reach ? KEY_HEIGHT : 0) : 0;
  const areas = useScreenAreas(viewport, covered);
  const { isDocked } = areas;
  const settledId = selection?.phase === 'open' ? station?.id : undefined;
  useEffect(() => {
    if (settledId) map.current?.reveal(settledId, areas.clear);
  }, [settledId, areas.clear]);

  const margins = {
    paddingTop: insets.top + space.gutter,
    paddingHorizontal: Math.max(insets.left, insets.right) + space.gutter,
  };
  return (
    <>
      {isMeasured && (
        <NetworkMap
          // Turning the phone starts from the opening view again.
          key={`${areas.area.left} ${areas.area.right}`}
          ref={map}
          viewport={viewport}
          area={areas.area}
          selectedId={markedId}
          minutes={minutes}
          onTap={onTap}
        />
      )}
      <View style={[StyleSheet.absoluteFill, floating.frame, margins]}>
        <View style={[styles.search, isDocked && styles.docked]}>
          <MapSearch onFocus={close} onFound={onFound} />
        </View>
        <MapFoot
          map={map}
          clear={areas.clear}
          isDocked={isDocked}
          sheetHeight={markedId ? sheetHeight : null}
          reach={reach}
          onTimesFrom={setOriginId}
        />
      </View>
      {station && selection && (
        <SheetFrame
          label={nameIn(language, station)}
          phase={selection.phase}
          isDocked={isDocked}
          onClose={close}
          onClosed={clear}
          onHeight={setSheetHeight}
          header={<StationHeader station={station} onClose={close} />}
        >
          <StationActions
            station={station}
            reach={reach}
            onTimesFrom={setOriginId}
            onLeave={clear}
          />
        </SheetFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { zIndex: 1 },
  docked: { width: size.floatingPanel },
});
