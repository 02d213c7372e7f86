import type { SpecialService } from '@/features/network/domain/bundle';
import type { Network } from '@/features/network/domain/bundle-fault';
import { addDays } from '@/features/network/domain/calendar';

import { pairsOf } from '../lists';
import type { Doubts } from './doubt';

/** A release may be prepared ahead. */
const DAYS_AHEAD = 31;
/** A closure or a special service that lasts longer is more likely mistyped. */
export const LONGEST_USUAL_EFFECT_DAYS = 31;
const DAYS_IN_A_YEAR = 366;
/** Iran's longest run without a holiday is about three months. */
const LONGEST_WITHOUT_HOLIDAY = 150;

export const publishedOn = ({ meta }: Network): string =>
  meta.publishedAt.slice(0, 10);

function* holidayDoubts(network: Network, published: string): Doubts {
  const { holidays, holidaysUntil: until } = network;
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
  let published = publishedOn(network);
  if (published > addDays(today, DAYS_AHEAD)) {
    const cause = `release.csv: published is ${published}, and today is ${today}`;
    yield { name: 'published', cause };
    // Accepting this date must not pass the other dates unseen.
    published = today;
  }
  yield* holidayDoubts(network, published);
  for (const { id, timetableDate } of network.lines) {
    if ((timetableDate ?? '') <= addDays(published, DAYS_IN_A_YEAR)) continue;
    const cause = `timetable-dates.csv: line ${id} is dated ${timetableDate}, over a year ahead`;
    yield { name: `line-${id}-date`, cause };
  }
}

function periodFault(
  { fromDate, untilDate }: SpecialService,
  published: string,
): string | undefined {
  if (untilDate < published) return 'before the data is published';
  if (fromDate > addDays(published, DAYS_IN_A_YEAR)) {
    return 'over a year after the data is published';
  }
  if (untilDate >= addDays(fromDate, LONGEST_USUAL_EFFECT_DAYS)) {
    return `which is over ${LONGEST_USUAL_EFFECT_DAYS} days`;
  }
}

const termsOf = (service: SpecialService): string =>
  JSON.stringify([
    [service.id, service.effect, service.timetable.length === 0],
    [service.lineIds, service.fromDate, service.untilDate],
  ]);

/** The periods of the services that are new, or that now do something else. */
export function* newServiceDoubts(
  network: Network,
  released?: Network,
): Doubts {
  const known = new Set(released?.specialServices?.map(termsOf));
  for (const service of network.specialServices ?? []) {
    if (known.has(termsOf(service))) continue;
    const fault = periodFault(service, publishedOn(network));
    if (!fault) continue;
    const { id, fromDate, untilDate } = service;
    const cause = `special-services.csv: ${id} runs from ${fromDate} to ${untilDate}, ${fault}`;
    yield { name: `${id}-dates`, cause };
  }
}
