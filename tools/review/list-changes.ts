import type { SpecialService } from '@/features/network/domain/bundle';
import type { Network } from '@/features/network/domain/bundle-fault';

import { trainCount } from '../check/bundle-file';
import { byId } from '../lists';
import { publishedOn } from './date-doubts';
import { type Changes, isLargeLoss } from './doubt';

/** By the table, or the column, that each comes from. */
const COUNTS: Record<string, (network: Network) => number> = {
  places: ({ places }) => places.length,
  'place-names': ({ places }) =>
    places.flatMap((it) => [it.nameEn ?? [], it.aliases ?? []].flat()).length,
  'bus-routes': ({ busRoutes }) => busRoutes.length,
  'taxi-routes': ({ taxiRoutes }) => taxiRoutes.length,
  aliases: ({ stations }) => stations.flatMap((it) => it.aliases).length,
  facilities: ({ stations }) =>
    stations.flatMap((it) => it.facilityCodes).length,
  streets: ({ streetMap }) => streetMap?.roads.length ?? 0,
  'street-names': ({ streetMap }) =>
    streetMap?.roads.filter((it) => it.nameEn).length ?? 0,
  areas: ({ streetMap }) => streetMap?.areas.length ?? 0,
  entrances: ({ entrances }) => entrances?.length ?? 0,
  'riding-facts': ({ ridingFacts }) => ridingFacts?.length ?? 0,
  credits: ({ credits }) => credits.length,
};

export function* countChanges(before: Network, after: Network): Changes {
  for (const [name, countIn] of Object.entries(COUNTS)) {
    const [was, now] = [countIn(before), countIn(after)];
    if (was === now) continue;
    const doubt = isLargeLoss(was, now) ? name : undefined;
    yield { text: `Entries of ${name}: ${now} (was ${was})`, doubt };
  }
}

export function* holidayChanges(before: Network, after: Network): Changes {
  const onlyIn = (one: Network, other: Network): string[] => {
    const others = new Set(other.holidays.map(({ date }) => date));
    return one.holidays
      .map(({ date }) => date)
      .filter((date) => date >= publishedOn(after) && !others.has(date));
  };
  const [added, removed] = [onlyIn(after, before), onlyIn(before, after)];
  const [was, now] = [before.holidaysUntil, after.holidaysUntil];
  if (added.length > 0) yield { text: `Holidays added: ${added.join(', ')}` };
  if (removed.length > 0) {
    // A lunar holiday that moves by a day is no loss.
    const isLoss = removed.length > added.filter((it) => it <= now).length;
    const text = `Holidays removed: ${removed.join(', ')}`;
    yield { text, doubt: isLoss ? 'holidays' : undefined };
  }
  if (was === now) return;
  const text = `holidays_until is ${now} (was ${was})`;
  yield now > was && !added.some((date) => date > was && date <= now)
    ? { text: `${text}, with no holiday added between`, doubt: 'holidays' }
    : { text };
}

function describe(service: SpecialService): string {
  const { effect, lineIds, fromDate, untilDate, timetable } = service;
  const count = trainCount(timetable);
  const what =
    effect === 'adds'
      ? `adds ${count} trains to`
      : `runs ${count || 'no'} trains in place of`;
  return `${what} those of line ${lineIds.join(', ')} from ${fromDate} to ${untilDate}`;
}

export function* serviceChanges(before: Network, after: Network): Changes {
  const [old, current] = [before, after].map((it) =>
    byId(it.specialServices ?? []),
  );
  for (const [id, now] of current) {
    const was = old.get(id);
    if (JSON.stringify(was) === JSON.stringify(now)) continue;
    const text = `Special service ${id} ${describe(now)}`;
    const isLoss =
      was && isLargeLoss(trainCount(was.timetable), trainCount(now.timetable));
    yield {
      text: was ? `${text} (was: ${describe(was)})` : text,
      doubt: isLoss ? id : undefined,
    };
  }
  for (const [id, { untilDate }] of old) {
    if (current.has(id)) continue;
    const text = `Special service ${id}, until ${untilDate}, is removed`;
    yield { text, doubt: untilDate >= publishedOn(after) ? id : undefined };
  }
}
