import { toLatinDigits } from '@/core/domain/digits';
import { parseServiceTime, type ServiceTime } from '@/core/domain/minutes';

const HALF_DAY = 720;

/**
 * Reads "8:05", "08:05:00", "8:05 PM" or "۸:۰۵ ب.ظ", or gives null. The colon is
 * required: to a spreadsheet 0.25 is 06:00, not 00:25.
 */
export function parseTime(text: string): ServiceTime | null {
  const match =
    /^(\d{1,2}:\d\d(?::00)?)(?:\.0+)? ?(?:([ap])\.?m\.?|([قب])\.? ?ظ\.?)?$/i.exec(
      toLatinDigits(text),
    );
  const time = match && parseServiceTime(match[1]);
  if (match === null || time === null) return null;
  const half = match[2] ?? match[3];
  if (!half) return time;
  if (time >= HALF_DAY + 60) return null;
  return (time % HALF_DAY) + (/[pب]/i.test(half) ? HALF_DAY : 0);
}
