/** The closure rules, word for word. Gives a train's calls, and what hinders each. */
export function rulesOf(bundle, closures) {
  const closing = (lineId, stationId, time) =>
    closures.find(
      (it) =>
        it.effect === 'closed' &&
        it.stationIds.includes(stationId) &&
        (it.lineIds.length === 0 || it.lineIds.includes(lineId)) &&
        it.from <= time &&
        time < it.until,
    );
  const suspending = (lineId, from, to, leaves, arrives) =>
    closures.find((it) => {
      if (it.effect !== 'suspended' || !it.lineIds.includes(lineId)) return;
      if (leaves >= it.until || arrives <= it.from) return;
      const { stationIds } = bundle.lines.find(({ id }) => id === lineId);
      const edges = (ends) => {
        const [a, b] = ends
          .map((id) => stationIds.indexOf(id))
          .sort((a, b) => a - b);
        return stationIds.slice(a, b);
      };
      const lost = it.stationIds.length ? edges(it.stationIds) : stationIds;
      return edges([from, to]).some((edge) => lost.includes(edge));
    });
  return (lineId, stationIds, times) =>
    stationIds.map((stationId, i) => ({
      stationId,
      time: times[i],
      closedBy: closing(lineId, stationId, times[i]),
      cutBy:
        i > 0 &&
        suspending(
          lineId,
          stationIds[i - 1],
          stationId,
          times[i - 1],
          times[i],
        ),
    }));
}

/** What keeps a rider from riding from the first of some calls to the last. */
export const hindrance = (calls) =>
  calls[0].closedBy ||
  calls.at(-1).closedBy ||
  calls.slice(1).find(({ cutBy }) => cutBy)?.cutBy;
