import { countOf, formatDate, formatNumber } from '../format';

const hostOf = (server) => server.replace(/^https?:\/\//, '');

const viewsOf = ({ maxViews, views }) =>
  maxViews === null ? countOf(views, 'view') : `${formatNumber(views)} of ${countOf(maxViews, 'view')}`;

export const sharing = {
  share: {
    offline: 'Sharing needs a connection',
    section: 'Way to share',
    sections: { links: 'Links', people: 'People', publish: 'Publish' },
    seeChanges: 'See changes',
    title: (name) => (name ? `Share “${name}”` : 'Share'),
    unsent: 'Your latest edits have not reached the server, so others would see an older text. Try again after a sync.',
    unsynced: 'Not on your server yet',
    unsyncedCaption: 'This note is only on this device. You can share it once it has synced.',
  },

  people: {
    email: 'E-mail',
    heading: 'With access',
    intro:
      'Invite someone who has an account on your server. They see all of this note, its properties and comments too, and nothing else of your vault.',
    invite: 'Invite',
    invited: (name, role) => `${name} can now ${role} this note`,
    leave: 'Leave this note',
    leaveMessage:
      'Its owner may share this note with others too. If you leave, it goes from your devices until you are invited again.',
    left: (title) => `You left “${title}”`,
    owner: 'Owner',
    remove: 'Remove',
    removeMessage: 'They lose access at once. What they wrote stays in the note.',
    removeTitle: (name) => `Remove ${name}?`,
    role: 'Role',
    roles: { edit: 'Can edit', view: 'Can view' },
    you: 'You',
  },

  links: {
    copied: 'Link copied',
    copy: 'Copy link',
    create: 'Create link',
    dayInvalid: 'Choose today or a later day.',
    expires: 'Expiry date',
    intro: 'Anyone with a link can read this note, with no account. Its properties and comments are left out.',
    maxViews: 'View limit',
    maxViewsInvalid: (most) => `Enter a whole number from 1 to ${formatNumber(most)}.`,
    new: 'New link',
    none: 'None',
    password: 'Password',
    passwordTooLong: (most) => `Use at most ${most} characters.`,
    revoke: 'Revoke',
    revokeMessage: 'It stops working at once, for everyone who has it.',
    revokeTitle: 'Revoke this link?',
    states: { active: 'Active', expired: 'Expired', revoked: 'Revoked', used_up: 'No views left' },
    terms: ({ createdAt, expiresAt, hasPassword }) =>
      [`Made ${formatDate(createdAt)}`, hasPassword && 'Has a password', expiresAt && `Until ${formatDate(expiresAt)}`]
        .filter(Boolean)
        .join(' · '),
    views: viewsOf,
  },

  publishing: {
    intro:
      'A published note is listed on your public profile, where anyone can read it as you change it. Its properties and comments are left out.',
    profile: 'Your public profile',
    publish: 'Publish',
    published: 'Published',
    unpublish: 'Unpublish',
  },

  sharedLink: {
    from: (server) => `From ${hostOf(server)}`,
    limited: 'This link can be opened only a set number of times. Opening it now counts as one.',
    open: 'Open note',
    passwordHint: 'The one that came with the link, not your account’s.',
    passwordMissing: 'Enter the password.',
    refusals: { link_expired: 'Link expired', link_locked: 'Link locked', not_found: 'Nothing here' },
    title: 'A note was shared with you',
    unusable: 'This link does not name a server that can be reached over HTTPS. Ask its sender for a new one.',
  },

  publicProfile: {
    address: (handle, server) => `@${handle} on ${hostOf(server)}`,
    by: (name) => `By ${name}`,
    empty: 'Nothing is published here yet.',
    missing: 'Nothing here',
  },

  article: { toDo: 'To do' },
};
