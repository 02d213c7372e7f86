import { useCallback, useState, type ReactNode } from 'react';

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

const rideKey = (leg: RouteLeg): string =>
  `${leg.lineId} ${leg.fromStationId} ${leg.toStationId}`;

/** Later trains on the same route need no new picture. */
function useRides(legs: readonly RouteLeg[]): readonly RouteLeg[] {
  const [known, setKnown] = useState(legs);
  if (known.map(rideKey).join() === legs.map(rideKey).join()) return known;
  setKnown(legs);
  return legs;
}

/** A journey on the schematic, fitted to the box that it is given. */
export function RouteMap({ legs: given, position }: Props): ReactNode {
  const t = useStrings('map');
  const language = useLanguage();
  const bundle = useBundle();
  const legs = useRides(given);
  // The rider's mark moves each minute, and the picture stays.
  const pictureFor = useCallback(
    (size: Size) => routeScene(diagramOf(bundle), legs, size, language),
    [bundle, legs, language],
  );
  const diagram = diagramOf(bundle);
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
}
