import type { Callback } from '../engine/runtime';

export interface NativeClass {
  readonly prototype: object;
}

/** Not a `class`: Babel's subclasses call it without `new`, as a native one allows. */
export function nativeClass<Self>(
  parent: NativeClass,
  members: object & ThisType<Self> = {},
  construct?: (self: Self, ...args: never[]) => void,
): NativeClass {
  function Class(this: Self, ...args: never[]): void {
    construct?.(this, ...args);
  }
  Class.prototype = Object.create(
    parent.prototype,
    Object.getOwnPropertyDescriptors(members),
  );
  return Class;
}

const listeners = new WeakMap<object, Record<string, Set<Callback>>>();

function listenersOf(emitter: object, event: string): Set<Callback> {
  const byEvent = listeners.get(emitter) ?? {};
  listeners.set(emitter, byEvent);
  return (byEvent[event] ??= new Set());
}

export function emit(emitter: object, event: string, ...args: unknown[]): void {
  for (const listener of [...listenersOf(emitter, event)]) {
    listener.apply(emitter, args);
  }
}

export interface ExpoClasses {
  readonly EventEmitter: NativeClass;
  readonly NativeModule: NativeClass;
  readonly SharedObject: NativeClass;
  readonly SharedRef: NativeClass;
}

/** The classes that expo-modules-core defines natively. Each launch extends its own. */
export function expoClasses(): ExpoClasses {
  const EventEmitter = nativeClass<object>(Object, {
    addListener(event: string, listener: Callback) {
      listenersOf(this, event).add(listener);
      return { remove: () => listenersOf(this, event).delete(listener) };
    },
    removeListener(event: string, listener: Callback) {
      listenersOf(this, event).delete(listener);
    },
    removeAllListeners(event: string) {
      listenersOf(this, event).clear();
    },
    listenerCount(event: string) {
      return listenersOf(this, event).size;
    },
    emit(event: string, ...args: unknown[]) {
      emit(this, event, ...args);
    },
  });
  const SharedObject = nativeClass(EventEmitter, { release() {} });
  return {
    EventEmitter,
    NativeModule: nativeClass(EventEmitter),
    SharedObject,
    SharedRef: nativeClass(SharedObject),
  };
}
