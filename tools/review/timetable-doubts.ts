import type { SpecialService } from '@/features/network/domain/bundle';
import { DAY_TYPES, type DayType } from '@/features/network/domain/day-type';

import { type Train, trainKey } from '../tables/train';
import { directionsOf, type LineStops, usualMinutes } from './directions';
import { type Doubts, trainDoubt } from './doubt';
import { coverageDoubts, intervalDoubts, spanDoubts } from './hours-doubts';
import { hopDoubts, shortRunDoubts, stopDoubts } from './train-doubts';

const FINE_INTERVAL = 40;
/** A special day's trains may be thin, start early or run into the night. */
const FINE_SPECIAL_INTERVAL = 180;

export interface Occasion extends Pick<SpecialService, 'id' | 'effect'> {
  /** The types of day that its dates have. */
  readonly dayTypes: readonly DayType[];
  /** The line's trains on other dates. */
  readonly usualTrains: readonly Train[];
}

export const dayName = (subject: string, dayType: DayType): string =>
  `${subject}-${dayType.toLowerCase().replace('_', '-')}`;

const subjectOf = (line: LineStops, occasion?: Occasion): string =>
  occasion ? `${occasion.id}-line-${line.id}` : `line-${line.id}`;

/** The days, directions and stations that a line's trains leave out. */
export function* gapDoubts(
  line: LineStops,
  trains: readonly Train[],
  occasion?: Occasion,
): Doubts {
  if (occasion?.effect === 'adds') return;
  for (const direction of directionsOf(line, trains)) {
    if (!(occasion?.dayTypes ?? DAY_TYPES).includes(direction.dayType))
      continue;
    const name = dayName(subjectOf(line, occasion), direction.dayType);
    yield* coverageDoubts(name, line, direction, trains[0].file);
  }
}

function* occasionDoubts(
  name: string,
  trains: readonly Train[],
  { effect, dayTypes, usualTrains }: Occasion,
): Doubts {
  if (!trains.some(({ dayType }) => dayTypes.includes(dayType))) {
    const cause = `none of its trains would run, since its dates are ${dayTypes.join(' and ')}`;
    yield { name, cause, where: trains[0].file };
  }
  if (effect !== 'adds') return;
  const usual = new Set(usualTrains.map(trainKey));
  for (const train of trains.filter((it) => usual.has(trainKey(it)))) {
    yield trainDoubt(name, train, train.calls[0], 'is added, but runs anyway');
  }
}

/** The trains that are unlike the rest of their line's. */
export function* oddTrainDoubts(
  line: LineStops,
  trains: readonly Train[],
  occasion?: Occasion,
): Doubts {
  const subject = subjectOf(line, occasion);
  const usual = usualMinutes([...(occasion?.usualTrains ?? []), ...trains]);
  yield* hopDoubts(`${subject}-times`, trains, usual);
  yield* stopDoubts(`${subject}-stops`, line, trains);
  if (occasion) yield* occasionDoubts(`${subject}-days`, trains, occasion);
  if (occasion?.effect === 'adds') return;
  yield* shortRunDoubts(`${subject}-stops`, line, trains);
  const directions = directionsOf(line, trains);
  const fine = occasion ? FINE_SPECIAL_INTERVAL : FINE_INTERVAL;
  for (const direction of directions) {
    yield* intervalDoubts(`${subject}-hours`, direction, fine);
  }
  if (!occasion) yield* spanDoubts(`${subject}-hours`, directions);
}
