/**
 * Installs the service worker that `npm run build:web` writes. A new release
 * downloads in the background and takes over at the next launch, so that no
 * rider has the page swapped in the middle of a trip.
 */
export function keepSiteOffline(): void {
  // Browsers offer service workers only over HTTPS and on loopback.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (__DEV__ || !workers) return;

  if (workers.controller) {
    workers.addEventListener('controllerchange', () => location.reload());
  }
  void workers
    .getRegistration()
    .then((installed) => {
      installed?.waiting?.postMessage({ type: 'SKIP_WAITING' });
      return workers.register('/service-worker.js');
    })
    // Offline or out of room: the site works as it is, and tries at next launch.
    .catch(() => {});
}
