import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import type { Disruptions } from '@/features/closures/domain/conditions-on';
import { addDays, type LocalTime } from '@/features/network/domain/calendar';

import type { Doors } from './doors';
import { optionsFor, type Option } from './options';
import { searchFor } from './search';

/** A journey, and the service day that its times count from. */
export interface DatedOption extends Option {
  readonly date: string;
}

/** The journey that opens first from a moment on or, failing that, the next day's first. */
export function nextJourney(
  disruptions: Disruptions,
  doors: Doors,
  moment: LocalTime,
): DatedOption | null {
  function firstFrom({ date, time }: LocalTime): DatedOption | null {
    const when = { kind: 'leaveAt', time } as const;
    const [first] = optionsFor(searchFor(disruptions, doors, { date, when }));
    return first ? { ...first, date } : null;
  }
  return (
    firstFrom(moment) ??
    firstFrom({
      date: addDays(moment.date, 1),
      // Tonight's late trains, which count as tomorrow's too, have already gone.
      time: Math.max(0, moment.time - MINUTES_PER_DAY),
    })
  );
}
