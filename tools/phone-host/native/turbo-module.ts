import type { Machine } from '../machine';

export type TurboModules = Record<string, object>;

/** Methods whose effect nothing in the host could see. */
export const ignoring = (...names: string[]): object =>
  Object.fromEntries(names.map((name) => [name, () => {}]));

export const EMITTER = ignoring('addListener', 'removeListeners');

export const withConstants = ({ js }: Machine, constants: object): object => ({
  getConstants: () => js.copy(constants),
});

/** Libraries test for these to learn what a module is. */
const PROBES = /^(then|getConstants|__|\$\$|queueAndExecute)/;

/** A call that the host has no answer to is a fault that names it. */
export function strict(
  { faults }: Machine,
  name: string,
  module: object,
): object {
  return new Proxy(module, {
    get: (methods, method) =>
      method in methods || typeof method !== 'string' || PROBES.test(method)
        ? Reflect.get(methods, method)
        : () => faults.add(`The host has no stand-in for ${name}.${method}.`),
  });
}
