import type { Bundle, Line, Station } from '@/features/network/domain/bundle';
import { lineOf, stationOf } from '@/features/network/domain/lookup';

/** The trains that leave one station on one line in one direction. */
export interface Board {
  readonly station: Station;
  readonly line: Line;
  /** The line's terminus that way, wherever a given train ends. */
  readonly towards: Station;
}

/** Both directions of each line, but none that points past a terminus. */
export function boardsAt(bundle: Bundle, station: Station): Board[] {
  return station.lineIds.flatMap((lineId) => {
    const line = lineOf(bundle, lineId);
    const { stationIds } = line;
    return [stationIds[stationIds.length - 1], stationIds[0]]
      .filter((id) => id !== station.id)
      .map((id) => ({ station, line, towards: stationOf(bundle, id) }));
  });
}

/** The first board that fits whatever a link states. */
export function findBoard(
  boards: readonly Board[],
  lineId: string | undefined,
  towardsId: string | undefined,
): Board | undefined {
  return boards.find(
    ({ line, towards }) =>
      line.id === (lineId ?? line.id) &&
      towards.id === (towardsId ?? towards.id),
  );
}

/** The rest of the line in a board's direction, the nearest first. */
export function stationsAhead({ station, line, towards }: Board): string[] {
  const here = line.stationIds.indexOf(station.id);
  return towards.id === line.stationIds[0]
    ? line.stationIds.slice(0, here).reverse()
    : line.stationIds.slice(here + 1);
}
