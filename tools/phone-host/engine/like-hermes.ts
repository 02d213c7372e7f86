import { Buffer } from 'node:buffer';

import type { EventLoop } from './event-loop';

export type Globals = typeof globalThis & Record<string, unknown>;

const remove = (owner: object, names: string): void =>
  names.split(' ').forEach((name) => Reflect.deleteProperty(owner, name));

/** Park and Miller's generator, so that a failure comes back on the next run. */
function seededRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

/** Takes from a fresh context what the app may not count on, and adds what Hermes has. */
export function makeLikeHermes(globals: Globals, loop: EventLoop): void {
  remove(
    globals,
    'WebAssembly SharedArrayBuffer Atomics FinalizationRegistry console',
  );
  remove(
    globals.Intl,
    'PluralRules RelativeTimeFormat ListFormat Segmenter DisplayNames Locale supportedValuesOf',
  );
  remove(globals.Array.prototype, 'toSorted toSpliced toReversed with');
  remove(globals.String.prototype, 'isWellFormed toWellFormed');

  globals.Error.stackTraceLimit = 20;
  globals.Math.random = seededRandom();
  globals.Date.now = () => loop.date;
  Object.assign(globals, {
    Date: new Proxy(globals.Date, {
      construct: (Date, parts, subclass) =>
        Reflect.construct(Date, parts.length ? parts : [loop.date], subclass),
    }),
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker() {},
      getRuntimeProperties: () => ({}),
    },
    TextEncoder: class {
      encode(text = ''): Uint8Array {
        return new globals.Uint8Array(Buffer.from(text));
      }
    },
    atob,
    btoa,
    performance: { now: () => loop.now },
  });
}
