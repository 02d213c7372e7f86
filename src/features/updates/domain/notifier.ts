export type Permission = 'granted' | 'refused' | 'unsupported';

/** Android lets the rider tune each topic, and lists it under its name. */
export interface Topic {
  readonly topic: 'data' | 'notices';
  readonly topicName: string;
}

export interface Notification extends Topic {
  readonly title: string;
  readonly body: string;
}

/** Local notifications. Any call may reject. */
export interface Notifier {
  permission(): Promise<Permission>;
  askPermission(topic: Topic): Promise<Permission>;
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
