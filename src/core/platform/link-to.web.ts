export function linkTo(path: string): string {
  return new URL(path, location.origin).href;
}
