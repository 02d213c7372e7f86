import { METRES_PER_UNIT } from './city-diagram';

const LONGEST_BAR = 110;

/** The longest round distance that fits the bar, and its length in pixels. */
export function scaleBarAt(scale: number): { metres: number; width: number } {
  const most = (LONGEST_BAR / scale) * METRES_PER_UNIT;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { metres, width: (metres / METRES_PER_UNIT) * scale };
}
