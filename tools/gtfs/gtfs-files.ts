export type GtfsRow = (string | number)[];

/** Each file's rows, the first being its header. */
export type GtfsFiles = Record<string, Iterable<GtfsRow>>;

export const columns = (names: string): string[] => names.split(' ');

export const compactDate = (date: string): string => date.replaceAll('-', '');

/** A stop is one line's platforms at a station. Ids hold no colon. */
export function stopId(stationId: string, lineId: string): string {
  return `${stationId}:${lineId}`;
}
