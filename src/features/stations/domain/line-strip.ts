import type { Bundle, Line, Station } from '@/features/network/domain/bundle';
import {
  lineOf,
  oneLinePerNumber,
  stationOf,
} from '@/features/network/domain/lookup';

/** Which ways a rail leaves a row. */
interface Rail {
  readonly isAbove: boolean;
  readonly isBelow: boolean;
}

export interface StripStop {
  readonly station: Station;
  /** The main line, or the branch that this stop is on. */
  readonly line: Line;
  readonly rail: Rail;
  /** The other numbered lines that call here. */
  readonly changes: readonly Line[];
  /** A branch leaves the main line here. */
  readonly isJunction?: boolean;
  /** Set on a branch, which is drawn beside the main line. */
  readonly branch?: {
    /** Null when neither of its ends is on the main line. */
    readonly junction: Station | null;
    readonly hasMainLineBeside: boolean;
  };
}

function stopsOn(bundle: Bundle, line: Line, ids: string[]): StripStop[] {
  return ids.map((id, at) => {
    const station = stationOf(bundle, id);
    const lines = station.lineIds.map((lineId) => lineOf(bundle, lineId));
    return {
      station,
      line,
      rail: { isAbove: at > 0, isBelow: at < ids.length - 1 },
      changes: oneLinePerNumber(lines).filter(
        ({ number }) => number !== line.number,
      ),
    };
  });
}

/** A branch's stops, leading away from the main line. */
function branchOff(bundle: Bundle, main: Line, line: Line): StripStop[] {
  const outward = [line.stationIds, [...line.stationIds].reverse()].find(
    ([first]) => main.stationIds.includes(first),
  );
  const junction = outward ? stationOf(bundle, outward[0]) : null;
  const hasMainLineBeside =
    junction !== null && junction.id !== main.stationIds.at(-1);
  return stopsOn(bundle, line, outward ?? line.stationIds)
    .filter(({ station }) => station !== junction)
    .map((stop) => ({ ...stop, branch: { junction, hasMainLineBeside } }));
}

/** A numbered line in running order, each branch just after its junction. */
export function lineStrip(bundle: Bundle, lineNumber: number): StripStop[] {
  const [main, ...branches] = bundle.lines.filter(
    ({ number }) => number === lineNumber,
  );
  if (!main) return [];
  const branchStops = branches.flatMap((line) => branchOff(bundle, main, line));
  const leaving = (station: Station | null): StripStop[] =>
    branchStops.filter(({ branch }) => branch?.junction === station);
  const stops = stopsOn(bundle, main, main.stationIds).flatMap((stop) => {
    const branch = leaving(stop.station);
    if (branch.length === 0) return stop;
    const rail = { ...stop.rail, isBelow: true };
    return [{ ...stop, rail, isJunction: true }, ...branch];
  });
  return [...stops, ...leaving(null)];
}

/** Stops in a row that a filter hides. It is drawn where the first of them was. */
export interface StripGap extends StripStop {
  readonly hidden: number;
}

/** Marks each run of hidden stops, so that those on either side are not joined. */
export function withGaps(
  stops: readonly StripStop[],
  shown: ReadonlySet<Station>,
): (StripStop | StripGap)[] {
  const rows: (StripStop | StripGap)[] = [];
  for (const stop of stops) {
    const last = rows.at(-1);
    if (shown.has(stop.station)) rows.push(stop);
    else if (last && 'hidden' in last && last.line === stop.line)
      rows[rows.length - 1] = { ...last, hidden: last.hidden + 1 };
    else rows.push({ ...stop, hidden: 1 });
  }
  return rows;
}
