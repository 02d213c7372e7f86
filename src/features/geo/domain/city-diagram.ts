import type { Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';
import { diagramWith, type Diagram } from '@/features/map/domain/diagram';
import type { Point } from '@/features/map/domain/geometry';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  metresBetween,
  type Position,
} from '@/features/network/domain/distance';
import { stationOf } from '@/features/network/domain/lookup';
import { placeNameIn } from '@/features/network/domain/place-name';

/** Makes stations about as many units apart as on the schematic. */
export const METRES_PER_UNIT = 150;

export interface NamedPoint extends Point {
  readonly name: string;
}

export interface City {
  readonly diagram: Diagram;
  readonly project: (position: Position) => Point;
  readonly positionAt: (point: Point) => Position;
}

/** The network to scale, north up, about the mean of its stations. */
export const cityOf = oncePer((bundle: Bundle): City => {
  const { stations, schematic } = bundle;
  const mean = (axis: keyof Position): number =>
    stations.reduce((sum, station) => sum + station[axis], 0) / stations.length;
  const origin = { lat: mean('lat'), lng: mean('lng') };
  const unitsPerDegree = (axis: keyof Position): number =>
    metresBetween(origin, { ...origin, [axis]: origin[axis] + 1 }) /
    METRES_PER_UNIT;
  const [east, north] = [unitsPerDegree('lng'), unitsPerDegree('lat')];
  const project = ({ lat, lng }: Position): Point => ({
    x: (lng - origin.lng) * east,
    y: (origin.lat - lat) * north,
  });
  const placed = schematic.stations.map((row) => ({
    ...row,
    ...project(stationOf(bundle, row.stationId)),
  }));
  return {
    diagram: diagramWith(bundle, { stations: placed, bends: [] }),
    project,
    positionAt: ({ x, y }) => ({
      lat: origin.lat - y / north,
      lng: origin.lng + x / east,
    }),
  };
});

/** Those named after a station are left out: its own name stands there. */
export function neighbourhoodsOf(
  bundle: Bundle,
  language: Language,
): NamedPoint[] {
  const { project } = cityOf(bundle);
  const stationNames = new Set(bundle.stations.map(({ nameFa }) => nameFa));
  return bundle.places
    .filter(
      ({ kind, name }) => kind === 'neighbourhood' && !stationNames.has(name),
    )
    .map((place) => ({
      ...project(place),
      name: placeNameIn(language, place),
    }));
}
