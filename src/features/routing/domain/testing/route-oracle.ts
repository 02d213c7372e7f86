// The standard route at its slowest and plainest. Shares nothing with the engine.

// Jest makes each use of a global slow.
const { min } = Math;
const NONE = Infinity;

export const isRough = (bundle, lineId) =>
  !bundle.timetable.some((pattern) => pattern.lineId === lineId);

export function changeMinutes(bundle, stationId, fromLineId, toLineId) {
  if (fromLineId === toLineId) return 2;
  return bundle.transfers.find(
    (t) =>
      t.stationId === stationId &&
      t.fromLineId === fromLineId &&
      t.toLineId === toLineId,
  ).walkMinutes;
}

function edgeMinutes(bundle, lineId, from, to) {
  const stated = bundle.edges.find(
    (e) =>
      e.lineId === lineId && e.fromStationId === from && e.toStationId === to,
  );
  if (stated) return stated.rideMinutes;
  const times = bundle.timetable
    .filter((p) => p.lineId === lineId && !p.express)
    .flatMap((p) => {
      const i = p.stationIds.indexOf(from);
      if (i < 0 || p.stationIds[i + 1] !== to) return [];
      return p.starts.SAT_WED.map(() => p.offsets[i + 1] - p.offsets[i]);
    })
    .sort((a, b) => a - b);
  return times[Math.floor(times.length / 2)];
}

/** Every ride from any station to any other of the same line, with no clock. */
export function everyRide(bundle) {
  return bundle.lines.flatMap(({ id: lineId, stationIds }) =>
    [stationIds, [...stationIds].reverse()].flatMap((ids) => {
      const hops = ids
        .slice(1)
        .map((to, i) => edgeMinutes(bundle, lineId, ids[i], to));
      return ids.flatMap((from, i) =>
        ids.slice(i + 1).map((to, n) => {
          const minutes = hops.slice(i, i + n + 1).reduce((a, b) => a + b);
          return {
            lineId,
            from,
            to,
            minutes,
            stationIds: ids.slice(i, i + n + 2),
            hops: hops.slice(i, i + n + 1),
          };
        }),
      );
    }),
  );
}

/** Numbers each line's stations, so that a table of times is a plain list. */
export function platformTable(bundle, extraMinutes) {
  const all = bundle.lines.flatMap(({ id: lineId, stationIds }) =>
    stationIds.map((stationId) => ({ lineId, stationId })),
  );
  const at = {};
  all.forEach(({ stationId }, i) => (at[stationId] ??= []).push(i));
  const changes = all.map(({ stationId, lineId }) =>
    at[stationId].map((from) => ({
      from,
      minutes:
        changeMinutes(bundle, stationId, all[from].lineId, lineId) +
        extraMinutes,
    })),
  );
  return {
    none: () => all.map(() => NONE),
    at: (stationId) => at[stationId],
    of: (stationId, lineId) =>
      at[stationId].find((i) => all[i].lineId === lineId),
    /** When one can be on each platform, given the arrivals by train. */
    afterChanging: (arrivals) =>
      changes.map((into) =>
        into.reduce(
          (soonest, it) => min(soonest, arrivals[it.from] + it.minutes),
          NONE,
        ),
      ),
    lowest: (table, stationId) =>
      at[stationId].reduce((low, i) => min(low, table[i]), NONE),
  };
}

/** Gives, for an origin and a destination, the minutes and transfers by the 2-minute rule. */
export function standardRoutes(platforms, rides) {
  const numbered = rides.map(({ lineId, from, to, minutes }) => ({
    from: platforms.of(from, lineId),
    to: platforms.of(to, lineId),
    minutes,
  }));
  return (origin) => {
    let ready = platforms.none();
    for (const platform of platforms.at(origin)) ready[platform] = 0;
    const byTransfers = [];
    while (byTransfers.length < 9) {
      const arrivals = platforms.none();
      for (const { from, to, minutes } of numbered) {
        arrivals[to] = min(arrivals[to], ready[from] + minutes);
      }
      byTransfers.push(arrivals);
      ready = platforms.afterChanging(arrivals).map((time) => time + 3);
    }
    return (destination) => {
      const times = byTransfers.map((it) => platforms.lowest(it, destination));
      const fastest = min(...times);
      if (fastest === NONE) return null;
      const transfers = times.findIndex((time) => time <= fastest + 2);
      return { minutes: times[transfers], transfers, fastest };
    };
  };
}
