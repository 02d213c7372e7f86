import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import type { Minutes, ServiceTime } from '@/core/domain/minutes';

/** The wait assumed where the timetable is not asked, or there is none. */
export const ASSUMED_WAIT: Minutes = 3;

/** Changing trains within one line. */
export const SAME_LINE_CHANGE: Minutes = 2;

/** A gain of this much or less is not worth a transfer or a second option. */
export const NEGLIGIBLE_GAIN: Minutes = 2;

/**
 * After any time that a timetable can state. Not Infinity, because an engine
 * without a JIT is only quick with small integers.
 */
export const NEVER: ServiceTime = 100_000 * MINUTES_PER_DAY;

/** A deadline that every train meets. */
export const END_OF_SERVICE: ServiceTime = NEVER / 2;

/** The end of a closure that does not end: past NEVER at any stop of a run. */
export const FOREVER: ServiceTime = NEVER * 2;
