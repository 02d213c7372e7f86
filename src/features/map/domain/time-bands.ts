import type { Minutes } from '@/core/domain/minutes';

/** Minutes to each station that trains still reach, by id. */
export type MinutesByStation = ReadonlyMap<string, Minutes>;

export interface TimeBand {
  readonly from: Minutes;
  readonly colour: string;
}

/** Near to far. The bands widen, since few trips last over an hour. */
export const TIME_BANDS: readonly TimeBand[] = [
  { from: 0, colour: '#00B07E' },
  { from: 10, colour: '#8BE24A' },
  { from: 20, colour: '#FFF04A' },
  { from: 30, colour: '#FFC21D' },
  { from: 45, colour: '#FF8A1F' },
  { from: 60, colour: '#D8301F' },
  { from: 90, colour: '#7A0A1E' },
];

export function colourOfMinutes(minutes: Minutes): string {
  const next = TIME_BANDS.findIndex(({ from }) => minutes < from);
  return TIME_BANDS[(next < 0 ? TIME_BANDS.length : next) - 1].colour;
}
