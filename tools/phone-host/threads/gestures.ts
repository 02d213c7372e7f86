import type { SendDeviceEvent } from '../native/bridge';
import { ignoring } from '../native/turbo-module';
import type { View } from '../views/view';

export type GestureKind = 'Tap' | 'LongPress' | 'Pan' | 'Pinch';

const STATE = { undetermined: 0, began: 2, active: 4, ended: 5 };
const CALLS_A_WORKLET = 1;

interface Handler {
  readonly name: string;
  config?: { readonly enabled?: boolean };
  viewTag?: number;
  action?: number;
}

/** A gesture that a view has recognised. Each step takes the event's details. */
export interface Gesture {
  readonly view: View;
  start(details: object): void;
  update(details: object): void;
  end(details: object): void;
}

/** gesture-handler's native half, less the recognising: fingers say what they do. */
export class Gestures {
  private readonly handlers = new Map<number, Handler>();

  constructor(
    private readonly sendToJs: SendDeviceEvent,
    private readonly sendToUi: (
      tag: number,
      name: string,
      event: object,
    ) => void,
  ) {}

  readonly module = {
    ...ignoring(
      'flushOperations',
      'handleSetJSResponder',
      'handleClearJSResponder',
    ),
    install: (): boolean => true,
    createGestureHandler: (name: string, tag: number, config: object): void =>
      void this.handlers.set(tag, { name, config }),
    updateGestureHandler: (tag: number, config: object): void =>
      this.change(tag, { config }),
    attachGestureHandler: (
      tag: number,
      viewTag: number,
      action: number,
    ): void => this.change(tag, { viewTag, action }),
    dropGestureHandler: (tag: number): boolean => this.handlers.delete(tag),
  };

  /** The nearest gesture of a kind, on the view that was touched or around it. */
  around(touched: View, kind: GestureKind): Gesture | undefined {
    for (const view of touched.lineage) {
      for (const [tag, { name, config, viewTag, action }] of this.handlers) {
        const isMatch =
          viewTag === view.tag && name === `${kind}GestureHandler`;
        if (isMatch && config?.enabled !== false) {
          return this.gestureOf(view, tag, action);
        }
      }
    }
    return undefined;
  }

  private change(tag: number, changes: Partial<Handler>): void {
    Object.assign(this.handlers.get(tag) ?? {}, changes);
  }

  private gestureOf(view: View, handlerTag: number, action?: number): Gesture {
    const send = (name: string, details: object): void => {
      const event = { handlerTag, numberOfPointers: 1, ...details };
      if (action === CALLS_A_WORKLET) this.sendToUi(view.tag, name, event);
      else this.sendToJs(name, event);
    };
    const move = (oldState: number, state: number, details: object): void =>
      send('onGestureHandlerStateChange', { ...details, oldState, state });
    return {
      view,
      start(details) {
        move(STATE.undetermined, STATE.began, details);
        move(STATE.began, STATE.active, details);
      },
      update: (details) =>
        send('onGestureHandlerEvent', { ...details, state: STATE.active }),
      end: (details) => move(STATE.active, STATE.ended, details),
    };
  }
}
