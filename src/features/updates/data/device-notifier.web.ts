import type { Notifier, Permission } from '../domain/notifier';

function permission(): Permission {
  if (!('Notification' in globalThis)) return 'unsupported';
  return Notification.permission === 'granted' ? 'granted' : 'refused';
}

export const deviceNotifier: Notifier = {
  permission: async () => permission(),

  async askPermission() {
    if (permission() === 'refused') await Notification.requestPermission();
    return permission();
  },

  async show({ title, body }) {
    // Phones' browsers show notifications only through a service worker.
    const worker = await navigator.serviceWorker?.getRegistration();
    if (worker?.active) await worker.showNotification(title, { body });
    else new Notification(title, { body }).onclick = () => window.focus();
  },

  openSettings: null,
};
