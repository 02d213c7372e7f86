import { formatServiceTime, type Minutes } from '@/core/domain/minutes';

import { middleOf, pairsOf } from '../lists';
import { type Direction, type LineStops, startOf } from './directions';
import { type Doubts, trainDoubt } from './doubt';

/** Fewer trains than this have no usual interval. */
const ENOUGH = 4;
/** Fridays start up to an hour and a half after other days. */
const HOURS_SPREAD = 120;

/** Every station has a train in each direction. */
export function* coverageDoubts(
  name: string,
  { id, stationIds }: LineStops,
  { dayType, towards, trains }: Direction,
  where: string,
): Doubts {
  const served = new Set(
    trains.flatMap(({ calls }) => calls.map((call) => call.stationId)),
  );
  const missed = stationIds.filter((stationId) => !served.has(stationId));
  if (missed.length === 0) return;
  const place = trains.length > 0 ? ` at ${missed.join(', ')}` : '';
  const cause = `line ${id} has no ${dayType} train towards ${towards}${place}`;
  yield { name, cause, where };
}

/** A mistyped hour strands a train far from the rest; lost rows leave a hole. */
export function* intervalDoubts(
  name: string,
  { trains }: Direction,
  alwaysFine: Minutes,
): Doubts {
  if (trains.length < ENOUGH) return;
  const pairs = pairsOf(trains);
  const intervals = pairs.map(([one, next]) => startOf(next) - startOf(one));
  const usual = middleOf(intervals);
  for (const [at, minutes] of intervals.entries()) {
    if (minutes <= alwaysFine || minutes < usual * 2) continue;
    const [train, side] =
      at === 0
        ? [pairs[at][0], 'before the next']
        : [pairs[at][1], 'after the one before'];
    const cause = `leaves ${minutes} minutes ${side}, where ${usual} is usual`;
    yield trainDoubt(name, train, train.calls[0], cause);
  }
}

/** A table that is cut off ends one direction long before the others. */
export function* spanDoubts(
  name: string,
  directions: readonly Direction[],
): Doubts {
  const running = directions.filter(({ trains }) => trains.length > 0);
  if (running.every(({ trains }) => trains.length < ENOUGH)) return;
  for (const end of ['first', 'last']) {
    const ends = running.map(
      ({ trains }) => trains[end === 'first' ? 0 : trains.length - 1],
    );
    const usual = middleOf(ends.map(startOf));
    for (const train of ends) {
      if (Math.abs(startOf(train) - usual) <= HOURS_SPREAD) continue;
      const cause = `is its day’s ${end}, where about ${formatServiceTime(usual)} is usual`;
      yield trainDoubt(name, train, train.calls[0], cause);
    }
  }
}
