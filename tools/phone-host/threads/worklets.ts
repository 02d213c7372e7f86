import { FRAME_MS } from '../engine/event-loop';
import type { Callback, Runtime } from '../engine/runtime';
import type { Machine } from '../machine';
import {
  callGlobal,
  pack,
  retained,
  serializers,
  unpacker,
  type Unpack,
} from './serializable';

const UI_RUNTIME_KIND = 2;

/** Runs on the UI thread, with the microtasks that the library queues itself. */
export function runOnUi({ ui }: Machine, task: () => unknown): void {
  ui.run(() => {
    task();
    if (ui.globals.__callMicrotasks) callGlobal(ui, '__callMicrotasks');
  });
}

/** A value that both threads read and write. */
function synchronizables(runtime: Runtime, cells: Cells): object {
  const read = (handle: object): unknown => cells.get(handle)?.value(runtime);
  return {
    createSynchronizable(initial: object) {
      const cell = { value: unpacker(initial) };
      const newHandle = (): object => {
        const handle = pack((to) =>
          callGlobal(to, '__synchronizableUnpacker', newHandle()),
        );
        cells.set(handle, cell);
        return handle;
      };
      return newHandle();
    },
    synchronizableGetDirty: read,
    synchronizableGetBlocking: read,
    synchronizableSetBlocking: (handle: object, value: object) =>
      Object.assign(cells.get(handle) ?? {}, { value: unpacker(value) }),
    synchronizableLock() {},
    synchronizableUnlock() {},
  };
}

type Cells = WeakMap<object, { value: Unpack }>;

/** `__workletsModuleProxy`, as one runtime sees it. */
function moduleProxy(machine: Machine, runtime: Runtime, cells: Cells): object {
  const { js, ui, loop, faults } = machine;
  const onUi = (handle: object) => unpacker(handle)(ui) as Callback;
  const onJs = (handle: object) => unpacker(handle)(js) as Callback;
  const schedule = (task: () => unknown): void =>
    loop.post(() => runOnUi(machine, task));

  function runAndWait(worklet: object): unknown {
    let answer: unknown;
    ui.run(() => (answer = onUi(worklet)()));
    return answer && unpacker(answer)(js);
  }

  return {
    ...serializers(runtime),
    ...synchronizables(runtime, cells),
    // Each unpacker comes as its code, its place and its source map.
    loadUnpackers: (...parts: string[]) =>
      ui.run(() =>
        parts
          .filter((_, index) => index % 3 === 0)
          .forEach((code) => ui.globals.eval(`(${code}\n)()`)),
      ),
    // A shared value lives on the UI thread; the other has a guest that asks it.
    createShareable(
      id: number,
      initial: object,
      isMadeAtOnce: boolean,
      hostDecorator: object,
      guestDecorator: object,
    ) {
      const host = retained(() =>
        callGlobal(
          ui,
          '__shareableHostUnpacker',
          onUi(initial),
          onUi(hostDecorator),
        ),
      );
      const unpack: Unpack = (to) =>
        to === ui
          ? host(ui)
          : callGlobal(
              to,
              '__shareableGuestUnpacker',
              id,
              pack(unpack),
              unpacker(guestDecorator)(to),
            );
      if (isMadeAtOnce) ui.run(() => host(ui));
      return pack(unpack);
    },
    scheduleOnUI: (batch: object) =>
      schedule(() =>
        (unpacker(batch)(ui) as Callback[]).forEach((worklet) => worklet()),
      ),
    scheduleOnRuntimeWithId: (_id: number, worklet: object) =>
      schedule(() => onUi(worklet)()),
    runOnUISync: runAndWait,
    runOnRuntimeSyncWithId: (_id: number, worklet: object) =>
      runAndWait(worklet),
    scheduleOnRN: (task: object, args?: object) =>
      js.post(() => onJs(task)(...((unpacker(args)(js) ?? []) as unknown[]))),
    handlePromise: (settle: object, value: object) =>
      js.post(() => onJs(settle)(unpacker(value)(js))),
    reportFatalErrorOnJS: (message: string, stack: string) =>
      faults.add(`${message}\n${stack}`),
    registerCustomSerializable() {},
    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag() {},
    getUIRuntimeHolder: () => ({}),
    getUISchedulerHolder: () => ({}),
  };
}

/** react-native-worklets: a second runtime, which shares no object with the first. */
export function workletsModule(machine: Machine): object {
  const { js, ui, loop } = machine;
  const cells: Cells = new WeakMap();
  const underscored = Object.entries(serializers(ui)).map(([name, make]) => [
    `_${name}`,
    make,
  ]);
  Object.assign(ui.globals, Object.fromEntries(underscored), {
    global: ui.globals,
    _WORKLET: true,
    __DEV__: false,
    __RUNTIME_KIND: UI_RUNTIME_KIND,
    __RUNTIME_NAME: 'UI',
    __workletsModuleProxy: moduleProxy(machine, ui, cells),
    _createSerializableSynchronizable: (handle: object) =>
      pack(unpacker(handle)),
    _toString: String,
    evalWithSourceUrl: (code: string) => ui.globals.eval(code),
    __nativeRequestAnimationFrame: (onFrame: Callback) =>
      loop.after(FRAME_MS, () => runOnUi(machine, () => onFrame(loop.now))),
  });
  return {
    installTurboModule() {
      js.globals.__workletsModuleProxy = moduleProxy(machine, js, cells);
      return true;
    },
    start: () => true,
  };
}
