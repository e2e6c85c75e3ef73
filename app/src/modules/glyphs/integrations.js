export const integrations = {
  driveA: 'folder-network',
  driveB: 'pail',
  driveC: 'console-network',
  folderUp: 'arrow-up-left',
  hookEdit: 'pencil',
  hookPause: 'pause',
  key: 'key-variant',
  publicProfile: 'earth',
  token: 'code-braces',
  webdav: 'laptop',
  webhook: 'webhook',
};
