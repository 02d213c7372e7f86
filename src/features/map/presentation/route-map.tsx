import {
  memo,
  useCallback,
  useDeferredValue,
  useMemo,
  type ReactNode,
} from 'react';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { diagramOf } from '../domain/diagram';
import type { Size } from '../domain/geometry';
import { gridPointOfRider, type RiderPosition } from '../domain/rider-position';
import { routeScene, type RouteLeg } from '../domain/route-scene';
import { StillMap } from './still-map';

interface Props {
  /** At least one. */
  readonly legs: readonly RouteLeg[];
  readonly position?: RiderPosition;
}

/** A journey on the schematic, fitted to the box that it is given. */
export const RouteMap = memo(function RouteMap(props: Props): ReactNode {
  const t = useStrings('map');
  const language = useLanguage();
  const bundle = useBundle();
  // Another journey's picture follows its ladder, and never holds it up.
  const { diagram, legs, position } = useDeferredValue(
    useMemo(() => ({ ...props, diagram: diagramOf(bundle) }), [bundle, props]),
  );
  const pictureFor = useCallback(
    (size: Size) => routeScene(diagram, legs, size, language),
    [diagram, legs, language],
  );
  const nameOf = (id: string): string =>
    nameIn(language, diagram.stopOf(id).station);
  return (
    <StillMap
      label={t('routeMap', {
        from: nameOf(legs[0].fromStationId),
        to: nameOf(legs[legs.length - 1].toStationId),
      })}
      pictureFor={pictureFor}
      marks={position ? [gridPointOfRider(diagram, legs, position)] : []}
    />
  );
});
