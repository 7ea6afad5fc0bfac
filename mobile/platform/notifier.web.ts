import type { Notifier } from '../services/platform';

/** Through a service worker, because Chrome on Android shows notifications no other way. */
async function worker(): Promise<ServiceWorkerRegistration> {
  await navigator.serviceWorker.register('/notification-worker.js');
  return navigator.serviceWorker.ready;
}

export function createNotifier(): Notifier {
  const isSupported = 'Notification' in window && 'serviceWorker' in navigator;
  const isPermitted = async (): Promise<boolean> =>
    isSupported && Notification.permission === 'granted';
  return {
    background: 'tab',
    isPermitted,
    async askPermission(): Promise<void> {
      if (isSupported) await Notification.requestPermission();
    },
    async show({ title, body, requestId }): Promise<void> {
      if (await isPermitted())
        await (
          await worker()
        ).showNotification(title, {
          body,
          tag: requestId,
          icon: '/favicon.ico',
          requireInteraction: !!requestId,
        });
    },
    async dismiss(requestId): Promise<void> {
      if (!(await isPermitted())) return;
      for (const shown of await (await worker()).getNotifications({ tag: requestId }))
        shown.close();
    },
    setHandlers({ onOpen }): void {
      if (isSupported) navigator.serviceWorker.onmessage = ({ data }) => onOpen(data);
    },
    stayRunning: async () => {},
    obstacle: async () => (navigator.userActivation.hasBeenActive ? null : 'sound'),
    // The tap that asked for this is all that the browser wanted.
    mendObstacle: async () => {},
  };
}
