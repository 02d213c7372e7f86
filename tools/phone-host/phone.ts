import { inspect } from 'node:util';

import { audit } from './audit';
import { boot, type NativeSide } from './boot';
import { deviceWith, type DeviceOptions } from './device';
import { findAll, labelOf, plain } from './find';
import { Fingers } from './fingers';
import { machineFor, type Machine } from './machine';
import type { Query } from './query';
import { frontWindow, shownChildren, shownViews } from './views/showing';
import {
  isControl,
  isModal,
  isStack,
  isText,
  textOf,
  type View,
} from './views/view';

/** Long enough for any animation to end, and for a list to fill. */
const SETTLE_MS = 1000;

/** An exported bundle running over stand-ins for a phone. See docs/phone-host.md. */
export class Phone {
  readonly fingers: Fingers;
  readonly stop: () => void;

  private constructor(
    readonly machine: Machine,
    readonly native: NativeSide,
  ) {
    this.fingers = new Fingers(machine.loop, native.tree, native.gestures);
    this.stop = machine.faults.catchRejections();
  }

  /** Starts the app. No time passes for it until `settle` or a touch. */
  static async start(options: DeviceOptions): Promise<Phone> {
    const machine = machineFor(deviceWith(options));
    return new Phone(machine, await boot(machine));
  }

  /** Ends the app and starts it again, on the same phone at the same moment. */
  relaunch(changes: Partial<DeviceOptions> = {}): Promise<Phone> {
    const { device, loop } = this.machine;
    const now = new Date(loop.date).toISOString();
    this.stop();
    return Phone.start({ ...device, now, link: undefined, ...changes });
  }

  /** Lets time pass. Throws any fault so far, and any flaw of the screen at rest. */
  async settle(ms = SETTLE_MS): Promise<void> {
    await this.machine.loop.pass(ms);
    const faults = [...this.machine.faults.found, ...audit(this.window)];
    if (faults.length > 0) throw new Error(faults.join('\n\n'));
  }

  get window(): View {
    return frontWindow(this.native.tree.root);
  }

  findAll(query: Query): View[] {
    return findAll(this.window, query);
  }

  /** The first match. Without one, it throws what the screen does hold. */
  find(query: Query): View {
    const [view] = this.findAll(query);
    if (view) return view;
    throw new Error(`Not shown: ${inspect(query)}\n${this.describe()}`);
  }

  describe(): string {
    const views = shownViews(this.window);
    const list = (words: string[]): string => words.map(plain).join(' | ');
    return [
      `Texts: ${list(views.filter(isText).map(textOf))}`,
      `Controls: ${list(views.filter(isControl).map(labelOf))}`,
    ].join('\n');
  }

  async press(query: Query): Promise<void> {
    await this.fingers.tap(await this.fingers.reach(this.find(query)));
    await this.settle();
  }

  async fill(label: Query['label'], text: string): Promise<void> {
    const field = { role: 'textbox', label };
    if (this.find(field) !== this.native.tree.events.focused) {
      await this.press(field);
    }
    this.fingers.type(text);
    await this.settle();
  }

  /** Android's Back, or on iOS the swipe from the edge, which only a stack answers. */
  async back(): Promise<void> {
    const { window, native, machine } = this;
    if (machine.device.platform === 'ios') {
      const stack = shownViews(window).find(isStack);
      const [top] = stack ? shownChildren(stack) : [];
      if (top === stack?.children[0])
        throw new Error('There is no screen to swipe back to.');
      native.tree.events.send(top, 'topDismissed', { dismissCount: 1 });
    } else if (isModal(window)) {
      native.tree.events.send(window, 'topRequestClose');
    } else {
      native.sendDeviceEvent('hardwareBackPress', {});
    }
    await this.settle();
  }

  async openLink(url: string): Promise<void> {
    this.native.openLink(url);
    await this.settle();
  }
}
