type Channels = readonly number[];

const READABLE_CONTRAST = 4.5;
/** Darker than this, a line's colour would no longer be recognised. */
const SHADES = [1, 0.97, 0.94, 0.91, 0.88];

export const channelsOf = (colour: string): Channels =>
  [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));

function luminanceOf(channels: Channels): number {
  const [red, green, blue] = channels.map((channel) => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** As WCAG defines it. */
export function contrastOf(one: Channels, other: Channels): number {
  const levels = [one, other].map((colour) => luminanceOf(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

/**
 * A fill and a text tone with a contrast of 4.5:1, for a "#RRGGBB" colour.
 * White reads better on strong colours, so they darken a shade to carry it.
 */
export function readableOn(colour: string): {
  fill: string;
  tone: 'black' | 'white';
} {
  for (const shade of SHADES) {
    const shaded = channelsOf(colour).map((level) => Math.round(level * shade));
    if (contrastOf(shaded, [255, 255, 255]) >= READABLE_CONTRAST) {
      return { fill: `rgb(${shaded.join(', ')})`, tone: 'white' };
    }
  }
  return { fill: colour, tone: 'black' };
}
