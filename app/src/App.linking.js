import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { addEventListener, getLinkingURL } from 'expo-linking';

import { appPathOf, settledPlace } from './modules';

const BASE = process.env.EXPO_BASE_URL ?? '';

const config = {
  screens: {
    Vaults: '',
    Account: 'settings/account',
    Conflict: 'vaults/:vaultId/conflicts/:noteId',
    DeleteAccount: 'settings/account/delete',
    Drive: 'settings/drives/:connectorId',
    DriveSetup: 'settings/drive-setup/:connectorId?',
    Editor: 'vaults/:vaultId/notes/:noteId',
    History: 'history/:noteId',
    Integrations: 'settings/integrations',
    Password: 'settings/account/password',
    Profile: 'profile/:handle',
    Queue: 'changes',
    Settings: 'settings',
    SharedLink: 'shared/:token',
    SignIn: 'sign-in',
    Tokens: 'settings/tokens',
    Trash: 'vaults/:vaultId/trash',
    Vault: {
      path: 'vaults/:vaultId',
      initialRouteName: 'Notes',
      screens: { Notes: '', Chat: 'chat', Graph: 'graph', Search: 'search' },
    },
    WebDav: 'settings/webdav',
    Webhook: 'settings/webhooks/:webhookId',
    WebhookSetup: 'settings/webhook-setup/:webhookId?',
  },
};

const launchPath = () => appPathOf(getLinkingURL() ?? '', BASE);

// The stack also asks for the address of the route under the top one, by itself, and that may be a sheet.
const pathOf = (state) => {
  const place = settledPlace(state);

  return place.routes.length > 0 ? getPathFromState(place, config) : '/';
};

/** Addresses of pages on the web, and links that open the phone app. Going back from one leads to `home`. */
export const linkingFor = (home) => ({
  config,
  getInitialURL: launchPath,
  getPathFromState: (state) => BASE + pathOf(state),
  getStateFromPath: (link) => {
    const state = getStateFromPath(appPathOf(link, BASE), { ...config, initialRouteName: home });
    // The address bar would show this path as it is, without the app's folder, and a reload would then miss the app.
    if (state) delete findFocusedRoute(state).path;

    return state;
  },
  // Links arrive here as paths already, because a share link's server must not be cut off as a prefix.
  prefixes: [''],
  subscribe: (listener) => {
    const subscription = addEventListener('url', ({ url }) => listener(appPathOf(url)));

    return () => subscription.remove();
  },
});

/** The remembered place, unless the app was opened by a link to somewhere else. */
export const placeToReopen = (place) => {
  const linked = launchPath();

  return place && (linked === '/' || linked === pathOf(place)) ? place : undefined;
};
