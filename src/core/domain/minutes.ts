import { toLatinDigits } from './digits';

/** A length of time, in whole minutes. */
export type Minutes = number;

/** Whole minutes from the start of the service day. May pass 24:00. */
export type ServiceTime = number;

export const MINUTES_PER_DAY = 1440;

/** 47:59, the latest time of a service day. */
export const LAST_SERVICE_MINUTE: ServiceTime = 2 * MINUTES_PER_DAY - 1;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "HH:MM" as a timetable has it: ten past midnight is "24:10". */
export function formatServiceTime(time: ServiceTime): string {
  return `${twoDigits(Math.floor(time / 60))}:${twoDigits(time % 60)}`;
}

/** "HH:MM" as a wall clock has it: ten past midnight is "00:10". */
export function formatWallTime(time: ServiceTime): string {
  return formatServiceTime(
    ((time % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY,
  );
}

/**
 * Reads "8:05", "08:05:00", "8.05", "805" or "8", in any digits, up to 47:59.
 * Gives null for anything else.
 */
export function parseServiceTime(text: string): ServiceTime | null {
  const match = /^(\d{1,2})(?:\s*[:.٫ ]?\s*([0-5]\d)(?::00)?)?$/.exec(
    toLatinDigits(text.trim()),
  );
  if (!match) return null;
  const time = Number(match[1]) * 60 + Number(match[2] ?? 0);
  return time <= LAST_SERVICE_MINUTE ? time : null;
}
