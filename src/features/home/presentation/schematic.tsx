import type { ReactNode, Ref } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { useWhileShown } from '@/core/navigation/use-is-shown';
import { useConditions } from '@/features/closures/presentation/use-disruptions';
import { diagramOf } from '@/features/map/domain/diagram';
import { openingView } from '@/features/map/domain/framing';
import type { Box, Size } from '@/features/map/domain/geometry';
import type { Scene } from '@/features/map/domain/scene';
import type { MinutesByStation } from '@/features/map/domain/time-bands';
import { withMinutes } from '@/features/map/domain/with-minutes';
import { withShut } from '@/features/map/domain/with-shut';
import {
  NetworkMap,
  type MapHandle,
} from '@/features/map/presentation/network-map';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

interface Props {
  readonly ref: Ref<MapHandle>;
  readonly viewport: Size;
  readonly area: Box;
  readonly selectedId: string | undefined;
  readonly minutes: MinutesByStation | undefined;
  readonly onTap: (stationId: string | undefined) => void;
  readonly onDoubleTap: () => void;
}

/** The schematic as it is now: what is shut, and any travel times. */
export function Schematic({ selectedId, minutes, ...map }: Props): ReactNode {
  const t = useStrings('map');
  const diagram = diagramOf(useBundle());
  const { date, time } = useWhileShown(useToday());
  const conditions = useConditions(date);
  function decorate(plain: Scene): Scene {
    const scene = minutes ? withMinutes(plain, minutes) : plain;
    return withShut(scene, diagram, conditions, time);
  }
  return (
    <NetworkMap
      {...map}
      label={t('networkMap')}
      diagram={diagram}
      opening={openingView(diagram, map.area)}
      decorate={decorate}
      selected={selectedId ? diagram.stopOf(selectedId) : undefined}
    />
  );
}
