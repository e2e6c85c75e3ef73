import { driveFaults } from 'markdown-vault/core/integrations.js';

export const SECRETS = ['passphrase', 'password', 'secretAccessKey'];

const ADDRESS_PARTS = {
  driveA: (url) => ({ url }),
  driveB: (address) => ({ bucket: address.split('/').at(-1), endpoint: address.replace(/\/[^/]*$/, '') }),
  driveC: (address) => ({ host: address.replace(/^sftp:\/\/|:\d+$/g, ''), port: address.split(':').at(-1) }),
};

/** What the form starts with. Of a connected drive, the server tells only the address. */
export const draftOf = (connector) => ({
  ...Object.fromEntries(
    Object.values(driveFaults)
      .flatMap(Object.keys)
      .map((name) => [name, '']),
  ),
  folder: '',
  proof: 'password',
  provider: 'driveA',
  ...(connector && { provider: connector.provider, ...ADDRESS_PARTS[connector.provider](connector.address) }),
});

/** The credentials to ask for. SFTP takes a password or a key. */
export const fieldsOf = ({ proof, provider }) => {
  const unused = provider === 'driveC' && proof === 'key' ? ['password'] : ['passphrase', 'privateKey'];

  return Object.keys(driveFaults[provider]).filter((name) => !unused.includes(name));
};

/** A draft as the API takes it. Spaces that a paste brought along are dropped, except from secrets. */
export const credentialsOf = (draft) =>
  Object.fromEntries(
    fieldsOf(draft)
      .map((name) => [name, SECRETS.includes(name) ? draft[name] : draft[name].trim()])
      .filter(([, text]) => text !== '')
      .map(([name, text]) => [name, name === 'port' ? Number(text) : text]),
  );
