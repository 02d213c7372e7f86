import type { Platform } from './build';

/** A small phone, with a status bar and a home bar. */
export const SCREEN = { x: 0, y: 0, width: 360, height: 640 };
export const INSETS = { top: 24, bottom: 24, left: 0, right: 0 };
export const PIXEL_RATIO = 2;

export type ColourScheme = 'light' | 'dark';

/** What a relaunch finds again. */
export interface Disk {
  readonly storage: Map<string, string>;
  readonly files: Map<string, string>;
}

/** The phone and its surroundings, as an app finds them. */
export interface Device {
  readonly platform: Platform;
  /** The folder that `exportBuild` wrote. */
  readonly build: string;
  readonly language: string;
  readonly colourScheme: ColourScheme;
  readonly fontScale: number;
  /** The date and time at launch. */
  readonly now: string;
  readonly disk: Disk;
  readonly isOffline: boolean;
  /** The whole internet: bodies by address, less any query. The rest is a 404. */
  readonly web: ReadonlyMap<string, string>;
  /** Without one, the location permission is refused. */
  readonly position?: { readonly lat: number; readonly lng: number };
  /** The link that opens the app. */
  readonly link?: string;
}

export type DeviceOptions = Partial<Device> &
  Pick<Device, 'platform' | 'build' | 'now'>;

export const deviceWith = (options: DeviceOptions): Device => ({
  language: 'en',
  colourScheme: 'light',
  fontScale: 1,
  disk: { storage: new Map(), files: new Map() },
  isOffline: false,
  web: new Map(),
  ...options,
});

/** What the app has asked the system to do, in order. */
export class Effects {
  readonly announcements: string[] = [];
  readonly notifications: string[] = [];
  readonly openedLinks: string[] = [];
  readonly shares: string[] = [];
  readonly wakeLocks = new Set<string>();
  statusBarStyle?: string;
  vibrations = 0;
  hasLeftApp = false;
  isSplashShown = true;
}
