import * as fc from 'fast-check';

import { smallNetwork } from './small-network';

export const STATIONS = [...'abcdefghi'];

/** Trains run from 23:00 to about 01:30, so many pass midnight. */
export const FIRST_START = 23 * 60;
export const LAST_START = FIRST_START + 120;

const startTimes = (minLength) =>
  fc
    .uniqueArray(fc.integer({ min: FIRST_START, max: LAST_START }), {
      minLength,
      maxLength: 7,
    })
    .map((times) => times.sort((a, b) => a - b));

const starts = fc.record({
  SAT_WED: startTimes(1),
  THU: startTimes(0),
  FRI_HOL: fc.constant([]),
});

export const rides = fc.array(fc.integer({ min: 1, max: 9 }), {
  minLength: STATIONS.length,
  maxLength: STATIONS.length,
});

export function pattern(
  line,
  { positions, isInward, pace, express = false, starts },
) {
  const order = isInward ? [...positions].reverse() : positions;
  const offsets = [0];
  for (let i = 1; i < order.length; i++) {
    offsets.push(offsets[i - 1] + pace[Math.min(order[i - 1], order[i])]);
  }
  return { stationIds: order.map((p) => line[p]), offsets, express, starts };
}

/** A train that turns short, an express, or one at a pace of its own. */
export const extraTrain = (everyPosition, pace) =>
  fc
    .record({
      kind: fc.constantFrom('short', 'short', 'express', 'ownPace'),
      picked: fc.subarray(everyPosition, { minLength: 2 }),
      ownPace: rides,
      isInward: fc.boolean(),
      starts,
    })
    .map(({ kind, picked, ownPace, ...train }) => ({
      ...train,
      express: kind === 'express',
      pace: kind === 'ownPace' ? ownPace : pace,
      positions:
        kind === 'express'
          ? picked
          : everyPosition.slice(picked[0], picked.at(-1) + 1),
    }));

const line = fc
  .tuple(fc.shuffledSubarray(STATIONS, { minLength: 2, maxLength: 6 }), rides)
  .chain(([stations, pace]) => {
    const positions = stations.map((_, position) => position);
    const allStops = (isInward) =>
      starts.map((starts) => ({ positions, isInward, pace, starts }));
    const timetabled = fc
      .tuple(
        allStops(false),
        allStops(true),
        fc.array(extraTrain(positions, pace), { maxLength: 3 }),
      )
      .map((trains) => trains.flat().map((train) => pattern(stations, train)));
    const rough = stations.map((id, i) => (i ? `${pace[i]} ${id}` : id));
    return fc.oneof(
      { weight: 7, arbitrary: timetabled },
      { weight: 1, arbitrary: fc.constant(rough.join(' ')) },
    );
  });

/** Up to five lines that cross at random, or not at all. Walks differ each way. */
export const randomNetwork = fc
  .tuple(
    fc.array(line, { minLength: 1, maxLength: 5, size: 'max' }),
    fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 7, maxLength: 7 }),
  )
  .map(([lines, walks]) => {
    let count = 0;
    return smallNetwork({ ...lines }, () => walks[count++ % walks.length]);
  });

export const everyPair = ({ stations }) =>
  stations.flatMap(({ id: from }) =>
    stations.filter(({ id }) => id !== from).map(({ id: to }) => [from, to]),
  );
