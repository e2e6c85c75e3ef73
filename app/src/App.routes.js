import { deferred } from './App.deferred';
import { Confirm, Menu, Prompt, SignIn, Vaults } from './screens';

// On the web each deferred screen is a file of its own, which keeps the first bundle to what a launch shows.
export const SIGNED_OUT = { SignIn };

export const SIGNED_IN = {
  Vaults,
  Account: deferred('Account', () => import('./screens/Account')),
  Conflict: deferred('Conflict', () => import('./screens/Conflict')),
  DeleteAccount: deferred('DeleteAccount', () => import('./screens/DeleteAccount')),
  Drive: deferred('Drive', () => import('./screens/Drive')),
  DriveSetup: deferred('DriveSetup', () => import('./screens/DriveSetup')),
  Editor: deferred('Editor', () => import('./screens/Editor')),
  History: deferred('History', () => import('./screens/History')),
  Integrations: deferred('Integrations', () => import('./screens/Integrations')),
  Password: deferred('Password', () => import('./screens/Password')),
  Queue: deferred('Queue', () => import('./screens/Queue')),
  Settings: deferred('Settings', () => import('./screens/Settings')),
  Tokens: deferred('Tokens', () => import('./screens/Tokens')),
  Trash: deferred('Trash', () => import('./screens/Trash')),
  WebDav: deferred('WebDav', () => import('./screens/WebDav')),
  Webhook: deferred('Webhook', () => import('./screens/Webhook')),
  WebhookSetup: deferred('WebhookSetup', () => import('./screens/WebhookSetup')),
};

export const PUBLIC = {
  Profile: deferred('Profile', () => import('./screens/Profile')),
  SharedLink: deferred('SharedLink', () => import('./screens/SharedLink')),
};

export const SHEETS = {
  Confirm,
  Menu,
  Prompt,
  Import: deferred('Import', () => import('./screens/Import')),
  Move: deferred('Move', () => import('./screens/Move')),
  Share: deferred('Share', () => import('./screens/Share')),
  Upgrade: deferred('Upgrade', () => import('./screens/Upgrade')),
};

export const DEFERRED_TABS = {
  Search: deferred('Search', () => import('./screens/Search')),
  Graph: deferred('Graph', () => import('./screens/Graph')),
  Chat: deferred('Chat', () => import('./screens/Chat')),
};
