import {
  isFlag,
  isInstant,
  isText,
  ONLY_KEY,
  optional,
  type RecordKind,
} from '@/core/domain/record-kind';
import { areStoredEnds } from '@/features/advice/domain/stored-ends';
import {
  readTripLink,
  writeTripLink,
} from '@/features/advice/domain/trip-link';
import type { Bundle } from '@/features/network/domain/bundle';
import { findStation } from '@/features/network/domain/lookup';

import { linkOf, type Trip } from './trip';

const listOf =
  (check: (item: unknown) => boolean) =>
  (value: unknown): boolean =>
    Array.isArray(value) && value.every(check);

function isLeg(value: unknown): boolean {
  const leg = Object(value);
  const { stationIds, offsets, passedStationIds } = leg;
  return (
    [leg.lineId, leg.towardsStationId].every(isText) &&
    [leg.depart, leg.arrive, leg.walkMinutes, leg.stops].every(
      Number.isInteger,
    ) &&
    [stationIds, passedStationIds].every(listOf(isText)) &&
    listOf(Number.isInteger)(offsets) &&
    stationIds.length > 1 &&
    offsets.length === stationIds.length &&
    leg.arrive - leg.depart === offsets.at(-1) - offsets[0] &&
    stationIds[0] === leg.fromStationId &&
    stationIds.at(-1) === leg.toStationId &&
    !passedStationIds.includes(leg.fromStationId) &&
    !passedStationIds.includes(leg.toStationId)
  );
}

function isStart(value: unknown): boolean {
  const { kind, stationId, lineId, readyAt, setOff, ride } = Object(value);
  const kinds = {
    door: Number.isInteger(setOff),
    platform: true,
    offTrain: true,
    aboard: true,
    carried: isLeg(ride),
  };
  return (
    [stationId, lineId].every(isText) &&
    Number.isInteger(readyAt) &&
    kinds[kind as keyof typeof kinds] === true
  );
}

export const tripUnderWayKind: RecordKind<Trip> = {
  name: 'trip-under-way',
  format: 1,
  fields: {
    link: (link) =>
      areStoredEnds(link) &&
      readTripLink(writeTripLink(linkOf({ link }))).isOk(),
    date: isInstant,
    legs: listOf(isLeg),
    start: optional(isStart),
    done: optional(listOf(isLeg)),
    isStranded: optional(isFlag),
    changedBy: optional(listOf(isText)),
  },
  keyOf: () => ONLY_KEY,
};

/** False once an update has removed one of its lines or stations, or if it says nowhere. */
export function fitsNetwork(
  bundle: Bundle,
  { link, legs, start, done = [] }: Trip,
): boolean {
  const isOnLine = (lineId: string, stationIds: readonly string[]): boolean =>
    stationIds.every((id) => findStation(bundle, id)?.lineIds.includes(lineId));
  return (
    (legs.length > 0 || (start !== undefined && start.kind !== 'aboard')) &&
    [link.fromStationId, link.toStationId].every((id) =>
      findStation(bundle, id),
    ) &&
    (!start || isOnLine(start.lineId, [start.stationId])) &&
    [
      ...done,
      ...legs,
      ...(start?.kind === 'carried' ? [start.ride] : []),
    ].every((leg) =>
      isOnLine(leg.lineId, [
        ...leg.stationIds,
        leg.towardsStationId,
        leg.trainEndsAtStationId ?? leg.towardsStationId,
      ]),
    )
  );
}
