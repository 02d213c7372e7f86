import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import type { Disruptions } from '@/features/closures/domain/conditions-on';
import type { Stoppage } from '@/features/closures/domain/stoppage';
import { addDays, type LocalTime } from '@/features/network/domain/calendar';

import type { Doors } from './doors';
import { stoppageFrom } from './hindrance';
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

/** A stoppage, and the date that its times count from. */
export interface DatedStoppage {
  readonly stoppage: Stoppage;
  readonly date: string;
}

/** What changes or stops the first journey of the day after a date. */
export function nextDayStoppage(
  disruptions: Disruptions,
  doors: Doors,
  before: string,
): DatedStoppage | null {
  const date = addDays(before, 1);
  const stoppage = stoppageFrom(disruptions, doors, { date, time: 0 });
  return stoppage ? { stoppage, date } : null;
}
