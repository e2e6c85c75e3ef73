import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

const unsubscriber = (subscription) => () => subscription.remove();

/** What the device tells the app. Each `on…` returns the function that stops listening. On the web these follow the tab. */
export const DeviceService = {
  onReturn: (listener) =>
    unsubscriber(AppState.addEventListener('change', (state) => state === 'active' && listener())),

  onLeave: (listener) => unsubscriber(AppState.addEventListener('change', (state) => state !== 'active' && listener())),

  onNetwork: (listener) => unsubscriber(addNetworkStateListener(({ isConnected }) => listener(Boolean(isConnected)))),

  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
