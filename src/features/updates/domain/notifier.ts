export type Permission = 'granted' | 'refused' | 'unsupported';

export interface Notification {
  readonly title: string;
  readonly body: string;
}

/** Local notifications. Any call may reject. */
export interface Notifier {
  permission(): Promise<Permission>;
  /** Android lists the app's notifications under `channelName`. */
  askPermission(channelName: string): Promise<Permission>;
  show(notification: Notification): Promise<void>;
  /** Null in a browser, which lets no page open its settings. */
  readonly openSettings: (() => Promise<void>) | null;
}

/** Whether it was shown. Permission may have been taken back at any time. */
export async function notifyIfAllowed(
  notifier: Notifier,
  notification: Notification,
): Promise<boolean> {
  try {
    if ((await notifier.permission()) !== 'granted') return false;
    await notifier.show(notification);
    return true;
  } catch {
    return false;
  }
}
