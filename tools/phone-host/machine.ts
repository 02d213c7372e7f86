import { bundleFile } from './build';
import { Effects, type Device } from './device';
import { EventLoop } from './engine/event-loop';
import { Faults } from './engine/faults';
import { Meter } from './engine/meter';
import { Runtime } from './engine/runtime';

/** What every stand-in for the native side works with. */
export interface Machine {
  readonly device: Device;
  readonly effects: Effects;
  readonly faults: Faults;
  readonly loop: EventLoop;
  readonly meter: Meter;
  /** Where React and the app run. */
  readonly js: Runtime;
  /** Where worklets run. */
  readonly ui: Runtime;
}

export function machineFor(device: Device): Machine {
  const loop = new EventLoop(Date.parse(device.now));
  const faults = new Faults(`${bundleFile(device.build, device.platform)}.map`);
  const meter = new Meter();
  return {
    device,
    effects: new Effects(),
    faults,
    loop,
    meter,
    js: new Runtime(loop, faults, (task) => meter.time(task)),
    ui: new Runtime(loop, faults, (task) => meter.leaveOut(task)),
  };
}
