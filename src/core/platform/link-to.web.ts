/** A file's or a screen's address on this site, which may be in a sub-folder. */
export function linkTo(path: string): string {
  const folder = process.env.EXPO_BASE_URL ?? '';
  return new URL(folder + path, location.origin).href;
}
