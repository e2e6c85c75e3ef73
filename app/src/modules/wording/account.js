import { LIMITS, PLANS } from 'markdown-vault/core/limits.js';

import { countOf, formatNumber } from '../format';

export const account = {
  form: {
    show: (label) => `Show ${label.toLowerCase()}`,
    hide: (label) => `Hide ${label.toLowerCase()}`,
    discardQuestion: {
      title: 'Discard what you typed?',
      message: 'It has not been saved.',
      action: 'Discard',
      cancel: 'Keep editing',
    },
  },

  signIn: {
    title: 'Your notes, where you keep them.',
    caption: 'Plain Markdown that works offline and syncs with a server that you choose.',
    sample: {
      after: ' in March. ',
      before: 'Sow after the ',
      link: '[[last frost]]',
      tag: '#spring',
      title: '# Garden plan',
    },
    mode: 'Sign in or create an account',
    signIn: 'Sign in',
    signUp: 'Create account',
    email: 'E-mail',
    password: 'Password',
    passwordMissing: 'Enter your password.',
    passwordRule: `Use at least ${LIMITS.passwordMinLength} characters.`,
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    invite: 'Invite code',
    inviteHint: 'This server asks for a code from whoever runs it.',
    inviteMissing: 'Enter the invite code from whoever runs this server.',
    expired: 'You were signed out. Sign in again to send any changes that are still on this device.',
    server: 'Server',
    managed: 'Managed',
    thisServer: 'This server',
    selfHosted: 'Self-hosted',
    address: 'Server address',
    addressExample: 'https://notes.example.com',
    addressInvalid: 'Enter your server’s address, such as https://notes.example.com.',
    addressInsecure: 'The address must start with https://, so that your notes are encrypted on the way.',
    noServer: (address) => `No Markdown Vault server answered at ${address}. Check the address and your connection.`,
  },

  settings: {
    title: 'Settings',
    general: 'General',
    plan: { free: 'Free plan', pro: 'Pro plan' },
    planCaption: {
      free: (count) =>
        `${formatNumber(count)} of ${PLANS.free.documents} notes. Upgrade for more, and search by meaning.`,
      pro: (count) => `${countOf(count, 'note')}, with no limit. Search by meaning is on.`,
    },
    account: 'Account and profile',
    integrations: 'Integrations',
    integrationsCaption: 'WebDAV, drives, webhooks and API tokens',
    data: 'Your data',
    exportCaption: 'Plain Markdown, with unsent changes',
    whichVault: 'Which vault?',
    noVault: 'There is no vault to export yet.',
    appearance: 'Appearance',
    theme: 'Theme',
    themes: { dark: 'Dark', light: 'Light', system: 'Automatic' },
    device: 'This device',
    signOut: 'Sign out',
    signOutQuestion: {
      title: 'Sign out?',
      message: 'Your notes will be removed from this device. They stay on your server.',
      action: 'Sign out',
    },
    unsentTitle: (count) =>
      count > 0
        ? `${countOf(count, 'change has', 'changes have')} not been sent`
        : 'The server is missing some of your notes',
    unsentMessage: 'Signing out removes your notes from this device, and what has not reached the server will be lost.',
    review: 'Review or export first',
    signOutAnyway: 'Sign out and lose them',
  },
};
