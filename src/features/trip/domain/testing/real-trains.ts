import { rulesOf } from '@/features/routing/domain/testing/closure-oracle';

/** Saturday's trains as they really run under some closures. Shares nothing with the engine. */
export function realTrains(bundle, closures) {
  const callsOf = rulesOf(bundle, closures);

  /** From one stop on, `delay` minutes late, up to where a suspension cuts it. */
  function onwardFrom(train, first, delay) {
    const { lineId, stationIds, offsets, start } = train;
    const times = offsets.slice(first).map((offset) => start + offset + delay);
    const calls = callsOf(lineId, stationIds.slice(first), times);
    const cut = calls.findIndex(({ cutBy }) => cutBy);
    return {
      ...train,
      first,
      delay,
      calls: cut < 0 ? calls : calls.slice(0, cut),
    };
  }

  return {
    /** The train that a rider would take for a leg, if it runs and stops there. */
    leaving(
      {
        lineId,
        fromStationId,
        stationIds: stops,
        express,
        trainEndsAtStationId,
      },
      time,
    ) {
      return bundle.timetable
        .filter((it) => it.lineId === lineId && it.express === express)
        .flatMap((it) => {
          const at = it.stationIds.indexOf(fromStationId);
          const start = time - it.offsets[at];
          const isIt =
            stops.every((id, i) => it.stationIds[at + i] === id) &&
            it.starts.SAT_WED.includes(start);
          return isIt ? onwardFrom({ ...it, start }, at, 0) : [];
        })
        .sort(
          (a, b) =>
            Number(b.stationIds.at(-1) === trainEndsAtStationId) -
            Number(a.stationIds.at(-1) === trainEndsAtStationId),
        )
        .find(({ calls }) => calls.length > 1 && !calls[0].closedBy);
    },

    heldAt: (train, stationId, minutes) =>
      onwardFrom(
        train,
        train.stationIds.indexOf(stationId),
        train.delay + minutes,
      ),

    walk: (stationId, from, to) =>
      bundle.transfers.find(
        (it) =>
          it.stationId === stationId &&
          it.fromLineId === from &&
          it.toLineId === to,
      ).walkMinutes,
  };
}
