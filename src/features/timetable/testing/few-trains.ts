import { frozenBundle } from '@/testing/frozen-bundle';

/** A line 1 train from Tajrish, half an hour from each stop to the next. */
export const train = (stationIds, starts, express = false) => ({
  lineId: '1',
  express,
  stationIds: ['tajrish', ...stationIds],
  offsets: [0, 30, 60].slice(0, stationIds.length + 1),
  starts: { SAT_WED: [], THU: [], FRI_HOL: [], ...starts },
});

const isEmptied = (lineId) => lineId === '1' || lineId === '2';

const edgesOf = ({ id: lineId, stationIds }) =>
  stationIds.slice(1).flatMap((id, i) => [
    { lineId, fromStationId: stationIds[i], toStationId: id, rideMinutes: 2 },
    { lineId, fromStationId: id, toStationId: stationIds[i], rideMinutes: 2 },
  ]);

/** Line 1 has only these trains, and line 2 has no timetable. */
export const withTrains = (trains) => ({
  ...frozenBundle,
  edges: frozenBundle.lines.filter(({ id }) => isEmptied(id)).flatMap(edgesOf),
  timetable: [
    ...frozenBundle.timetable.filter(({ lineId }) => !isEmptied(lineId)),
    ...trains,
  ],
});

export const fewTrains = withTrains([
  train(['imam-khomeini', 'kahrizak'], {
    SAT_WED: [360, 480, 500],
    THU: [1460],
  }),
  train(['shahr-e-rey'], { SAT_WED: [490] }),
  train(['kahrizak'], { SAT_WED: [510], FRI_HOL: [600] }, true),
]);
