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
    withProvider: (name) => `Continue with ${name}`,
    providerBlocked: 'The sign-in window could not be opened. Allow pop-ups, and try again.',
    providerRefused: (name, reason) => `${name} did not sign you in: ${reason}`,
    providerSilent: (name) => `${name} did not answer properly. Check your connection and try again.`,
    invite: 'Invite code',
    inviteHint: 'This server asks for a code from whoever runs it.',
    inviteMissing: 'Enter the invite code from whoever runs this server.',
    expired: 'You were signed out. Sign in again to send any changes that are still on this device.',
    erase: 'Remove my notes from this device',
    eraseQuestion: (email) => ({
      title: 'Remove your notes?',
      message: `This device’s copy of the notes of ${email} is erased, with any changes that it has not sent.`,
      action: 'Remove notes',
    }),
    erased: 'Your notes were removed from this device.',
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

  account: {
    intro: 'Collaborators see your name. Your public profile shows all three, above the notes that you publish.',
    displayName: 'Display name',
    handle: 'Handle',
    handleHint: 'It is part of your profile’s address, so changing it breaks old links.',
    bio: 'Bio',
    save: 'Save profile',
    saved: 'Your profile was saved.',
    viewProfile: 'View public profile',
    signInAgainQuestion: {
      title: 'Show that it is you',
      message: 'Sign in again, and come back here within ten minutes. Your notes stay on this device meanwhile.',
      action: 'Sign in again',
    },
  },

  password: {
    change: {
      title: 'Change password',
      intro: 'Your other devices will be signed out. App passwords and API tokens keep working.',
      done: 'Your password was changed, and your other devices were signed out.',
    },
    set: {
      title: 'Set a password',
      intro:
        'You sign in through a provider. With a password you can also sign in by e-mail. Your other devices will be signed out.',
      done: 'Your password was set.',
    },
    current: 'Current password',
    next: 'New password',
    repeated: 'Repeat new password',
    differs: 'This is not the same as the new password.',
    save: 'Save password',
  },

  deleteAccount: {
    title: 'Delete account',
    intro: (email) => `This deletes ${email} for good. It cannot be undone.`,
    notes: (vaults, notes) => ({
      title: `${countOf(vaults, 'vault')} and ${countOf(notes, 'note')}`,
      caption: 'Erased from the server and from this device, with their history and trash.',
    }),
    access: {
      title: 'Every way in',
      caption: 'Share links, your public profile, app passwords and API tokens stop working at once.',
    },
    exportFirst: 'Export a vault first',
    typeEmail: (email) => `Type ${email} to confirm.`,
    action: 'Delete my account',
    done: 'Your account was deleted.',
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
