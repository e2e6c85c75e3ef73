import { countOf, formatDate, formatNumber } from '../format';

const queued = (count) => countOf(count, 'queued change');

export const sync = {
  sync: {
    cannotOpen: 'Your notes could not be opened',
    compare: 'Compare',
    conflictMade: (name) => `A note was changed in two places. Your text is kept as “${name}”.`,
    conflicts: (count) => `${countOf(count, 'conflict')} to review`,
    deleted: (name) => `“${name}” was deleted elsewhere. Your unsent edits are still here.`,
    downloading: ({ done, total }) => `Downloading ${formatNumber(done)} of ${formatNumber(total)}`,
    failing: (count) => `The server is having trouble${count > 0 ? ` · ${queued(count)}` : ''}`,
    lost: (name) => `The server has lost changes to “${name}”. This device still has them.`,
    offline: (count) => (count > 0 ? `Offline · ${queued(count)}` : 'Offline · Your notes are on this device'),
    refused: (count) => `${countOf(count, 'change')} refused`,
    sending: (count) => `Sending ${queued(count)}`,
    short: {
      attention: 'Needs attention',
      downloading: 'Downloading',
      pending: (count) => `${formatNumber(count)} queued`,
      synced: (moment) => (moment ? `Synced ${formatDate(moment)}` : 'Synced'),
    },
  },

  queue: {
    title: 'Changes',
    emptyTitle: 'Everything is synced',
    nothingWaiting: 'Nothing is waiting',
    offline: 'The server cannot be reached. Changes are kept on this device, and sent when it answers.',
    emptyCaption: 'Changes that have not reached your server are listed here.',
    syncNow: 'Sync now',
    exportAll: 'Export',
    conflicts: 'Conflicts',
    conflictCaption: 'Compare both texts',
    refused: 'Refused',
    waiting: 'Waiting to be sent',
    operations: { create: 'New', delete: 'Deleted', erase: 'Deleted for good', move: 'Moved', update: 'Edited' },
    attempts: (count) => `tried ${countOf(count, 'time')}`,
    exportText: 'Export its text',
    discard: 'Discard this change',
    discardQuestion: {
      title: 'Discard this change?',
      message: 'It exists only on this device, and will be gone for good.',
      action: 'Discard',
    },
    lostCaption: 'It was restored from a backup or emptied. Nothing here has been deleted.',
    upload: 'Upload my newer notes',
    takeServer: 'Use the server’s copy',
    takeServerQuestion: {
      title: 'Use the server’s copy?',
      message: 'Text that only this device has will be gone for good. Export the vault first to keep it.',
      action: 'Use the server’s copy',
    },
    deletedCaption: 'Export the vault to keep them.',
    forget: 'Remove from this device',
    forgetQuestion: {
      title: 'Remove this vault?',
      message: 'This device has the last copy. Anything that you have not exported will be gone for good.',
      action: 'Remove',
    },
  },
};
