import type { Bundle, Station } from '@/features/network/domain/bundle';

import { COST } from './costs';
import { asSimilar, byRank, type Ranked } from './order';
import { stationsAlong } from './street-stations';

/** Finding a street's stations reads its shape, so only the likeliest are asked. */
const STREETS_WEIGHED = 6;
/** A street with this many stations is the one that was meant. */
const WELL_SERVED = COST.served.length - 1;

/**
 * Moves streets up for their stations. A station whose address names the street
 * is left to the street, unless the map lacks that one: then it stands in for
 * it, ahead of the namesakes that no station serves.
 */
export function weighStreets(bundle: Bundle, ranked: Ranked[]): Ranked[] {
  const served = new Set<Station>();
  let weighed = 0;
  let lastServedPrice = -Infinity;
  let isAnswered = false;
  const rows = ranked.map((row) => {
    const { found } = row;
    if (found.kind !== 'street' || weighed++ >= STREETS_WEIGHED) return row;
    const stations = stationsAlong(bundle, found.street);
    const price =
      row.price - COST.served[Math.min(stations.length, WELL_SERVED)];
    if (stations.length > 0 && !found.isSimilar) {
      stations.forEach((station) => served.add(station));
      lastServedPrice = Math.max(lastServedPrice, price);
      isAnswered ||= stations.length >= WELL_SERVED;
    }
    return { ...row, price };
  });
  return rows
    .map((row) => {
      const { found } = row;
      if (found.kind === 'street' || !found.isByAddress || found.isSimilar)
        return row;
      if (isAnswered || served.has(found.station)) return asSimilar(row);
      const floor = Math.max(lastServedPrice + 1, -COST.served[1]);
      return { ...row, price: floor + row.price - COST.address };
    })
    .sort(byRank);
}
