import staticFlags from 'react-native-reanimated/src/featureFlags/staticFlags.json';

import type { Callback } from '../engine/runtime';
import type { Machine } from '../machine';
import { ignoring, strict } from '../native/turbo-module';
import type { Props, ShadowNode } from '../views/view';
import type { ViewTree } from '../views/view-tree';
import { unpacker } from './serializable';
import { runOnUi } from './worklets';

interface Listener {
  readonly worklet: object;
  readonly eventName: string;
  readonly viewTag: number;
}

interface Reanimated {
  readonly module: object;
  /** Hands a view's event to the worklets that listen for it. */
  sendEvent(viewTag: number, eventName: string, event: object): void;
}

/** Reanimated's native half: its worklets set props and hear events. */
export function reanimated(machine: Machine, tree: ViewTree): Reanimated {
  const { js, ui, loop } = machine;
  const listeners = new Map<number, Listener>();
  let lastId = 0;

  Object.assign(ui.globals, {
    _getAnimationTimestamp: () => loop.now,
    _maybeFlushUIUpdatesQueue() {},
    _updateProps: (
      changes: { shadowNodeWrapper: ShadowNode; updates: Props }[],
    ) =>
      changes.forEach(({ shadowNodeWrapper, updates }) =>
        tree.setDirectly(shadowNodeWrapper.view, updates),
      ),
  });

  const proxy = strict(machine, 'Reanimated', {
    ...ignoring(
      'setDynamicFeatureFlag',
      'setViewStyle',
      'markNodeAsRemovable',
      'unmarkNodeAsRemovable',
    ),
    getStaticFeatureFlag: (name: keyof typeof staticFlags) => staticFlags[name],
    getSettledUpdates: () => js.copy([]),
    registerEventHandler(worklet: object, eventName: string, viewTag: number) {
      lastId += 1;
      listeners.set(lastId, { worklet, eventName, viewTag });
      return lastId;
    },
    unregisterEventHandler: (id: number) => listeners.delete(id),
  });

  return {
    module: {
      installTurboModule() {
        Object.assign(js.globals, {
          _REANIMATED_IS_REDUCED_MOTION: false,
          _WORKLET_RUNTIME: new js.globals.ArrayBuffer(8),
          __reanimatedModuleProxy: proxy,
        });
        return true;
      },
    },
    sendEvent(viewTag, eventName, event) {
      for (const listener of listeners.values()) {
        if (listener.viewTag !== viewTag) continue;
        if (listener.eventName !== eventName) continue;
        loop.post(() =>
          runOnUi(machine, () => {
            const hear = unpacker(listener.worklet)(ui) as Callback;
            hear(loop.now, ui.copy({ ...event, eventName }));
          }),
        );
      }
    },
  };
}
