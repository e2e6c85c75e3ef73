import { countOf, formatDate, formatDateTime } from '../format';

const EVENTS = {
  'document.created': 'Created',
  'document.updated': 'Updated',
  'document.deleted': 'Deleted',
  'document.published': 'Published',
};

export const integrations = {
  integrations: {
    title: 'Integrations',
    access: 'Other apps',
    copyNamed: (name) => `Copy ${name}`,
    shownOnce: 'Copy it now. It will not be shown again.',
  },

  credentials: {
    name: 'Name',
    use: ({ createdAt, lastUsedAt }) =>
      `Created ${formatDate(createdAt)} · ${lastUsedAt ? `Last used ${formatDate(lastUsedAt)}` : 'Never used'}`,
    revoke: 'Revoke',
    revokeNamed: (label) => `Revoke ${label}`,
    revokeQuestion: (label) => ({
      title: `Revoke “${label}”?`,
      message: 'Whatever uses it loses access at once. Your notes are not affected.',
      action: 'Revoke',
    }),
    revoked: (label) => `“${label}” was revoked.`,
  },

  webdav: {
    title: 'WebDAV',
    summary: 'Open a vault in any editor or file manager',
    intro: 'Give an editor or file manager a vault’s address, your user name and an app password.',
    addresses: 'Address of each vault',
    addressOf: (vault) => `the address of ${vault}`,
    noVault: 'Create a vault, and its address will be here.',
    signIn: 'Sign in with',
    userName: 'User name',
    passwords: {
      heading: 'App passwords',
      empty: 'Your own password does not work over WebDAV. Create one for each app, so that each can be revoked alone.',
      create: 'Create an app password',
      example: 'Laptop',
      made: (label) => `App password for ${label}`,
    },
  },

  tokens: {
    title: 'API tokens',
    summary: 'For the SDK and the command line',
    intro:
      'A token lets the SDK, the mdvault command or your own scripts read and change all your vaults. Set it as MDVAULT_TOKEN, and this address as MDVAULT_URL.',
    list: {
      heading: 'Your tokens',
      empty: 'You have none yet. Create one for each script or machine, so that each can be revoked alone.',
      create: 'Create a token',
      example: 'Backup script',
      made: (label) => `Token for ${label}`,
    },
  },

  drives: {
    title: 'Drives',
    connect: 'Connect a drive',
    summary: 'Sync a vault with WebDAV, S3 or SFTP',
    intro: 'Your server keeps one vault and one folder of the drive in step, both ways, every 15 minutes.',
    noVault: 'Create a vault first',
    noVaultCaption: 'A drive’s folder syncs with one of your vaults.',
    kind: 'Kind of drive',
    kinds: { driveA: 'WebDAV', driveB: 'S3', driveC: 'SFTP' },
    named: (kind) => `${kind} drive`,
    proof: 'Sign in with',
    proofs: { key: 'With a key', password: 'With a password' },
    fields: {
      url: { label: 'WebDAV address', placeholder: 'https://cloud.example.com/dav' },
      endpoint: { label: 'Endpoint', placeholder: 'https://s3.example.com' },
      bucket: { label: 'Bucket' },
      region: { label: 'Region (optional)', placeholder: 'us-east-1' },
      accessKeyId: { label: 'Access key ID' },
      secretAccessKey: { label: 'Secret access key' },
      host: { label: 'Host', placeholder: 'files.example.com' },
      port: { label: 'Port (optional)', placeholder: '22' },
      username: { label: 'User name' },
      password: { label: 'Password' },
      privateKey: { label: 'Private key', hint: 'Paste the whole key, from its BEGIN line to its END line.' },
      passphrase: { label: 'Passphrase (optional)' },
      folder: { label: 'Folder (optional)', hint: 'Leave it empty to browse from the top.' },
    },
    sealed: 'Your server stores these encrypted, and never shows them again.',
    next: 'Choose a folder',
    changeDrive: 'Change the drive or its credentials',
    vault: 'Vault',
    chooseVault: 'Choose a vault',
    noVaultChosen: 'Not chosen yet',
    folder: 'Folder',
    top: 'Top folder',
    up: 'Up one folder',
    noFolders: 'There are no folders inside this one.',
    plan: (folder, vault) => `The .md and .txt files in “${folder}” and the notes in “${vault}” are copied both ways.`,
    start: 'Sync this folder',
    address: 'Address',
    hostKey: 'Host key',
    lastSync: 'Last sync',
    lastSyncAt: (moment) => (moment ? formatDateTime(moment) : 'Not yet'),
    status: {
      idle: ({ lastSyncAt }) => `Synced ${formatDate(lastSyncAt)}`,
      syncing: () => 'Syncing…',
      error: ({ pendingDeletions }) => (pendingDeletions > 0 ? 'Waiting for your answer' : 'Needs attention'),
      disconnected: () => 'Disconnected',
    },
    syncNow: 'Sync now',
    keep: 'Copy back to the drive',
    deleteToo: (count) => `Delete ${countOf(count, 'note')} too`,
    deleteQuestion: (count) => ({
      title: `Delete ${countOf(count, 'note')}?`,
      message: 'They move to the vault’s trash, where you can still restore them.',
      action: 'Move to the trash',
    }),
    manage: 'Connection',
    reconnect: 'Enter new credentials',
    saveAndSync: 'Save and sync',
    disconnect: 'Disconnect',
    disconnectQuestion: {
      title: 'Disconnect this drive?',
      message: 'Syncing stops and its credentials are erased. The notes and the drive’s files stay as they are.',
      action: 'Disconnect',
    },
    disconnected: 'The drive was disconnected.',
  },

  webhooks: {
    title: 'Webhooks',
    one: 'Webhook',
    add: 'Add a webhook',
    summary: 'Tell another service when a note changes',
    intro:
      'Your server posts a signed message to this URL. It names the note and its path, and holds none of its text.',
    url: 'URL',
    urlExample: 'https://example.com/hook',
    when: 'Send when a note is',
    events: EVENTS,
    eventList: (events) => events.map((event) => EVENTS[event]).join(', '),
    secret: 'Secret (optional)',
    secretHint: 'It signs each delivery. Leave it empty to have one made.',
    newSecret: 'New secret (optional)',
    newSecretHint: 'Leave it empty to keep the one in use.',
    submit: 'Add webhook',
    added: 'Webhook added',
    madeSecret: 'Signing secret',
    signature: 'Each delivery has the header X-Vault-Signature: an HMAC-SHA256 of its body, made with this secret.',
    status: ({ active, failures, pending }) => {
      const failed = `${countOf(failures, 'failure')} in a row`;

      return [active ? 'Active' : 'Inactive', failures > 0 && failed, pending > 0 && `${pending} waiting`]
        .filter(Boolean)
        .join(' · ');
    },
    inactive: 'New events are not collected. Those that were waiting are sent when you reactivate it.',
    edit: 'Edit webhook',
    pause: 'Pause',
    reactivate: 'Reactivate',
    delete: 'Delete webhook',
    deleteQuestion: {
      title: 'Delete this webhook?',
      message: 'Nothing more is sent to it, and its delivery log is erased.',
      action: 'Delete webhook',
    },
    deleted: 'The webhook was deleted.',
    log: 'Delivery log',
    emptyLog: 'Nothing has been sent yet. Change a note, and its delivery will be here.',
    outcome: ({ attempt, error, statusCode }, delivered) =>
      [delivered ? 'Delivered' : 'Failed', statusCode ? `HTTP ${statusCode}` : error, attempt > 1 && `Try ${attempt}`]
        .filter(Boolean)
        .join(' · '),
  },
};
