import { readdirSync } from 'node:fs';

import type { Bundle } from '@/features/network/domain/bundle';

const ROUTES_FOLDER = 'src/app';

/** Each screen's path but the first's, such as /plan and /station/tajrish. */
export function screenPaths({ stations }: Pick<Bundle, 'stations'>): string[] {
  return readdirSync(ROUTES_FOLDER, { recursive: true, encoding: 'utf8' })
    .map((file) => `/${file.replaceAll('\\', '/')}`)
    .filter((file) => file.endsWith('.tsx') && !/\/([_+]|index\.)/.test(file))
    .map((file) => file.replace(/\/\(.*?\)|\.tsx$/g, ''))
    .flatMap((path) =>
      path.includes('[id]')
        ? stations.map(({ id }) => path.replace('[id]', id))
        : path,
    );
}

/** expo-router cuts the folder from the start of any path, even in mid-word. */
export function refuseClash(folder: string, paths: readonly string[]): void {
  const clash = folder && paths.find((path) => path.startsWith(folder));
  if (!clash) return;
  throw new Error(
    `SITE_URL’s folder ${folder} is the start of the app’s own address ${clash}. Choose another name`,
  );
}

/** The template's addresses start at the host's root. Expo's own have the folder. */
export function pageInFolder(page: string, folder: string): string {
  return page.replace(
    /(?<=(?:href="|src="|url\())\/(?![^")]*_expo\/)/g,
    `${folder}/`,
  );
}

/** The one page under each screen's name, so that a host needs no rewrite rule. */
export function screenPages(
  page: string,
  paths: readonly string[],
): [string, string][] {
  const names = paths.map((path) => `${path.slice(1)}/index.html`);
  return ['index.html', '404.html', ...names].map((name) => [name, page]);
}
