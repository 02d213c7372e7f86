import { describeBundle } from '../check/bundle-file';
import { releasedBundle, review, type ReviewOptions } from '../review/review';
import { writeFiles } from '../tables/files';
import { buildBundle } from './build-bundle';
import { bundleMeta, checkSuccession } from './succession';

export interface BuildOptions extends ReviewOptions {
  readonly tablesFolder: string;
  /** The bundle in the app. */
  readonly shippedBundle: string;
}

/** Builds the tables into a file, and gives the lines of its report. */
export function writeBundle(out: string, options: BuildOptions): string[] {
  const built = buildBundle(options.tablesFolder);
  const { bundle, text } = built;
  const released = releasedBundle(bundle, out, options.shippedBundle);
  const changes = review(built, released, options);
  checkSuccession(out, bundleMeta, bundle.meta, options.today);
  writeFiles([[out, text]]);
  return [
    ...changes,
    `Wrote ${out}: ${describeBundle(bundle)}, ${Buffer.byteLength(text)} bytes`,
  ];
}
