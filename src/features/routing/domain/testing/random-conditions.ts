import * as fc from 'fast-check';

import { hasTimetable } from '@/features/network/domain/has-timetable';

import {
  extraTrain,
  FIRST_START,
  LAST_START,
  pattern,
  randomNetwork,
  rides,
  STATIONS,
} from './random-network';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';

const specialService = ({ lines }) =>
  fc.constantFrom(...lines).chain(({ id, stationIds }) =>
    fc.record({
      id: fc.constant('special'),
      fromDate: fc.constantFrom(YESTERDAY, TODAY),
      untilDate: fc.constantFrom(YESTERDAY, TODAY, TODAY),
      effect: fc.constantFrom('adds', 'replaces'),
      lineIds: fc.constant([id]),
      timetable: rides
        .chain((pace) =>
          fc.array(extraTrain([...stationIds.keys()], pace), { maxLength: 3 }),
        )
        .map((trains) =>
          trains.map((train) => ({
            lineId: id,
            ...pattern(stationIds, train),
          })),
        ),
    }),
  );

/** Mostly begins and ends while trains run. `shift` moves it to another night. */
const period = (shift) =>
  fc.oneof(
    { weight: 1, arbitrary: fc.constant({ from: -3000, until: 5000 }) },
    {
      weight: 5,
      arbitrary: fc
        .tuple(
          fc.integer({ min: FIRST_START - 20, max: LAST_START }),
          fc.integer({ min: 1, max: 60 }),
        )
        .map(([from, length]) => ({
          from: from + shift,
          until: from + length + shift,
        })),
    },
  );

const closure = ({ lines }, shift) =>
  fc.constantFrom(...lines).chain(({ id, stationIds }) => {
    const some = (minLength, maxLength) =>
      fc.shuffledSubarray(stationIds, { minLength, maxLength });
    const scope = (effect, lineIds, stationIds) =>
      stationIds.map((stationIds) => ({ effect, lineIds, stationIds }));
    return fc
      .tuple(
        fc.oneof(
          scope('closed', [], some(1, 2)),
          scope('closed', [id], some(1, 2)),
          scope('suspended', [id], some(2, 2)),
          scope('suspended', [id], fc.oneof(some(2, 2), fc.constant([]))),
        ),
        period(shift),
      )
      .map(([scope, period]) => ({ id: 'closure', ...scope, ...period }));
  });

const closedAllDay = (stationId) => ({
  id: 'avoided',
  effect: 'closed',
  lineIds: [],
  stationIds: [stationId],
  from: -3000,
  until: 5000,
});

/** A network as timetabled, late in the evening. */
export const usualEvening = fc.record({
  bundle: randomNetwork,
  conditions: fc.record({
    day: fc.record({ dayType: fc.constantFrom('SAT_WED', 'SAT_WED', 'THU') }),
  }),
  time: fc.integer({ min: FIRST_START - 10, max: LAST_START + 40 }),
});

/**
 * A network with all that may befall it: on Wednesday's trains after midnight,
 * or on Thursday's.
 */
export const troubledNight = fc
  .tuple(randomNetwork, fc.constantFrom(0, -1440))
  .chain(([bundle, shift]) =>
    fc.record({
      bundle: fc
        .array(specialService(bundle), { maxLength: 1 })
        .map((services) => ({
          ...bundle,
          // Validation refuses one on a line with no timetable.
          specialServices: services.filter(({ lineIds }) =>
            hasTimetable(bundle, lineIds[0]),
          ),
        })),
      conditions: fc.record({
        day: fc.constant({ date: TODAY }),
        closures: fc
          .tuple(
            fc.array(closure(bundle, shift), { maxLength: 5, size: 'max' }),
            fc.subarray(STATIONS, { maxLength: 1 }),
          )
          .map(([closures, avoided]) => [
            ...closures,
            ...avoided.map(closedAllDay),
          ]),
        extraMinutes: fc.constantFrom(0, 0, 1, 5),
      }),
      time: fc.integer({
        min: Math.max(0, FIRST_START - 10 + shift),
        max: LAST_START + shift,
      }),
    }),
  );
