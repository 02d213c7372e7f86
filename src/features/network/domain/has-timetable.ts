import type { Bundle } from './bundle';

/** A line without one states its ride minutes, and its times are rough. */
export function hasTimetable(
  { timetable }: Pick<Bundle, 'timetable'>,
  lineId: string,
): boolean {
  return timetable.some((pattern) => pattern.lineId === lineId);
}
