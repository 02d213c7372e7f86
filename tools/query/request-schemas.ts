import { z } from 'zod';

import { parseServiceTime } from '@/core/domain/minutes';
import { MAX_EXTRA_MINUTES } from '@/features/advice/domain/trip-link';
import { DAY_TYPES } from '@/features/network/domain/day-type';

const TIME_FORMAT = 'expected a time as HH:MM, up to 47:59';

const time = z.string(TIME_FORMAT).transform((text, context) => {
  const parsed = /^\d{1,2}:\d\d$/.test(text) ? parseServiceTime(text) : null;
  if (parsed === null) context.addIssue(TIME_FORMAT);
  return parsed ?? z.NEVER;
});

const trip = {
  from: z.string(),
  to: z.string(),
  day: z.enum(DAY_TYPES).optional(),
  date: z.iso.date('expected a date as YYYY-MM-DD').optional(),
  avoid: z.array(z.string()).default([]),
  extraMinutes: z.int().min(0).max(MAX_EXTRA_MINUTES).default(0),
};

// Strict, so that a mistyped `by` is refused rather than taken as left out.
export const leavingSchema = z.strictObject({ ...trip, at: time });
export const arrivingSchema = z.strictObject({ ...trip, by: time.nullish() });

export const positionSchema = z.strictObject({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
