import { MINUTES_PER_DAY, type ServiceTime } from '@/core/domain/minutes';
import { LAST_SERVICE_MINUTE } from '@/features/network/domain/bundle-schema';

import { parseTime } from '../tables/parse-time';
import { SERVICE_DAY_START } from '../tables/train';
import type { SheetCell } from './read-workbook';

export function timeIn(cell: SheetCell | undefined): ServiceTime | null {
  if (typeof cell !== 'number') return cell ? parseTime(cell) : null;
  // Sums of fractions fall just short of the minute, so never truncate.
  const time = Math.round(cell * MINUTES_PER_DAY);
  return time >= 0 && time <= LAST_SERVICE_MINUTE ? time : null;
}

/** Tells a train's time from a run time, a headway or a row's number. */
export function isDaytime(cell: SheetCell | undefined): boolean {
  const time = timeIn(cell) ?? 0;
  return time >= SERVICE_DAY_START && time < MINUTES_PER_DAY;
}
