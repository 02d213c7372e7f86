import { existsSync } from 'node:fs';

import type { Bundle } from '@/features/network/domain/bundle';
import type { Network } from '@/features/network/domain/bundle-fault';

import type { BuiltBundle } from '../build/build-bundle';
import { readBundleFile } from '../check/bundle-file';
import { byId } from '../lists';
import { newServiceDoubts } from './date-doubts';
import { type Change, type Doubt, type Findings, settle } from './doubt';
import { lineChanges } from './line-changes';
import { countChanges, holidayChanges, serviceChanges } from './list-changes';
import { networkDoubts } from './network-doubts';
import { stationChanges } from './station-changes';

export interface ReviewOptions {
  /** The names of the doubts that the maintainer knows to be true. */
  readonly accepted: readonly string[];
  readonly today: string;
}

/** The bundle that is being replaced, or else the app's own if this follows it. */
export function releasedBundle(
  { meta, stations }: Bundle,
  replaced: string | undefined,
  shipped: string,
): Bundle | undefined {
  if (replaced && existsSync(replaced)) return readBundleFile(replaced);
  if (!existsSync(shipped)) return undefined;
  const bundle = readBundleFile(shipped);
  const known = byId(bundle.stations);
  const isSameCity = stations.some(({ id }) => known.has(id));
  return isSameCity && bundle.meta.version <= meta.version ? bundle : undefined;
}

function changesBetween(before: Bundle, after: Bundle): Change[] {
  return [
    stationChanges,
    lineChanges,
    serviceChanges,
    holidayChanges,
    countChanges,
  ].flatMap((changes) => [...changes(before, after)]);
}

/** What riders already have was accepted when it was released. */
function newDoubts(
  draft: Network,
  released: Bundle | undefined,
  today: string,
): Doubt[] {
  const doubts = [...networkDoubts(draft, today)];
  if (!released || doubts.length === 0) return doubts;
  const settled = new Set(
    [...networkDoubts(released, today)].map(({ cause }) => cause),
  );
  return doubts.filter(({ cause }) => !settled.has(cause));
}

/** What a release changes, and where it is implausible, or loses or moves a lot. */
export function dataFindings(
  { bundle, draft }: BuiltBundle,
  released: Bundle | undefined,
  today: string,
): Findings {
  const changes = released ? changesBetween(released, bundle) : [];
  const doubts = [
    ...newDoubts(draft, released, today),
    ...newServiceDoubts(bundle, released),
    ...changes.flatMap(({ text, doubt }) =>
      doubt ? [{ name: doubt, cause: text }] : [],
    ),
  ];
  const report = [
    heading(bundle, released, changes),
    ...changes.map(({ text }) => `  ${text}`),
  ];
  return { report, doubts };
}

/** Says what a release changes. Throws on a doubt that is not accepted. */
export function review(
  built: BuiltBundle,
  released: Bundle | undefined,
  { accepted, today }: ReviewOptions,
): string[] {
  return settle([dataFindings(built, released, today)], accepted);
}

function heading(
  bundle: Bundle,
  released: Bundle | undefined,
  changes: readonly Change[],
): string {
  if (!released) return 'There is no released bundle to compare with';
  const since = `since version ${released.meta.version}`;
  if (changes.length > 0) return `Changes ${since}:`;
  return released.meta.checksum === bundle.meta.checksum
    ? `The data is unchanged ${since}`
    : `Only details have changed ${since}: no station is moved or renamed, and no train retimed`;
}
