import type { Minutes } from '@/core/domain/minutes';
import type { Stoppage } from '@/features/closures/domain/stoppage';
import type { ServiceDay } from '@/features/network/domain/calendar';
import type {
  Journey,
  TimedJourney,
  TrainToLetGo,
  When,
} from '@/features/routing/domain/router';

import type { TightChange } from './changes';
import type { Doors } from './doors';
import type { DatedOption, DatedStoppage } from './next-journey';
import type { Option } from './options';
import type { OtherStation } from './other-station';
import type { Shortfall } from './shortfall';
import type { Timing } from './timing';
import type { RiderConditions, TripLink } from './trip-link';
import type { Walk } from './walk';

/** The question as it was understood. Times count from the start of `day`. */
interface Asked {
  readonly link: TripLink;
  readonly doors: Doors;
  readonly day: ServiceDay;
  readonly when: When;
  readonly timing: Timing;
  /** The link's, or else the rider's own. */
  readonly conditions: RiderConditions;
}

interface ByTrain extends Asked {
  /** The standard route: walks + rides + 3 a change. */
  readonly minutes: Minutes;
  /** What has changed the answer, the weightiest first. */
  readonly stoppages: readonly Stoppage[];
  readonly otherStation: OtherStation | null;
  /** The day's last by any trains; null with none, or no timetable to tell. */
  readonly last: TimedJourney | null;
  readonly quickerWalk: Extract<Walk, { kind: 'walk' }> | null;
}

/** A deadline that the journey shown meets badly, and the next journey there is. */
export interface MissedDeadline {
  readonly kind: 'tooLate' | 'eveningBefore';
  readonly next: DatedOption | null;
}

export interface JourneyAdvice extends ByTrain {
  readonly kind: 'journey';
  readonly shown: Option;
  readonly alternative: Option | null;
  readonly earlier: Option | null;
  readonly later: readonly Option[];
  readonly missedDeadline: MissedDeadline | null;
  readonly tightChanges: readonly TightChange[];
  /** By leg. */
  readonly trainsToLetGo: readonly (readonly TrainToLetGo[])[];
}

export interface ShortfallAdvice extends ByTrain {
  readonly kind: 'shortfall';
  readonly shortfall: Shortfall;
  readonly route: Journey;
  readonly next: DatedOption | null;
  /** Why there is no `next`, if a stoppage is why. */
  readonly nextDayStoppage: DatedStoppage | null;
}

/** The ends are two points with one station, or a station and a point beside it. */
export interface WalkAdvice extends Asked {
  readonly kind: 'walk';
  readonly walk: Walk;
}

/** Everything that there is to say about one trip. */
export type Advice = JourneyAdvice | ShortfallAdvice | WalkAdvice;
