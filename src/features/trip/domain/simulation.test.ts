import { adviseTrip } from '@/features/advice/domain/advise-trip';
import { pinEnd, stationEnd } from '@/features/advice/domain/end';
import { calm, SATURDAY } from '@/features/advice/domain/testing/ask';
import { notice } from '@/features/closures/testing/notices';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import { keptUp } from './keep-up';
import { ride } from './testing/simulated-rider';
import { tripFrom } from './trip';

const RIDERS = Number(process.env.TRIP_RIDERS ?? 2000);
/** Longer than any hop, so that no train is already on a stretch when its suspension is announced. */
const SUSPENSION_WARNING = 45;

const instant = (time) =>
  new Date(
    Date.parse(`${SATURDAY}T00:00:00+03:30`) + time * 60_000,
  ).toISOString();

/** One rider's trip, news and luck, all from their number. Null if they have no train to begin with. */
function riderNumber(number) {
  let state = 1405 + number * 7919;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const chance = (odds) => (odds === undefined ? next() : next() < odds);
  const below = (limit) => Math.floor(next() * limit);
  const anyOf = (items) => items[below(items.length)];
  next();

  const end = () => {
    const { id, lat, lng } = anyOf(bundle.stations);
    return chance(0.7)
      ? stationEnd(id)
      : pinEnd('', {
          lat: lat + (next() - 0.5) / 60,
          lng: lng + (next() - 0.5) / 60,
        });
  };
  const time = chance(0.35) ? 20 * 60 + below(120) : 6 * 60 + below(14 * 60);
  const quiet = calm(bundle);
  const now = { date: SATURDAY, time, isCityTime: true };
  const advice = adviseTrip(quiet, { from: end(), to: end() }, now).unwrapOr(
    null,
  );
  if (advice?.kind !== 'journey') return null;

  const news = Array.from({ length: below(3) }, (_, at) => {
    const leg = anyOf(advice.shown.journey.legs);
    const ends = [anyOf(leg.stationIds.slice(0, -1)), leg.toStationId];
    const scope = anyOf([
      { effect: 'closed', stationIds: [leg.toStationId] },
      { effect: 'closed', stationIds: [anyOf(leg.stationIds)] },
      {
        effect: 'closed',
        stationIds: [leg.fromStationId],
        lineIds: [leg.lineId],
      },
      { effect: 'suspended', stationIds: ends, lineIds: [leg.lineId] },
      { effect: 'suspended', lineIds: [leg.lineId] },
    ]);
    const from = Math.max(time, leg.depart - 10) + below(leg.rideMinutes + 15);
    const period = {
      validFrom: instant(from),
      validUntil: instant(from + 5 + below(70)),
    };
    const heard =
      from - (scope.effect === 'closed' ? below(20) : SUSPENSION_WARNING);
    return {
      heard,
      notice: notice('00:00', '00:01', {
        id: `notice-${at}`,
        ...scope,
        ...period,
      }),
    };
  }).sort((a, b) => a.heard - b.heard);
  const known = [0, 1, 2].map((count) => ({
    ...quiet,
    notices: news.slice(0, count).map((it) => it.notice),
  }));
  return {
    trip: tripFrom(bundle, advice),
    time,
    chance,
    allNews: known[2],
    newsAt: (minute) =>
      known[news.filter(({ heard }) => heard <= minute).length],
  };
}

function send(count, machine) {
  const tally = {
    arrived: 0,
    stranded: 0,
    missed: 0,
    late: 0,
    overslept: 0,
    diverted: 0,
    faults: [],
  };
  for (let number = 0, sent = 0; sent < count; number++) {
    const rider = riderNumber(number);
    if (!rider) continue;
    sent++;
    try {
      const { end, mishaps } = ride({ ...rider, ...machine });
      for (const what of [end, ...mishaps]) tally[what]++;
    } catch (error) {
      tally.faults.push(`Rider ${number}: ${error.message}`);
    }
  }
  return tally;
}

test('a rider who does what the app says is never told a false word', () => {
  const { faults, ...counts } = send(RIDERS, { keptUp });
  expect(faults).toEqual([]);
  expect(counts.arrived + counts.stranded).toBe(RIDERS);
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(RIDERS / 50);
});

test('the simulation catches a machine that is deaf to the news', () => {
  const faults = send(100, { keptUp: (_, trip) => trip }).faults.join('\n');
  expect(faults).toMatch(/where the train does not stop/);
  expect(faults).toMatch(/which does not run/);
});
