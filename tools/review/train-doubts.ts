import { groupBy, pairsOf } from '../lists';
import { describeCall, type Train } from '../tables/train';
import {
  hopName,
  isFarFromUsual,
  type LineStops,
  runsForward,
  startOf,
} from './directions';
import { type Doubts, trainDoubt } from './doubt';

/** What this many departures share is the operator's plan. */
const PLANNED = 5;
/** Waiting for an express to pass can double a hop. */
const LONGEST_WAIT = 2;
/** With fewer trains than this, none stands out. */
const MANY = 10;

const departures = (trains: readonly Train[]): number =>
  new Set(trains.map(startOf)).size;

export function* hopDoubts(
  name: string,
  trains: readonly Train[],
  usualOf: ReadonlyMap<string, number>,
): Doubts {
  const odd = trains.flatMap((train) =>
    pairsOf(train.calls).flatMap(([from, to], at) => {
      const hop = hopName(from.stationId, to.stationId);
      const minutes = to.time - from.time;
      const usual = usualOf.get(hop) ?? minutes;
      if (!isFarFromUsual(minutes, usual)) return [];
      const cause = `takes ${minutes} minutes from ${describeCall(from)} to ${describeCall(to)}, where ${usual} is usual`;
      const doubt = trainDoubt(name, train, at === 0 ? from : to, cause);
      const isWait = minutes > usual && minutes <= usual * LONGEST_WAIT;
      return [{ key: hop + minutes, train, isWait, doubt }];
    }),
  );
  for (const alike of groupBy(odd, ({ key }) => key).values()) {
    const isShared = departures(alike.map(({ train }) => train)) >= PLANNED;
    if (!(alike[0].isWait && isShared)) yield* alike.map(({ doubt }) => doubt);
  }
}

/** An ordinary train calls everywhere, and an express where the others do. */
export function* stopDoubts(
  name: string,
  { stationIds }: LineStops,
  trains: readonly Train[],
): Doubts {
  for (const train of trains) {
    const places = train.calls.map((it) => stationIds.indexOf(it.stationId));
    const at = pairsOf(places).findIndex(([a, b]) => Math.abs(a - b) > 1);
    if (at >= 0 && !train.express) {
      const skipped = places[at] + Math.sign(places[at + 1] - places[at]);
      const cause = `skips ${stationIds[skipped]}, but is no express`;
      yield trainDoubt(name, train, train.calls[at], cause);
    }
    if (at < 0 && train.express) {
      const cause = 'is an express, but skips no station';
      yield trainDoubt(name, train, train.calls[0], cause);
    }
  }
  const stopsOf = ({ calls }: Train): string =>
    calls.map(({ stationId }) => stationId).join(', ');
  const expresses = trains.filter(({ express }) => express);
  if (expresses.length < MANY) return;
  for (const [stops, alike] of groupBy(expresses, stopsOf)) {
    if (departures(alike) > 1) continue;
    const cause = `is the only express that calls at ${stops}`;
    yield trainDoubt(name, alike[0], alike[0].calls[0], cause);
  }
}

/** A deleted first or last time leaves a train that turns where no other does. */
export function* shortRunDoubts(
  name: string,
  line: LineStops,
  trains: readonly Train[],
): Doubts {
  if (departures(trains) < MANY) return;
  const { stationIds } = line;
  const termini = [stationIds[0], stationIds.at(-1)];
  const besideTermini = [stationIds[1], stationIds.at(-2)];
  for (const verb of ['starts', 'ends']) {
    const endOf = ({ calls }: Train): Train['calls'][number] =>
      calls[verb === 'starts' ? 0 : calls.length - 1];
    const keyOf = (train: Train): string =>
      endOf(train).stationId + runsForward(line, train);
    for (const alike of groupBy(trains, keyOf).values()) {
      const call = endOf(alike[0]);
      // One row can be a train on several types of day.
      const count = besideTermini.includes(call.stationId)
        ? departures(alike)
        : alike.length;
      if (count > 1 || termini.includes(call.stationId)) continue;
      const cause = `${verb} at ${call.stationId}, as no other does. Is a time missing?`;
      yield trainDoubt(name, alike[0], call, cause);
    }
  }
}
