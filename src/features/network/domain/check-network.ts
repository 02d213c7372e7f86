import { err, ok, type Result } from 'neverthrow';
import type { z } from 'zod';

import type { BundleFault, Faults, Network } from './bundle-fault';
import { entranceFaults } from './entrance-faults';
import { referenceFaults } from './reference-faults';
import { rideFaults } from './ride-faults';
import { listSizeFaults, stopTimeFaults } from './size-faults';
import { specialServiceFaults } from './special-service-faults';
import { stationFaults } from './station-faults';
import { runAtOnce, type Steps } from './steps';

function* integrityFaults(network: Network): Faults {
  yield* stopTimeFaults(network);
  yield* referenceFaults(network);
  yield* stationFaults(network);
  yield* entranceFaults(network);
  yield* rideFaults(network);
  yield* specialServiceFaults(network);
}

type NetworkSchema<Checked> = z.ZodType<Checked> & {
  readonly shape: Record<string, z.ZodType>;
};

/** Checks size, then each field's shape, then integrity. Gives the first fault. */
export function* checkNetworkInSteps<Checked extends Network>(
  schema: NetworkSchema<Checked>,
  json: Record<string, unknown>,
): Steps<Result<Checked, BundleFault>> {
  const [oversized] = listSizeFaults(json);
  if (oversized) return err(oversized);
  const fields: Record<string, unknown> = {};
  for (const [name, field] of Object.entries(schema.shape)) {
    yield;
    const parsed = field.safeParse(json[name]);
    if (!parsed.success) {
      const [{ path, message }] = parsed.error.issues;
      return err({ path: [name, ...path], cause: message });
    }
    if (name in json) fields[name] = parsed.data;
  }
  yield;
  const network = fields as Checked;
  const [fault] = integrityFaults(network);
  return fault ? err(fault) : ok(network);
}

export function checkNetwork<Checked extends Network>(
  schema: NetworkSchema<Checked>,
  json: Record<string, unknown>,
): Result<Checked, BundleFault> {
  return runAtOnce(checkNetworkInSteps(schema, json));
}
