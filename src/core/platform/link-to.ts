/**
 * A site's link opens for anyone; the app's own only where it is installed.
 * `siteUrl` ends in a slash, and may name a sub-folder.
 */
export function linkTo(path: string, siteUrl?: string): string {
  return siteUrl ? new URL(`.${path}`, siteUrl).href : `metroguide:/${path}`;
}

/** Turns a link to the site into the app's own, which has no sub-folder. */
export function asAppLink(link: string, siteUrl?: string): string {
  const secure = link.replace(/^http:/, 'https:');
  return siteUrl && secure.startsWith(siteUrl)
    ? linkTo(`/${secure.slice(siteUrl.length)}`)
    : link;
}
