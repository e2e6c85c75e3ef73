import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** What differs between the phone app and the page that a server serves. */
export const HostService = {
  /** The managed service's address, a build setting. Without it the app asks for a server. */
  managedServer: process.env.EXPO_PUBLIC_MANAGED_URL || undefined,

  /** A phone has the whole app installed already. */
  keepForOffline: () => {},

  /** A phone runs one copy of the app. */
  onOtherWindow: () => () => {},

  /** Gives the keyboard, pickers and share sheet the theme that was chosen in the app. */
  followTheme: (choice) => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),

  paintBackdrop: (color) => setBackgroundColorAsync(color),
};
