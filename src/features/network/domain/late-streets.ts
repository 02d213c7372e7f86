import type { StreetMap } from './bundle';

/** The shipped streets, in a build that carries them apart from its bundle. */
export interface LateStreets {
  /** The app was opened on a screen that is nothing without them. */
  readonly areNeededAtOnce: boolean;
  /** Rejects when they cannot be fetched. */
  load(): Promise<StreetMap>;
}
