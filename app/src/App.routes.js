import { lazy } from 'react';

import { Confirm, Menu, Prompt, SignIn, Vaults } from './screens';

// On the web each of these is a file of its own, which keeps the first bundle to what a launch shows.
const later = (name, load) => lazy(async () => ({ default: (await load())[name] }));

export const loadEditor = () => import('./screens/Editor');

export const SIGNED_OUT = { SignIn };

export const SIGNED_IN = {
  Vaults,
  Account: later('Account', () => import('./screens/Account')),
  Conflict: later('Conflict', () => import('./screens/Conflict')),
  Editor: later('Editor', loadEditor),
  History: later('History', () => import('./screens/History')),
  Integrations: later('Integrations', () => import('./screens/Integrations')),
  Queue: later('Queue', () => import('./screens/Queue')),
  Settings: later('Settings', () => import('./screens/Settings')),
  Trash: later('Trash', () => import('./screens/Trash')),
};

export const PUBLIC = {
  Profile: later('Profile', () => import('./screens/Profile')),
  SharedLink: later('SharedLink', () => import('./screens/SharedLink')),
};

export const SHEETS = {
  Confirm,
  Menu,
  Prompt,
  Import: later('Import', () => import('./screens/Import')),
  Move: later('Move', () => import('./screens/Move')),
  Share: later('Share', () => import('./screens/Share')),
  Upgrade: later('Upgrade', () => import('./screens/Upgrade')),
};

export const LATER_TABS = {
  Search: later('Search', () => import('./screens/Search')),
  Graph: later('Graph', () => import('./screens/Graph')),
  Chat: later('Chat', () => import('./screens/Chat')),
};
