const TEXT_LENGTH = 2048;
const KEY_LENGTH = 16_384;
const SECRET_LENGTH = 256;
const LAST_PORT = 65_535;
const WEB_ADDRESS = /^https?:\/\/([^/?#\s]+)/i;
const HOST = /^(?:[\p{L}\p{N}_.-]+|\[?[\da-f]*:[\da-f]*:[\da-f:.]*\]?)$/iu;

const optional =
  (max = TEXT_LENGTH) =>
  (text) =>
    text.length > max ? `This can be at most ${max} characters long.` : undefined;

const needed = (what, max) => (text) => (text.trim() ? optional(max)(text) : `Enter ${what}.`);

/** What is wrong with the address of a webhook or a drive, whichever hosts the server's operator allows. */
export const urlFault = (text) => {
  const [, authority] = WEB_ADDRESS.exec(text.trim()) ?? [];
  if (!authority) return 'Enter an address that starts with https://.';
  return authority.includes('@') ? 'The address cannot hold a user name or a password.' : optional()(text);
};

export const WEBHOOK_EVENTS = ['document.created', 'document.updated', 'document.deleted', 'document.published'];

/** Whether a webhook's receiver took a delivery. */
export const isDelivered = (statusCode) => statusCode >= 200 && statusCode < 300;

/** The rules of a webhook's fields, for forms and server. */
export const webhookFaults = {
  url: urlFault,
  events: (events) => (events.length > 0 ? undefined : 'Choose at least one event.'),
  secret: optional(SECRET_LENGTH),
};

/** The credentials that each kind of drive takes, with their rules: driveA is WebDAV, driveB is S3, driveC is SFTP. */
export const driveFaults = {
  driveA: { url: urlFault, username: optional(), password: optional() },
  driveB: {
    endpoint: urlFault,
    bucket: needed('the name of the bucket'),
    region: optional(),
    accessKeyId: needed('the access key ID'),
    secretAccessKey: needed('the secret access key'),
  },
  driveC: {
    host: (text) =>
      optional()(text) ??
      (HOST.test(text.trim()) ? undefined : 'Enter a host name without a port, such as files.example.com.'),
    port: (port) =>
      port === '' || (/^\d+$/.test(port) && port >= 1 && port <= LAST_PORT)
        ? undefined
        : `A port is a number from 1 to ${LAST_PORT}.`,
    username: needed('the user name'),
    password: (text, { privateKey }) => (text || privateKey ? optional()(text) : 'Enter a password or a private key.'),
    privateKey: (text, { password }) => (password ? optional(KEY_LENGTH) : needed('the private key', KEY_LENGTH))(text),
    passphrase: optional(),
  },
};
