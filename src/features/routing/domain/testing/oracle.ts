// Brute force under a request's conditions: today's trains, and for a date yesterday's too.
import { everyRide, platformTable, standardRoutes } from './route-oracle';
import { serviceDayOracle } from './timetable-oracle';

const DAY = 1440;
const ALWAYS = { from: -Infinity, until: Infinity };

function remembering(compute) {
  const answers = new Map();
  return (from, time) => {
    const key = `${from} ${time}`;
    if (!answers.has(key)) answers.set(key, compute(from, time));
    return answers.get(key);
  };
}

function calendarOf(bundle, { date, dayType }, daysBack) {
  if (dayType) return { dayType, specials: [] };
  const day = new Date(Date.parse(date) - daysBack * 86_400_000);
  const iso = day.toISOString().slice(0, 10);
  return {
    dayType: { 4: 'THU', 5: 'FRI_HOL' }[day.getUTCDay()] ?? 'SAT_WED',
    specials: (bundle.specialServices ?? []).filter(
      ({ fromDate, untilDate }) => fromDate <= iso && iso <= untilDate,
    ),
  };
}

export function oracleOn(bundle, conditions) {
  const { day, closures: all = [], extraMinutes = 0 } = conditions;
  const rides = everyRide(bundle);
  const platforms = platformTable(bundle, extraMinutes);
  const dayWith = (daysBack, closures) =>
    serviceDayOracle(bundle, platforms, rides, {
      ...calendarOf(bundle, day, daysBack),
      closures,
      extraMinutes,
    });
  const days = (day.date ? [0, DAY] : [0]).map((ahead) => {
    const shifted = all.map((it) => ({
      ...it,
      from: it.from + ahead,
      until: it.until + ahead,
    }));
    const oracle = dayWith(ahead / DAY, shifted);
    return { ...oracle, ahead, soonestFrom: remembering(oracle.soonestFrom) };
  });
  const routesOver = (rides) => remembering(standardRoutes(platforms, rides));
  const lasting = dayWith(
    0,
    all.map((it) => ({ ...it, ...ALWAYS })),
  );

  return {
    usualRoutesFrom: routesOver(rides),
    /** As if every closure lasted all day. */
    openRoutesFrom: routesOver(rides.filter(lasting.isOpen)),

    soonest: (from, to, time, maxTrains) =>
      days
        .flatMap(({ soonestFrom, ahead }) => {
          const found = soonestFrom(from, time + ahead)(to, maxTrains);
          return found ? [{ ...found, arrive: found.arrive - ahead }] : [];
        })
        .sort((a, b) => a.arrive - b.arrive || a.trains - b.trains)[0] ?? null,

    /** On the trains of either service day. */
    soonestAboard(ride, time) {
      const byDay = days.map(({ soonestAboard, ahead }) => ({
        ahead,
        arrivalAt: soonestAboard(
          { ...ride, depart: ride.depart + ahead },
          time + ahead,
        ),
      }));
      return (to) =>
        Math.min(
          ...byDay.map(
            ({ arrivalAt, ahead }) =>
              (arrivalAt(to)?.arrive ?? Infinity) - ahead,
          ),
        );
    },

    /** The soonest that one is at the door, trying every start with every other end. */
    soonestBetween(starts, ends, time) {
      const reaches = starts.flatMap((start) =>
        ends
          .filter(({ stationId }) => stationId !== start.stationId)
          .map(
            (end) =>
              (this.soonest(
                start.stationId,
                end.stationId,
                time + start.minutes,
              )?.arrive ?? Infinity) + end.minutes,
          ),
      );
      return Math.min(...reaches);
    },

    /** By service day, then by leg: the stops of each train that is best. */
    follow: (legs, time) =>
      days.map(({ follow, ahead }) =>
        follow(legs, time + ahead).map((trains) =>
          trains.map((calls) =>
            calls
              .filter(({ closedBy }) => !closedBy)
              .map(({ stationId, time }) => ({
                stationId,
                time: time - ahead,
              })),
          ),
        ),
      ),

    departures: (stationId) =>
      days
        .flatMap(({ departures, ahead }) =>
          departures(stationId).map((it) => ({ ...it, time: it.time - ahead })),
        )
        .filter(({ time }) => time >= 0),
  };
}
