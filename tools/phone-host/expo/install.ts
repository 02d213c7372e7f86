import { createHash } from 'node:crypto';

import { appConfigText } from '../build';
import { INSETS } from '../device';
import type { Machine } from '../machine';
import { expoClasses, nativeClass, type NativeClass } from './classes';
import { fetchModule } from './fetch';
import { fileSystem } from './file-system';
import { location } from './location';
import { notifications } from './notifications';

const sha256 = (data: string | Uint8Array): Buffer =>
  createHash('sha256').update(data).digest();

function expoModules(
  machine: Machine,
  SharedObject: NativeClass,
): Record<string, object> {
  const { js, device, effects } = machine;
  const isIos = device.platform === 'ios';
  const config = appConfigText(device.build);
  const fonts: string[] = [];
  const done = js.later(() => {});
  const hideSplash = (): boolean => (effects.isSplashShown = false);

  return {
    ...notifications(machine),
    ExponentConstants: {
      manifest: isIos ? js.globals.JSON.parse(config) : config,
      executionEnvironment: 'bare',
      statusBarHeight: INSETS.top,
    },
    ExpoAsset: { downloadAsync: js.later((name) => `file:///cache/${name}`) },
    ExpoCrypto: {
      getRandomValues(bytes: Uint8Array) {
        bytes.set(bytes.map(() => js.globals.Math.random() * 256));
      },
      digest: (_: string, output: Uint8Array, data: Uint8Array) =>
        output.set(sha256(data)),
      digestStringAsync: js.later((_: string, text: string) =>
        sha256(text).toString('hex'),
      ),
    },
    ExpoCryptoAES: {
      EncryptionKey: nativeClass(SharedObject),
      SealedData: nativeClass(SharedObject),
    },
    ExpoFetchModule: fetchModule(machine, SharedObject),
    ExpoFontLoader: {
      getLoadedFonts: () => js.copy(fonts),
      loadAsync: js.later((name: string) => void fonts.push(name)),
    },
    ExpoFontUtils: {},
    ...(isIos && { ExpoGlassEffect: { isLiquidGlassAvailable: false } }),
    ExpoKeepAwake: {
      activate: js.later((tag: string) => void effects.wakeLocks.add(tag)),
      deactivate: js.later((tag: string) => effects.wakeLocks.delete(tag)),
    },
    ExpoLinking: { getLinkingURL: () => device.link ?? null },
    ExpoLocalization: {
      getLocales: () =>
        js.copy([
          { languageCode: device.language, languageTag: device.language },
        ]),
    },
    ExpoLocation: location(machine),
    ...(!isIos && { ExpoNavigationBar: { setStyle: done, setHidden: done } }),
    ExpoSplashScreen: {
      hide: hideSplash,
      internalMaybeHideAsync: js.later(hideSplash),
      internalPreventAutoHideAsync: done,
      preventAutoHideAsync: done,
    },
    ExpoSystemUI: { setBackgroundColorAsync: done },
    FileSystem: fileSystem(machine, SharedObject),
  };
}

/** `globalThis.expo`, where Expo's packages find their native modules. */
export function installExpo(machine: Machine): Record<string, object> {
  const classes = expoClasses();
  const modules = expoModules(machine, classes.SharedObject);
  for (const [name, module] of Object.entries(modules)) {
    Object.assign(module, { __expo_module_name__: name });
    Object.setPrototypeOf(module, classes.NativeModule.prototype);
  }
  let lastId = 0;
  const expo = {
    ...classes,
    modules,
    uuidv4: () => `id-${(lastId += 1)}`,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
  Object.assign(machine.js.globals, { expo });
  return modules;
}
