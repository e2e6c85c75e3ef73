import { Workbox } from 'workbox-window';

/** What differs between the phone app and the page that a server serves. */
export const HostService = {
  /** The server that serves this page: the folder above the app's own, which may be a path behind a proxy. */
  managedServer: window.location.origin + (process.env.EXPO_BASE_URL ?? '').replace(/\/\w+$/, ''),

  /**
   * Installs the service worker, and asks the browser not to evict the notes when it runs short of space.
   * `onUpdate` gets the function that switches to a newer build; left alone, that starts once every tab has closed.
   */
  keepForOffline: (onUpdate) => {
    // Private windows may lack or refuse a worker; the app then still works while the page stays open.
    if (__DEV__ || !navigator.serviceWorker) return;
    const worker = new Workbox(`${process.env.EXPO_BASE_URL}/sw.js`);
    worker.addEventListener('waiting', () =>
      onUpdate(() => {
        worker.addEventListener('controlling', () => window.location.reload());
        worker.messageSkipWaiting();
      }),
    );
    worker.register().catch(() => {});
    navigator.storage.persist().catch(() => {});
  },

  /** Tells when another tab changes the session or the settings. */
  onOtherWindow: (listener) => {
    window.addEventListener('storage', listener);

    return () => window.removeEventListener('storage', listener);
  },

  /** A browser's own controls follow the backdrop. */
  followTheme: () => {},

  paintBackdrop: (color, theme) =>
    Object.assign(document.documentElement.style, { backgroundColor: color, colorScheme: theme }),
};
