import type { Bundle, Line, Station } from '@/features/network/domain/bundle';
import { findStation, stationOf } from '@/features/network/domain/lookup';
import {
  closedStations,
  suspendedStretch,
  type Closure,
} from '@/features/routing/domain/router';

/** A part of the network that a closure shuts. */
export type Extent =
  | { readonly kind: 'stations'; readonly stations: readonly Station[] }
  /** Other lines still serve some of these stations. */
  | {
      readonly kind: 'platforms';
      readonly stations: readonly Station[];
      readonly lines: readonly Line[];
    }
  | { readonly kind: 'lines'; readonly lines: readonly Line[] }
  | {
      readonly kind: 'stretch';
      readonly line: Line;
      readonly ends: readonly [Station, Station];
    };

function closedBy(bundle: Bundle, closure: Closure): Extent[] {
  const closedOn = (line: Line) => closedStations(closure, line);
  const lines = bundle.lines.filter((line) => closedOn(line).length > 0);
  if (lines.length === 0) return [];
  if (closure.stationIds.length === 0) return [{ kind: 'lines', lines }];
  const stations = closure.stationIds
    .flatMap((id) => findStation(bundle, id) ?? [])
    .filter(({ id }) => lines.some((line) => closedOn(line).includes(id)));
  const isEveryPlatform = stations.every(({ lineIds }) =>
    lineIds.every((id) => lines.some((line) => line.id === id)),
  );
  return [
    isEveryPlatform
      ? { kind: 'stations', stations }
      : { kind: 'platforms', stations, lines },
  ];
}

function suspendedBy(bundle: Bundle, closure: Closure): Extent[] {
  const lines: Line[] = [];
  const stretches: Extent[] = [];
  for (const line of bundle.lines) {
    const stretch = suspendedStretch(closure, line);
    if (!stretch) continue;
    const { first, last } = stretch;
    const at = (index: number) => stationOf(bundle, line.stationIds[index]);
    if (last - first === line.stationIds.length - 1) lines.push(line);
    else stretches.push({ kind: 'stretch', line, ends: [at(first), at(last)] });
  }
  return lines.length > 0
    ? [{ kind: 'lines', lines }, ...stretches]
    : stretches;
}

/**
 * What the router takes a closure to shut, which is what riders must be told.
 * Nothing, if it names only what this data lacks.
 */
export function extentOf(bundle: Bundle, closure: Closure): Extent[] {
  return (closure.effect === 'closed' ? closedBy : suspendedBy)(
    bundle,
    closure,
  );
}
