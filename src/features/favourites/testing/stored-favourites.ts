const entry = (key, record) => [
  key,
  JSON.stringify({
    format: 1,
    record: { id: key, createdAt: '2027-01-07T05:00:00.000Z', ...record },
  }),
];

/** Storage entries for starred ids, and for trips given as [from, to, label, other fields]. */
export const storedFavourites = (stationIds, trips = []) =>
  Object.fromEntries([
    ...stationIds.map((stationId) =>
      entry(`favourite-stations/${stationId}`, { stationId }),
    ),
    ...trips.map(([fromStationId, toStationId, label, more]) =>
      entry(`saved-trips/${fromStationId}/${toStationId}`, {
        fromStationId,
        toStationId,
        label,
        ...more,
      }),
    ),
  ]);
