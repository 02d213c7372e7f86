import { useSyncExternalStore } from 'react';

import { linkTo } from './link-to';
import type { InstallWay } from './offline-site';

// Only Safari has `standalone`, which is false in its tabs.
const isSafariTab =
  (navigator as { standalone?: boolean }).standalone === false;

let installWay: InstallWay | null = isSafariTab ? 'shareMenu' : null;
const listeners = new Set<() => void>();

function offer(way: InstallWay | null): void {
  installWay = way;
  listeners.forEach((listener) => listener());
}

/**
 * Installs the service worker that `npm run build:web` writes. A new release
 * downloads in the background and shows at the next launch: the open page is
 * never reloaded, since its rider may be in the middle of a trip.
 */
export function keepSiteOffline(): void {
  addEventListener('beforeinstallprompt', (event) =>
    offer({
      prompt() {
        // An event prompts only once. The browser sends another if it may again.
        offer(null);
        void (event as Event & { prompt(): Promise<unknown> }).prompt();
      },
    }),
  );
  addEventListener('appinstalled', () => offer(null));

  // Browsers offer service workers only over HTTPS and on loopback.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (__DEV__ || !workers) return;
  // Offline or out of room, the site works as it is, and tries at next launch.
  workers.register(linkTo('/service-worker.js')).catch(() => {});
}

/** Call it as the rider saves something, since Firefox puts the question to them. */
export function askToKeepRecords(): void {
  // Safari has it from 15.2, and no browser over plain HTTP.
  const storage = navigator.storage as Partial<StorageManager> | undefined;
  storage?.persist?.().catch(() => {});
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Null once the site is installed, and where it cannot be. */
export function useInstallWay(): InstallWay | null {
  return useSyncExternalStore(subscribe, () => installWay);
}
