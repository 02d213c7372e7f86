import { formatServiceTime } from '@/core/domain/minutes';
import type { Line } from '@/features/network/domain/bundle';
import type { Network } from '@/features/network/domain/bundle-fault';

import { trainsOf } from '../build/stop-patterns';
import { type Train, trainKey } from '../tables/train';
import { directionsOf, isFarFromUsual, startOf } from './directions';
import { type Changes, isLargeLoss } from './doubt';
import { rideMinutes } from './network-doubts';
import { namedChanges } from './station-changes';
import { dayName } from './timetable-doubts';

/** Minutes at either end of the day. Losing the last train strands riders. */
const LARGE_CUT = 10;
const LARGE_EXTENSION = 30;

const expressesIn = (trains: readonly Train[]): number =>
  trains.filter(({ express }) => express).length;

const hoursOf = (trains: readonly Train[]): number[] =>
  [...trains.slice(0, 1), ...trains.slice(-1)].map(startOf);

function describe(trains: readonly Train[]): string {
  if (trains.length === 0) return 'no trains';
  const [first, last] = hoursOf(trains).map(formatServiceTime);
  const expresses = expressesIn(trains);
  return `${trains.length} trains${expresses > 0 ? `, ${expresses} of them express` : ''}, first ${first}, last ${last}`;
}

function isLarge(was: readonly Train[], now: readonly Train[]): boolean {
  const [before, after] = [hoursOf(was), hoursOf(now)];
  const gains = [before[0] - after[0], after[1] - before[1]];
  return (
    isLargeLoss(was.length, now.length) ||
    isLargeLoss(expressesIn(was), expressesIn(now)) ||
    gains.some((gain) => gain <= -LARGE_CUT || gain > LARGE_EXTENSION)
  );
}

type Side = readonly [Network, Line];

function* trainChanges(sides: readonly [Side, Side]): Changes {
  const [, [, { id }]] = sides;
  const [before, after] = sides.map(([{ timetable }, line]) =>
    directionsOf(line, trainsOf(timetable, id)),
  );
  for (const [at, { dayType, towards, trains }] of after.entries()) {
    const old = before[at].trains;
    const known = new Set(old.map(trainKey));
    const fresh = trains.filter((train) => !known.has(trainKey(train))).length;
    const [was, now] = [describe(old), describe(trains)];
    if (was === now && fresh === 0) continue;
    const earlier = was === now ? 'as before' : `was ${was}`;
    const retimed = fresh > 0 ? `; ${fresh} new or retimed` : '';
    yield {
      text: `Line ${id}, ${dayType}, towards ${towards}: ${now} (${earlier})${retimed}`,
      doubt: isLarge(old, trains) ? dayName(`line-${id}`, dayType) : undefined,
    };
  }
  const [oldMinutes, newMinutes] = sides.map((side) => rideMinutes(...side));
  for (const [hop, minutes] of newMinutes) {
    const was = oldMinutes.get(hop) ?? minutes;
    if (!isFarFromUsual(minutes, was)) continue;
    const text = `Line ${id} takes ${minutes} minutes ${hop} (was ${was})`;
    yield { text, doubt: `line-${id}-times` };
  }
}

export function lineChanges(before: Network, after: Network): Changes {
  return namedChanges('Line', [before.lines, after.lines], (was, now) =>
    trainChanges([
      [before, was],
      [after, now],
    ]),
  );
}
