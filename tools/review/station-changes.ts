import type { Station } from '@/features/network/domain/bundle';
import type { Network } from '@/features/network/domain/bundle-fault';
import { metresBetween } from '@/features/network/domain/distance';

import { byId } from '../lists';
import type { Changes } from './doubt';

/** A wrong second decimal moves a station by 900 m or more. */
const LARGE_MOVE = 800;
/** A new survey changes both coordinates, and a wrong digit only one. */
const LARGE_MOVE_OF_ONE_COORDINATE = 200;
const LARGE_WALK_CHANGE = 10;

type Named = Pick<Station, 'id' | 'nameFa' | 'nameEn'>;

const namesOf = ({ nameEn, nameFa }: Named): string => `${nameEn} (${nameFa})`;

/** What was added, removed or renamed. `kept` says more about the rest. */
export function* namedChanges<Item extends Named>(
  kind: 'Station' | 'Line',
  [before, after]: readonly (readonly Item[])[],
  kept: (was: Item, now: Item) => Changes,
): Changes {
  const [old, current] = [byId(before), byId(after)];
  for (const { id } of before.filter((it) => !current.has(it.id))) {
    const doubt = kind === 'Line' ? `line-${id}` : id;
    yield { text: `${kind} ${id} is removed`, doubt };
  }
  for (const now of after) {
    const was = old.get(now.id);
    if (!was) {
      yield { text: `${kind} ${now.id} is added: ${namesOf(now)}` };
      continue;
    }
    if (namesOf(was) !== namesOf(now)) {
      yield {
        text: `${kind} ${now.id} is renamed from ${namesOf(was)} to ${namesOf(now)}`,
      };
    }
    yield* kept(was, now);
  }
}

function* keptStationChanges(was: Station, now: Station): Changes {
  const { id } = now;
  const metres = Math.round(metresBetween(was, now));
  if (metres > 0) {
    const isOneCoordinate = was.lat === now.lat || was.lng === now.lng;
    const limit = isOneCoordinate ? LARGE_MOVE_OF_ONE_COORDINATE : LARGE_MOVE;
    yield {
      text: `Station ${id} is moved ${metres} m, from ${was.lat}, ${was.lng} to ${now.lat}, ${now.lng}`,
      doubt: metres > limit ? id : undefined,
    };
  }
  for (const line of was.lineIds.filter((it) => !now.lineIds.includes(it))) {
    yield { text: `Station ${id} is removed from line ${line}`, doubt: id };
  }
  for (const line of now.lineIds.filter((it) => !was.lineIds.includes(it))) {
    yield { text: `Station ${id} is added to line ${line}` };
  }
  if (was.address !== now.address || was.addressEn !== now.addressEn) {
    yield { text: `Station ${id} has a new address: ${now.addressEn}` };
  }
}

export function* stationChanges(before: Network, after: Network): Changes {
  const stations = [before.stations, after.stations];
  yield* namedChanges('Station', stations, keptStationChanges);
  const walkName = (walk: Network['transfers'][number]): string =>
    `at ${walk.stationId} from line ${walk.fromLineId} to line ${walk.toLineId}`;
  const old = new Map(before.transfers.map((it) => [walkName(it), it]));
  for (const walk of after.transfers) {
    const now = walk.walkMinutes;
    const was = old.get(walkName(walk))?.walkMinutes ?? now;
    if (was === now) continue;
    const isLarge = Math.abs(now - was) >= LARGE_WALK_CHANGE;
    yield {
      text: `The walk ${walkName(walk)} takes ${now} minutes (was ${was})`,
      doubt: isLarge ? `${walk.stationId}-walk` : undefined,
    };
  }
}
