import type { Disruptions } from '@/features/closures/domain/conditions-on';
import type { SpecialService } from '@/features/network/domain/bundle';
import { settleTime } from '@/features/advice/domain/trip-time';
import type { LocalTime, ServiceDay } from '@/features/network/domain/calendar';
import type { DayType } from '@/features/network/domain/day-type';

import type { Board } from './boards';
import { departuresOn } from './departures';
import { listedOn, type ListedTrain } from './listed-trains';
import { specialServicesOn } from './special-services';

/** One board on one day type, with what is known of that type's next date. */
export interface DayTable {
  readonly date: string;
  readonly specials: readonly SpecialService[];
  /** True for today's own trains, marked and cut short as they run. */
  readonly isLive: boolean;
  readonly trains: readonly ListedTrain[];
}

export interface TableChoice {
  readonly dayType: DayType;
  /** Asks for the usual trains although a special service runs today. */
  readonly prefersUsual: boolean;
}

export function dayTableOf(
  disruptions: Disruptions,
  board: Board,
  { dayType, prefersUsual }: TableChoice,
  today: ServiceDay & LocalTime,
): DayTable {
  const { bundle } = disruptions;
  const isToday = dayType === today.dayType;
  const { date } = isToday ? today : settleTime(bundle, { dayType }, today);
  const specials = specialServicesOn(bundle, board.line, date);
  const isLive = isToday && !(prefersUsual && specials.length > 0);
  const trains = isLive
    ? listedOn(disruptions, board, date)
    : departuresOn(bundle, board, { day: { dayType } });
  return { date, specials, isLive, trains };
}
