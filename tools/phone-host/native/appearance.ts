import type { ColourScheme } from '../device';
import type { SendDeviceEvent } from './bridge';
import { EMITTER } from './turbo-module';

/** The system's light or dark, and the app's own choice over it. */
export class Appearance {
  private chosen?: ColourScheme;

  constructor(
    private system: ColourScheme,
    private readonly sendDeviceEvent: SendDeviceEvent,
  ) {}

  get scheme(): ColourScheme {
    return this.chosen ?? this.system;
  }

  readonly module = {
    ...EMITTER,
    getColorScheme: (): ColourScheme => this.scheme,
    setColorScheme: (scheme: ColourScheme | 'unspecified'): void =>
      this.change(this.system, scheme === 'unspecified' ? undefined : scheme),
  };

  setSystem(scheme: ColourScheme): void {
    this.change(scheme, this.chosen);
  }

  private change(system: ColourScheme, chosen?: ColourScheme): void {
    const before = this.scheme;
    [this.system, this.chosen] = [system, chosen];
    if (this.scheme === before) return;
    this.sendDeviceEvent('appearanceChanged', { colorScheme: this.scheme });
  }
}
