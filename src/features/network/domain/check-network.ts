import { err, ok, type Result } from 'neverthrow';
import type { z } from 'zod';

import type { BundleFault, Faults, Network } from './bundle-fault';
import { referenceFaults } from './reference-faults';
import { rideFaults } from './ride-faults';
import { listSizeFaults, stopTimeFaults } from './size-faults';
import { specialServiceFaults } from './special-service-faults';
import { stationFaults } from './station-faults';

function* integrityFaults(network: Network): Faults {
  yield* stopTimeFaults(network);
  yield* referenceFaults(network);
  yield* stationFaults(network);
  yield* rideFaults(network);
  yield* specialServiceFaults(network);
}

/** Checks size, then shape, then integrity, and gives the first fault. */
export function checkNetwork<Checked extends Network>(
  schema: z.ZodType<Checked>,
  json: Record<string, unknown>,
): Result<Checked, BundleFault> {
  const [oversized] = listSizeFaults(json);
  if (oversized) return err(oversized);
  const parsed = schema.safeParse(json);
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    return err({ path, cause: message });
  }
  const [fault] = integrityFaults(parsed.data);
  return fault ? err(fault) : ok(parsed.data);
}
