export const common = {
  appName: 'Markdown Vault',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  copied: 'Copied',
  copy: 'Copy',
  create: 'Create',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  loading: 'Loading',
  more: 'More',
  moreAbout: (name) => `Actions for ${name}`,
  open: 'Open',
  rename: 'Rename',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',

  errors: {
    offline: 'The server cannot be reached. Check your connection and try again.',
    title: 'That did not work',
    unknown: 'Something went wrong. Try again.',
  },

  tabs: { Chat: 'Chat', Graph: 'Graph', Notes: 'Notes', Search: 'Search' },
};
