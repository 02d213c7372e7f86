import type { Bundle } from './bundle';
import type { Position } from './distance';

/** Those that are known: a station may have others, and some may be shut. */
export function entrancesOf(bundle: Bundle, stationId: string): Position[] {
  return (bundle.entrances ?? []).filter((it) => it.stationId === stationId);
}
