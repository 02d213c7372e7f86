import type { ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import { oneLinePerNumber } from '@/features/network/domain/lookup';
import type { ServiceNotice } from '@/features/updates/domain/manifest';

import type { Period } from './period';
import { cancellationsOn, periodOn, type Stoppage } from './stoppage';

/** The times, lines and stations that a screen or a text shows. */
export interface Shown {
  readonly date: string;
  readonly from: ServiceTime;
  /** The last minute shown, which counts too. */
  readonly until: ServiceTime;
  readonly lineIds: readonly string[];
  readonly stationIds: readonly string[];
}

interface Subject extends Pick<Shown, 'lineIds' | 'stationIds'> {
  readonly effect?: Stoppage['effect'];
}

function withParentLines(bundle: Bundle, lineIds: readonly string[]): string[] {
  const shown = bundle.lines.filter(({ id }) => lineIds.includes(id));
  const parents = oneLinePerNumber(bundle.lines).filter((parent) =>
    shown.some(({ number }) => number === parent.number),
  );
  return [...lineIds, ...parents.map(({ id }) => id)];
}

function touches(
  { effect, lineIds, stationIds }: Subject,
  shown: Pick<Shown, 'lineIds' | 'stationIds'>,
): boolean {
  const isOnLine = lineIds.some((id) => shown.lineIds.includes(id));
  const isAtStation = stationIds.some((id) => shown.stationIds.includes(id));
  if (lineIds.length === 0) return stationIds.length === 0 || isAtStation;
  // A suspension's stations only mark its ends: the whole line's times may differ.
  if (stationIds.length === 0 || effect === 'suspended') return isOnLine;
  return effect ? isOnLine && isAtStation : isOnLine || isAtStation;
}

function belongs(bundle: Bundle, it: Subject & Period, shown: Shown): boolean {
  if (it.from > shown.until || it.until <= shown.from) return false;
  const lineIds = withParentLines(bundle, shown.lineIds);
  return touches(it, { lineIds, stationIds: shown.stationIds });
}

/**
 * The notices that belong beside what is shown, whatever the time is now. One
 * about a line also shows on its branches, and one that names no line and no
 * station shows everywhere.
 */
export function noticesFor(
  bundle: Bundle,
  notices: readonly ServiceNotice[],
  shown: Shown,
): ServiceNotice[] {
  return notices.filter((notice) =>
    belongs(
      bundle,
      { ...notice, ...periodOn(bundle, notice, shown.date) },
      shown,
    ),
  );
}

/** A cancelled line belongs wherever a notice that suspended it would. */
export function cancellationsFor(bundle: Bundle, shown: Shown): Stoppage[] {
  return cancellationsOn(bundle, shown.date).filter((stoppage) =>
    belongs(bundle, stoppage, shown),
  );
}
