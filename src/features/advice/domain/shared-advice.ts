import type { Disruptions } from '@/features/closures/domain/conditions-on';

import type { Advice } from './advice';
import { adviseTrip } from './advise-trip';
import { stationEnd, type End, type Side } from './end';
import type { Now } from './timing';
import type { TripLink } from './trip-link';

/**
 * A result as its reader will get it, by a link that fixes its date, time and
 * conditions. Where the rider stands becomes the station that they use,
 * so a walk to their own station leaves nothing to share.
 */
export function sharedAdvice(
  disruptions: Disruptions,
  advice: Advice,
  now: Now,
): Advice | null {
  const { doors, day, conditions } = advice;
  const shown = advice.kind === 'journey' ? advice.shown : null;
  const legs = shown?.journey.legs;
  const used = { from: legs?.[0].fromStationId, to: legs?.at(-1)?.toStationId };
  const isRider = (side: Side): boolean => doors[side].end.kind === 'rider';
  const endAt = (side: Side): End =>
    isRider(side)
      ? stationEnd(used[side] ?? doors[side].station.id)
      : doors[side].end;
  const isExact =
    advice.when.kind === 'leaveAt' || isRider('from') || isRider('to');
  const link: TripLink = {
    from: endAt('from'),
    to: endAt('to'),
    date: day.date,
    when:
      shown && isExact
        ? {
            kind: 'leaveAt',
            time: isRider('from') ? shown.journey.depart : shown.journey.setOff,
          }
        : advice.when,
    option: shown?.kind,
    conditions,
  };
  return adviseTrip(disruptions, link, now).unwrapOr(null);
}
