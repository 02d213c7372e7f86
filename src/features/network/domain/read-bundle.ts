import { err, ok, Result } from 'neverthrow';
import { z } from 'zod';

import type { Bundle } from './bundle';
import type { BundleFault, Faults } from './bundle-fault';
import { BUNDLE_FORMAT, bundleSchema } from './bundle-schema';
import { referenceFaults } from './reference-faults';
import { rideFaults } from './ride-faults';
import { listSizeFaults, stopTimeFaults } from './size-faults';
import { stationFaults } from './station-faults';

export interface BundleFailure {
  readonly kind: 'notJson' | 'newerFormat' | 'invalid';
  readonly cause: string;
}

/** Faults of the lines, stations and trains, for a bundle of the right shape. */
export function* networkFaults(bundle: Bundle): Faults {
  yield* stopTimeFaults(bundle);
  yield* referenceFaults(bundle);
  yield* stationFaults(bundle);
  yield* rideFaults(bundle);
}

const parseJson = Result.fromThrowable(
  (text: string): unknown => JSON.parse(text),
  (error): BundleFailure => ({
    kind: 'notJson',
    cause: `not JSON (${(error as Error).message})`,
  }),
);

const invalid = ({ path, cause }: BundleFault): Result<never, BundleFailure> =>
  err({ kind: 'invalid', cause: `${z.core.toDotPath(path)}: ${cause}` });

function validate(json: unknown): Result<Bundle, BundleFailure> {
  const envelope = z.looseObject({ format: z.int() }).safeParse(json);
  if (!envelope.success) {
    return err({ kind: 'invalid', cause: 'not a bundle: it has no format' });
  }
  const { format } = envelope.data;
  if (format > BUNDLE_FORMAT) {
    const cause = `format ${format} is newer than format ${BUNDLE_FORMAT}, which this app reads`;
    return err({ kind: 'newerFormat', cause });
  }
  const [oversized] = listSizeFaults(envelope.data);
  if (oversized) return invalid(oversized);

  const parsed = bundleSchema.safeParse(json);
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    return invalid({ path, cause: message });
  }
  const [fault] = networkFaults(parsed.data);
  return fault ? invalid(fault) : ok(parsed.data);
}

/**
 * The one validation of a bundle from outside the app: its format, its shape,
 * then the network's integrity. Names the first fault.
 */
export function readBundle(text: string): Result<Bundle, BundleFailure> {
  return parseJson(text).andThen(validate);
}
