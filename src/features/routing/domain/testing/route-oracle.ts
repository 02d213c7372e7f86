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

/** Keeps the lowest value for each station and line. */
export function lower(table, stationId, lineId, value) {
  const byLine = (table[stationId] ??= {});
  byLine[lineId] = min(byLine[lineId] ?? NONE, value);
}

export const lowest = (table, stationId) =>
  min(...Object.values(table[stationId] ?? {}));

/** Gives, for a destination, the minutes and transfers by the 2-minute rule. */
export function standardRoutesFrom(bundle, rides, origin, extraMinutes) {
  const byTransfers = [{}];
  for (const { lineId, from, to, minutes } of rides) {
    if (from === origin) lower(byTransfers[0], to, lineId, minutes);
  }
  while (byTransfers.length < 9) {
    const [before, next] = [byTransfers.at(-1), {}];
    for (const { lineId, from, to, minutes } of rides) {
      for (const cameBy in before[from]) {
        if (cameBy === lineId) continue;
        const change =
          changeMinutes(bundle, from, cameBy, lineId) + extraMinutes + 3;
        lower(next, to, lineId, before[from][cameBy] + change + minutes);
      }
    }
    byTransfers.push(next);
  }
  return (destination) => {
    const times = byTransfers.map((table) => lowest(table, destination));
    const fastest = min(...times);
    if (fastest === NONE) return null;
    const transfers = times.findIndex((time) => time <= fastest + 2);
    return { minutes: times[transfers], transfers, fastest };
  };
}
