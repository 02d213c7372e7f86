import type { Machine } from '../machine';
import { strict, type TurboModules } from './turbo-module';

const WARNING_LEVEL = 2;

export type SendDeviceEvent = (name: string, event: object) => void;

interface Bridge {
  /** Offers modules to the app. It must have them before it first asks. */
  provide(modules: TurboModules): void;
  sendDeviceEvent: SendDeviceEvent;
}

/** The globals through which React Native's JavaScript and its native side meet. */
export function installBridge(machine: Machine): Bridge {
  const { js, faults } = machine;
  const callable = new Map<string, () => { emit: SendDeviceEvent }>();
  const nativeModuleProxy: TurboModules = {};

  Object.assign(js.globals, {
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => js.copy({}),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => js.copy({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule: callable.set.bind(callable),
    __nativeComponentRegistry__hasComponent: (name: string) =>
      !/Masked/.test(name),
    nativeLoggingHook(message: string, level: number) {
      if (level >= WARNING_LEVEL) faults.add(message);
    },
    nativeModuleProxy,
  });

  return {
    provide(modules) {
      for (const [name, module] of Object.entries(modules)) {
        nativeModuleProxy[name] = strict(machine, name, module);
      }
    },
    sendDeviceEvent: (name, event) =>
      js.post(() =>
        callable.get('RCTDeviceEventEmitter')?.().emit(name, js.copy(event)),
      ),
  };
}
