import { DAY_TYPES, type DayType } from '@/features/network/domain/day-type';

import { lettersOf } from './letters-of';

/** In this order, since a range's words hold the name of a single day. */
const PHRASES: [string, DayType[]][] = [
  ['شنبه تا پنجشنبه', ['SAT_WED', 'THU']],
  ['شنبه تا چهارشنبه', ['SAT_WED']],
  ['پنجشنبه', ['THU']],
  ['غیر تعطیل', ['SAT_WED', 'THU']],
  ['جمعه', ['FRI_HOL']],
  ['تعطیل', ['FRI_HOL']],
  ['عادی', ['SAT_WED']],
];

function daysNamedIn(text: string): DayType[] {
  let rest = lettersOf(text);
  const named = new Set<DayType>();
  for (const [phrase, days] of PHRASES) {
    const without = rest.replaceAll(lettersOf(phrase), ' ');
    if (without !== rest) days.forEach((day) => named.add(day));
    rest = without;
  }
  return [...named];
}

/**
 * The days that a sheet's trains run. The operator copies sheets without
 * mending their titles, so the name decides, and the title nearest the header
 * can only add to it. A sheet that names no days runs daily.
 */
export function sheetDays(
  name: string,
  titles: readonly string[],
): readonly DayType[] {
  const byName = daysNamedIn(name);
  const byTitle = titles.map(daysNamedIn).findLast((days) => days.length > 0);
  if (byTitle && byName.every((day) => byTitle.includes(day))) return byTitle;
  return byName.length > 0 ? byName : DAY_TYPES;
}
