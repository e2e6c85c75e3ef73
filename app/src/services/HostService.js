import { setBackgroundColorAsync } from 'expo-system-ui';

/** What differs between the phone app and the page that a server serves. */
export const HostService = {
  /** The managed service's address, a build setting. Without it the app asks for a server. */
  managedServer: process.env.EXPO_PUBLIC_MANAGED_URL || undefined,

  /** A phone has the whole app installed already. */
  keepForOffline: () => {},

  /** A phone runs one copy of the app. */
  onOtherWindow: () => () => {},

  paintBackdrop: (color) => setBackgroundColorAsync(color),
};
