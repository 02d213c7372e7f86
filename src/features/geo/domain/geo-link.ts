import { doorsOf } from '@/features/advice/domain/doors';
import {
  stationEnd,
  type Side,
  type TripEnds,
} from '@/features/advice/domain/end';
import {
  endParams,
  readEnd,
  readParam,
  withQuery,
  type Params,
} from '@/features/advice/domain/end-link';
import type { Fix } from '@/features/location/domain/fix';
import type { Bundle } from '@/features/network/domain/bundle';
import { findStation } from '@/features/network/domain/lookup';
import { findStreet } from '@/features/network/domain/streets';

import type { Subject } from './subject';

const GEO_MAP = '/geo-map';
const SIDES = ['from', 'to'] as const;

/** Opens the map to choose an end, on a street or a station if one is given. */
export function chooseAddress(
  side: Side,
  near: { street?: string; station?: string } = {},
): string {
  return withQuery(GEO_MAP, { choose: side, ...near });
}

/** Its ends are written as a trip's are, so the rider's own has no position. */
export function walkAddress({ from, to }: TripEnds): string {
  return withQuery(GEO_MAP, {
    ...endParams('from', from),
    ...endParams('to', to),
  });
}

/** The planner's field that the rider came to fill. */
export function sideChosenIn(params: Params): Side | undefined {
  return SIDES.find((side) => side === readParam(params, 'choose'));
}

/** `station` stands for the end of a walk that the address leaves out. */
function walkIn(
  bundle: Bundle,
  params: Params,
  fix: Fix | null,
): Subject | undefined {
  const [from, to] = SIDES.map((side) => {
    const end = readEnd(params, side);
    const isLeftOut = end?.kind === 'station' && end.stationId === '';
    return isLeftOut ? stationEnd(readParam(params, 'station')) : end;
  });
  const doors = from && to && doorsOf(bundle, { from, to }, fix);
  if (!doors) return undefined;
  // A rider who is at the station, or has no fix, has no walk.
  return doors.from.point || doors.to.point
    ? { kind: 'walk', doors }
    : { kind: 'station', station: doors.to.station };
}

/** Nothing when the address names what this data lacks. */
export function subjectIn(
  bundle: Bundle,
  params: Params,
  fix: Fix | null,
): Subject | undefined {
  if (Object.keys(params).some((name) => /^(from|to)/.test(name))) {
    return walkIn(bundle, params, fix);
  }
  if (params.station) {
    const station = findStation(bundle, readParam(params, 'station'));
    return station && { kind: 'station', station };
  }
  if (params.street) {
    const street = findStreet(bundle, String(params.street));
    return street && { kind: 'street', street };
  }
  return { kind: 'city' };
}
