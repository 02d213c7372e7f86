import type { ServiceTime } from '@/core/domain/minutes';
import { NOTABLE_DELAY } from '@/features/advice/domain/changes';
import { endVia, positionOf } from '@/features/advice/domain/doors';
import type { Disruptions } from '@/features/closures/domain/conditions-on';
import type { Station } from '@/features/network/domain/bundle';
import { metresBetween } from '@/features/network/domain/distance';
import { stationOf } from '@/features/network/domain/lookup';

import { situationAt } from './situation';
import { doorAt, finishOf, linkOf, storedLink, type Trip } from './trip';
import { searchAnywhereNear, wayOn } from './way-on';

/** The nearest that a stranded or held-up rider can get. */
export interface Nearest {
  readonly station: Station;
  /** From there to where they are going. */
  readonly metres: number;
  /** The trip there; null if they are on their way there or at it already. */
  readonly trip: Trip | null;
}

/** Null unless the rider is stranded, or a station within walking distance gains 10 minutes. */
export function nearestFor(
  disruptions: Disruptions,
  trip: Trip,
  time: ServiceTime,
): Nearest | null {
  if (!trip.isStranded && !trip.changedBy) return null;
  const { bundle } = disruptions;
  const situation = situationAt(disruptions, trip, time);
  const door = doorAt(bundle, trip, 'to');
  const finish = finishOf(bundle, trip);
  const near = (id: string): Omit<Nearest, 'trip'> => {
    const station = stationOf(bundle, id);
    return { station, metres: metresBetween(positionOf(door), station) };
  };
  const own = near(finish.stationId);
  const journey = searchAnywhereNear(situation);
  const other =
    journey && near(journey.legs[journey.legs.length - 1].toStationId);
  const gains =
    other &&
    other.station !== own.station &&
    (trip.isStranded
      ? other.metres < own.metres
      : finish.reach - journey.reach >= NOTABLE_DELAY);
  if (!gains) return trip.isStranded ? { ...own, trip: null } : null;

  const link = storedLink(bundle, {
    ...linkOf(trip),
    to: endVia(door, other.station),
  });
  const goal = { link, date: trip.date };
  return {
    ...other,
    trip: wayOn({ ...situation, goal, planned: journey.legs }, journey.reach),
  };
}
