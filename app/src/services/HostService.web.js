/** What differs between the phone app and the page that a server serves. */
export const HostService = {
  /** The server that serves this page: the folder above the app's own, which may be a path behind a proxy. */
  managedServer: window.location.origin + (process.env.EXPO_BASE_URL ?? '').replace(/\/\w+$/, ''),

  /** Installs the service worker, and asks the browser not to evict the notes when it runs short of space. */
  keepForOffline: () => {
    if (__DEV__) return;
    // Private windows may refuse either; the app then still works while the page stays open.
    navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/sw.js`).catch(() => {});
    navigator.storage?.persist().catch(() => {});
  },

  /** Tells when another tab changes the session or the settings. */
  onOtherWindow: (listener) => {
    window.addEventListener('storage', listener);

    return () => window.removeEventListener('storage', listener);
  },

  paintBackdrop: (color, theme) =>
    Object.assign(document.documentElement.style, { backgroundColor: color, colorScheme: theme }),
};
