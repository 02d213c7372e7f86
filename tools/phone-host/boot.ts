import { readFileSync } from 'node:fs';
import { Script } from 'node:vm';

import { bundleFile } from './build';
import { BUNDLE_NAME } from './engine/faults';
import type { Callback } from './engine/runtime';
import { emit } from './expo/classes';
import { installExpo } from './expo/install';
import type { Machine } from './machine';
import { Appearance } from './native/appearance';
import { installBridge, type SendDeviceEvent } from './native/bridge';
import { coreModules } from './native/core-modules';
import { libraryModules } from './native/library-modules';
import { schedulingGlobals, schedulingModules } from './native/scheduling';
import { Gestures } from './threads/gestures';
import { reanimated } from './threads/reanimated';
import { workletsModule } from './threads/worklets';
import { loadLayout } from './views/layout';
import { nativeDom, uiManager } from './views/ui-manager';
import { ROOT_TAG, ViewTree } from './views/view-tree';

/** The ways in which the system reaches a running app. */
export interface NativeSide {
  readonly appearance: Appearance;
  readonly gestures: Gestures;
  readonly tree: ViewTree;
  readonly sendDeviceEvent: SendDeviceEvent;
  openLink(url: string): void;
}

/** Puts every stand-in in place, and starts the bundle as a phone does. */
export async function boot(machine: Machine): Promise<NativeSide> {
  const { js, device } = machine;
  const tree = new ViewTree(machine, await loadLayout(device.fontScale));
  const { provide, sendDeviceEvent } = installBridge(machine);
  const { ExpoLinking } = installExpo(machine);
  const animations = reanimated(machine, tree);
  const gestures = new Gestures(sendDeviceEvent, animations.sendEvent);
  const appearance = new Appearance(device.colourScheme, sendDeviceEvent);

  Object.assign(js.globals, schedulingGlobals(machine), {
    nativeFabricUIManager: uiManager(tree),
  });
  provide({
    ...schedulingModules(machine),
    ...coreModules(machine),
    ...libraryModules(machine),
    Appearance: appearance.module,
    NativeDOMCxx: nativeDom(tree),
    ReanimatedModule: animations.module,
    RNGestureHandlerModule: gestures.module,
    WorkletsModule: workletsModule(machine),
  });

  const source = readFileSync(bundleFile(device.build, device.platform));
  const bundle = new Script(String(source), { filename: BUNDLE_NAME });
  js.run(() => bundle.runInContext(js.globals, { displayErrors: false }));
  js.run(() => {
    const registry = js.globals.RN$AppRegistry as { runApplication: Callback };
    const surface = { rootTag: ROOT_TAG, initialProps: {}, fabric: true };
    registry.runApplication('main', js.copy(surface));
  });

  return {
    appearance,
    gestures,
    tree,
    sendDeviceEvent,
    openLink(url) {
      sendDeviceEvent('url', { url });
      js.post(() => emit(ExpoLinking, 'onURLReceived', js.copy({ url })));
    },
  };
}
