import { linkTo } from './link-to';

/**
 * Installs the service worker that `npm run build:web` writes. A new release
 * downloads in the background and shows at the next launch: the open page is
 * never reloaded, since its rider may be in the middle of a trip.
 */
export function keepSiteOffline(): void {
  // Browsers offer service workers only over HTTPS and on loopback.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (__DEV__ || !workers) return;
  // Offline or out of room, the site works as it is, and tries at next launch.
  workers.register(linkTo('/service-worker.js')).catch(() => {});
}
