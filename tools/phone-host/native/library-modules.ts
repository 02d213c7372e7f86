import { INSETS, SCREEN } from '../device';
import type { Callback } from '../engine/runtime';
import type { Machine } from '../machine';
import {
  EMITTER,
  ignoring,
  withConstants,
  type TurboModules,
} from './turbo-module';

function asyncStorage({ js, device }: Machine): object {
  const { storage } = device.disk;
  return {
    getAllKeys: (answer: Callback) =>
      js.callBack(answer, null, [...storage.keys()]),
    multiGet(keys: string[], answer: Callback) {
      const pairs = keys.map((key) => [key, storage.get(key) ?? null]);
      js.callBack(answer, null, pairs);
    },
    multiSet(pairs: [string, string][], answer: Callback) {
      pairs.forEach(([key, value]) => storage.set(key, value));
      js.callBack(answer, null);
    },
    multiRemove(keys: string[], answer: Callback) {
      keys.forEach((key) => storage.delete(key));
      js.callBack(answer, null);
    },
  };
}

/** The native halves of the app's libraries, other than Expo's and the animated ones. */
export function libraryModules(machine: Machine): TurboModules {
  const { js, device } = machine;
  return {
    RNCAsyncStorage: asyncStorage(machine),
    RNCNetInfo: {
      ...EMITTER,
      ...ignoring('configure'),
      getCurrentState: js.later(() => ({
        type: device.isOffline ? 'none' : 'wifi',
        isConnected: !device.isOffline,
        details: {},
      })),
    },
    RNCSafeAreaContext: withConstants(machine, {
      initialWindowMetrics: { insets: INSETS, frame: SCREEN },
    }),
    RNMapsAirModule: {},
    RNSModule: {},
    RNSVGRenderableModule: {},
    RNSVGSvgViewModule: {},
  };
}
