import type { Callback, Runtime } from '../engine/runtime';

/** A value on its way between threads: it makes each runtime a copy of its own. */
export type Unpack = (to: Runtime) => unknown;

const packed = new WeakMap<object, Unpack>();

/** What react-native-worklets holds in place of a value that it has sent. */
export function pack(
  unpack: Unpack,
  handle = { __serializableRef: true },
): object {
  packed.set(handle, unpack);
  return handle;
}

export function unpacker(handle: unknown): Unpack {
  if (handle === undefined) return () => undefined;
  const unpack = packed.get(Object(handle));
  if (!unpack) throw new Error(`A ${typeof handle} was sent unserialized.`);
  return unpack;
}

/** Calls one of the functions that the library installs in each runtime. */
export const callGlobal = (
  runtime: Runtime,
  name: string,
  ...args: unknown[]
): unknown => (runtime.globals[name] as Callback)(...args);

/** Gives a runtime the same copy each time. */
export function retained(unpack: Unpack): Unpack {
  const copies = new Map<Runtime, unknown>();
  return (to) => {
    if (!copies.has(to)) copies.set(to, unpack(to));
    return copies.get(to);
  };
}

function arrayOf(items: unknown[]): (to: Runtime) => unknown[] {
  const parts = Array.from(items, unpacker);
  return (to) => to.globals.Array.from(parts, (unpack) => unpack(to));
}

function objectOf(fields: object): Unpack {
  const parts = Object.entries(fields).map(
    ([name, handle]) => [name, unpacker(handle)] as const,
  );
  return (to) =>
    to.globals.Object.fromEntries(
      parts.map(([name, unpack]) => [name, unpack(to)]),
    );
}

/** A worklet arrives as its source text and its closure, and is compiled anew. */
function workletOf(fields: object): Unpack {
  const unpack = objectOf(fields);
  return (to) => callGlobal(to, '__valueUnpacker', unpack(to));
}

/** Elsewhere, a plain function is a stub that throws when it is called. */
function remoteFunction(home: Runtime, work: unknown, name?: string): Unpack {
  const unpack: Unpack = (to) =>
    to === home
      ? work
      : pack(unpack, Object(callGlobal(to, '__remoteFunctionUnpacker', name)));
  return unpack;
}

/** The library's `createSerializable…` functions, for values made in one runtime. */
export function serializers(home: Runtime): Record<string, unknown> {
  const asItIs = (value: unknown): object => pack(() => value);
  const keep = (unpack: Unpack, isRetained?: boolean): object =>
    pack(isRetained ? retained(unpack) : unpack);
  const byKind = {
    Boolean: asItIs,
    HostObject: asItIs,
    Number: asItIs,
    String: asItIs,
    Undefined: asItIs,
    Null: () => asItIs(null),
    Array: (items: unknown[], isRetained: boolean) =>
      keep(arrayOf(items), isRetained),
    Set: (items: unknown[]) =>
      pack((to) => new to.globals.Set(arrayOf(items)(to))),
    Map: (keys: unknown[], values: unknown[]) =>
      pack((to) => {
        const copies = arrayOf(values)(to);
        const pairs = arrayOf(keys)(to).map((key, at) => [key, copies[at]]);
        return new to.globals.Map(pairs as [unknown, unknown][]);
      }),
    RegExp: (source: string, flags: string) =>
      pack((to) => new to.globals.RegExp(source, flags)),
    Object: (fields: object, isRetained: boolean) =>
      keep(objectOf(fields), isRetained),
    TurboModuleLike: (_fields: object, prototype: object) => asItIs(prototype),
    Worklet: (fields: object, isRetained: boolean) =>
      keep(workletOf(fields), isRetained),
    Initializer: (fields: object) => keep(workletOf(fields), true),
    NonWorkletFunction: (work: unknown, name: string) =>
      pack(remoteFunction(home, work, name)),
    // Worklets send their own values through this one.
    LEGACY(fields: object, source: object) {
      if (packed.has(source)) return pack(unpacker(source));
      if ('__workletHash' in fields) return pack(workletOf(fields));
      return pack(
        typeof source === 'function'
          ? remoteFunction(home, source)
          : objectOf(fields),
      );
    },
  };
  return Object.fromEntries(
    Object.entries(byKind).map(([kind, make]) => [
      `createSerializable${kind}`,
      make,
    ]),
  );
}
