import type { Bundle } from './bundle';

/** A bundle but for its map, which the build draws from a sound network. */
export type Network = Omit<Bundle, 'schematic'>;

/** Something wrong in a bundle. The path lets the build name the table row. */
export interface BundleFault {
  readonly path: readonly PropertyKey[];
  readonly cause: string;
}

/** Lazy, so a check may rely on every check before it having found nothing. */
export type Faults = Generator<BundleFault, void>;

export function* repeatFaults(
  path: readonly PropertyKey[],
  keys: readonly string[],
): Faults {
  const seen = new Set<string>();
  for (const [index, key] of keys.entries()) {
    if (seen.has(key)) {
      yield { path: [...path, index], cause: `${key} is listed twice` };
    }
    seen.add(key);
  }
}
