/** A site's link opens for anyone; the app's own only where it is installed. */
export function linkTo(path: string, siteUrl?: string): string {
  return siteUrl ? new URL(path, siteUrl).href : `metroguide:/${path}`;
}
