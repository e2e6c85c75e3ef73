import ssh2 from 'ssh2';

import { VaultError } from '../../../core/errors.js';

const OPENSSH_KEY = /-----BEGIN OPENSSH PRIVATE KEY-----\r?\n([\s\S]+)\n-----END/;
const OPENSSH_MAGIC_BYTES = 15;
// Unlocking a key holds up the server for as many rounds as the key asks. ssh-keygen's default is 16 or 24.
const MOST_ROUNDS = 32;

const unusable = (cause) => new VaultError(422, 'drive_refused', `The private key cannot be read: ${cause}`);

/** After its magic an OpenSSH key names its cipher and its KDF. The KDF's options are a salt and then the rounds. */
const roundsOf = (text) => {
  const bytes = Buffer.from(text.match(OPENSSH_KEY)?.[1] ?? '', 'base64');
  const numberAt = (at) => (at + 4 <= bytes.length ? bytes.readUInt32BE(at) : 0);
  const after = (at) => at + 4 + numberAt(at);
  const options = after(after(OPENSSH_MAGIC_BYTES));
  return numberAt(options) > 0 ? numberAt(after(options + 4)) : 0;
};

/** A pasted private key, ready to sign in with. */
export const readPrivateKey = (text, passphrase) => {
  if (passphrase && roundsOf(text) > MOST_ROUNDS) {
    throw unusable(`its passphrase takes over ${MOST_ROUNDS} rounds. Use a key with fewer, or with no passphrase.`);
  }
  const key = ssh2.utils.parseKey(text, passphrase || undefined);
  if (key instanceof Error) throw unusable(key.message);
  if (!key?.isPrivateKey()) throw unusable('this is a public key.');
  return key;
};
