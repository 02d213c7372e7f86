import { oncePer } from '@/core/domain/once-per';
import { diagramWith, type Diagram } from '@/features/map/domain/diagram';
import type { Point } from '@/features/map/domain/geometry';
import type { Bundle, Place } from '@/features/network/domain/bundle';
import {
  metresBetween,
  type Position,
} from '@/features/network/domain/distance';
import { stationOf } from '@/features/network/domain/lookup';

/** Makes stations about as many units apart as on the schematic. */
export const METRES_PER_UNIT = 150;

export interface PlacedArea extends Point {
  readonly place: Place;
}

export interface City {
  readonly diagram: Diagram;
  readonly entrances: readonly Point[];
  readonly neighbourhoods: readonly PlacedArea[];
  readonly project: (position: Position) => Point;
  readonly positionAt: (point: Point) => Position;
}

/** Those named after a station are left out: its own name stands there. */
function neighbourhoodsOf({ stations, places }: Bundle): Place[] {
  const stationNames = new Set(stations.map(({ nameFa }) => nameFa));
  return places.filter(
    ({ kind, name }) => kind === 'neighbourhood' && !stationNames.has(name),
  );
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
    entrances: (bundle.entrances ?? []).map(project),
    neighbourhoods: neighbourhoodsOf(bundle).map((place) => ({
      ...project(place),
      place,
    })),
    project,
    positionAt: ({ x, y }) => ({
      lat: origin.lat - y / north,
      lng: origin.lng + x / east,
    }),
  };
});
