import { openURL } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

const SAFE_ADDRESS = /^(?:https?:|mailto:|tel:)/i;

const unsubscriber = (subscription) => () => subscription.remove();

/** What the device tells the app. Each `on…` returns the function that stops listening. On the web these follow the tab. */
export const DeviceService = {
  onReturn: (listener) =>
    unsubscriber(AppState.addEventListener('change', (state) => state === 'active' && listener())),

  onLeave: (listener) => unsubscriber(AppState.addEventListener('change', (state) => state !== 'active' && listener())),

  onNetwork: (listener) => unsubscriber(addNetworkStateListener(({ isConnected }) => listener(Boolean(isConnected)))),

  /** Hands a web, mail or phone address in a note to the system. Any other kind is ignored. */
  async openAddress(url) {
    const address = url.replace(/^\/\//, 'https://');
    if (SAFE_ADDRESS.test(address)) await openURL(address);
  },

  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
