import { err, ok, Result } from 'neverthrow';
import { z } from 'zod';

import type { Bundle } from './bundle';
import { BUNDLE_FORMAT, bundleSchema } from './bundle-schema';
import { checkNetworkInSteps } from './check-network';
import { schematicFaults } from './schematic-faults';
import { runAtOnce, type Steps } from './steps';

export interface BundleFailure {
  readonly kind: 'notJson' | 'newerFormat' | 'invalid';
  readonly cause: string;
}

const parseJson = Result.fromThrowable(
  (text: string): unknown => JSON.parse(text),
  (error): BundleFailure => ({
    kind: 'notJson',
    cause: `not JSON (${(error as Error).message})`,
  }),
);

const invalid = (cause: string): BundleFailure => ({ kind: 'invalid', cause });

/**
 * The one validation of a bundle from outside the app: its format, its shape,
 * then the network's integrity. Names the first fault.
 */
export function* readBundleInSteps(
  text: string,
): Steps<Result<Bundle, BundleFailure>> {
  const json = parseJson(text);
  if (json.isErr()) return err(json.error);
  yield;
  const envelope = z.looseObject({ format: z.int() }).safeParse(json.value);
  if (!envelope.success) return err(invalid('not a bundle: it has no format'));
  const { format } = envelope.data;
  if (format > BUNDLE_FORMAT) {
    const cause = `format ${format} is newer than format ${BUNDLE_FORMAT}, which this app reads`;
    return err({ kind: 'newerFormat', cause });
  }
  return (yield* checkNetworkInSteps(bundleSchema, envelope.data))
    .mapErr(({ path, cause }) =>
      invalid(`${z.core.toDotPath(path) || 'bundle'}: ${cause}`),
    )
    .andThen((bundle) => {
      const [fault] = schematicFaults(bundle);
      return fault ? err(invalid(`schematic: ${fault}`)) : ok(bundle);
    });
}

export function readBundle(text: string): Result<Bundle, BundleFailure> {
  return runAtOnce(readBundleInSteps(text));
}
