import { parseServiceTime } from '@/core/domain/minutes';

export const at = parseServiceTime;

/** "a 4 b 6 c" is a to b in 4 minutes, and on to c in 6. */
function readStops(text) {
  const words = text.split(' ');
  const stationIds = words.filter((_, i) => i % 2 === 0);
  const rides = words.filter((_, i) => i % 2 === 1).map(Number);
  const offsets = [0];
  for (const ride of rides) offsets.push(offsets.at(-1) + ride);
  return { stationIds, offsets };
}

/** Trains that start at "08:00 08:10" daily, or at `{ THU: '08:00' }`. */
export function trains(stops, times, { express = false } = {}) {
  const on = (day) =>
    (typeof times === 'string' ? times : times[day])?.split(' ').map(at) ?? [];
  const starts = {
    SAT_WED: on('SAT_WED'),
    THU: on('THU'),
    FRI_HOL: on('FRI_HOL'),
  };
  return { ...readStops(stops), express, starts };
}

/** The same trains both ways. */
export const shuttle = (stops, times) => [
  trains(stops, times),
  trains(stops.split(' ').reverse().join(' '), times),
];

/**
 * The part of a bundle that routing reads. A line is a list of trains, of which
 * the first calls everywhere, or just its stops if it has no timetable.
 */
export function smallNetwork(linesById, walkMinutes = () => 4) {
  const bundle = {
    holidays: [],
    lines: [],
    timetable: [],
    edges: [],
    transfers: [],
  };
  for (const [lineId, line] of Object.entries(linesById)) {
    const isRough = typeof line === 'string';
    const { stationIds, offsets } = isRough ? readStops(line) : line[0];
    bundle.lines.push({ id: lineId, stationIds });
    if (!isRough) bundle.timetable.push(...line.map((p) => ({ lineId, ...p })));
    for (let i = 1; isRough && i < stationIds.length; i++) {
      const [a, b] = [stationIds[i - 1], stationIds[i]];
      const edge = { lineId, rideMinutes: offsets[i] - offsets[i - 1] };
      bundle.edges.push(
        { ...edge, fromStationId: a, toStationId: b },
        { ...edge, fromStationId: b, toStationId: a },
      );
    }
  }
  const ids = new Set(bundle.lines.flatMap((line) => line.stationIds));
  for (const stationId of ids) {
    const here = bundle.lines.filter((l) => l.stationIds.includes(stationId));
    for (const { id: fromLineId } of here) {
      for (const { id: toLineId } of here) {
        if (fromLineId === toLineId) continue;
        const transfer = { stationId, fromLineId, toLineId };
        bundle.transfers.push({
          ...transfer,
          walkMinutes: walkMinutes(transfer),
        });
      }
    }
  }
  const stations = [...ids].map((id) => ({
    id,
    lineIds: bundle.lines
      .filter((l) => l.stationIds.includes(id))
      .map((l) => l.id),
  }));
  return { ...bundle, stations };
}
