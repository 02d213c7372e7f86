// Where WCAG's contrast against black and against white are equal, at 4.58:1.
const BALANCED_LUMINANCE = 0.179;

/** Whether black text reads better than white on a "#RRGGBB" colour. */
export function isLightColour(colour: string): boolean {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(colour.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue > BALANCED_LUMINANCE;
}
