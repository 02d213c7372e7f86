import type { Network } from '@/features/network/domain/bundle-fault';
import { addDays } from '@/features/network/domain/calendar';

import { pairsOf } from '../lists';
import type { Doubts } from './doubt';

/** A release may be prepared ahead. */
const DAYS_AHEAD = 31;
const DAYS_IN_A_YEAR = 366;
/** Iran's longest run without a holiday is about three months. */
const LONGEST_WITHOUT_HOLIDAY = 150;

export const publishedOn = ({ meta }: Network): string =>
  meta.publishedAt.slice(0, 10);

function* holidayDoubts(network: Network): Doubts {
  const { holidays, holidaysUntil: until } = network;
  const published = publishedOn(network);
  const name = 'holidays';
  if (until < published) {
    const cause = `release.csv: holidays_until is ${until}, before the data is published`;
    yield { name, cause };
    return;
  }
  const dates = holidays
    .map(({ date }) => date)
    .filter((date) => date > published && date < until);
  for (const [one, next] of pairsOf([published, ...dates, until])) {
    if (next <= addDays(one, LONGEST_WITHOUT_HOLIDAY)) continue;
    const cause = `holidays.csv has no holiday between ${one} and ${next}, but holidays_until says that it is complete`;
    yield { name, cause };
  }
}

/** Dates that a wrong year or month would explain. */
export function* dateDoubts(network: Network, today: string): Doubts {
  const published = publishedOn(network);
  if (published > addDays(today, DAYS_AHEAD)) {
    const cause = `release.csv: published is ${published}, and today is ${today}`;
    yield { name: 'published', cause };
    return;
  }
  yield* holidayDoubts(network);
  for (const { id, timetableDate } of network.lines) {
    if ((timetableDate ?? '') <= addDays(published, DAYS_IN_A_YEAR)) continue;
    const cause = `timetable-dates.csv: line ${id} is dated ${timetableDate}, over a year ahead`;
    yield { name: `line-${id}-date`, cause };
  }
}

/** A service that has run its course may stay, but nobody adds one. */
export function* newServiceDoubts(
  network: Network,
  released?: Network,
): Doubts {
  const published = publishedOn(network);
  const known = released?.specialServices ?? [];
  for (const { id, fromDate, untilDate } of network.specialServices ?? []) {
    if (known.some((it) => it.id === id && it.fromDate === fromDate)) continue;
    const isOver = untilDate < published;
    if (!isOver && fromDate <= addDays(published, DAYS_IN_A_YEAR)) continue;
    const cause = `special-services.csv: ${id} runs from ${fromDate} to ${untilDate}, ${isOver ? 'before' : 'over a year after'} the data is published`;
    yield { name: `${id}-dates`, cause };
  }
}
