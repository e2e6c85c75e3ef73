import { createCipheriv, createDecipheriv, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { VaultError } from '../../core/errors.js';

export const SECRET_KEY_FILE = 'secret.key';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG = { authTagLength: 16 };

const readKeyFile = (folder) => {
  const file = join(folder, SECRET_KEY_FILE);
  if (!existsSync(file)) {
    const fresh = `${file}.${randomUUID()}`;
    writeFileSync(fresh, randomBytes(KEY_BYTES).toString('hex'), { mode: 0o600, flush: true });
    try {
      // A link appears whole and replaces nothing, so processes that race end up with one key.
      linkSync(fresh, file);
    } catch (error) {
      if (error.code !== 'EEXIST') throw error;
    } finally {
      rmSync(fresh);
    }
  }
  return readFileSync(file, 'utf8').trim();
};

/** Encrypts what the server must be able to read again, under a key that the database does not hold. */
export const createSecrets = ({ secretKey, dataFolder }) => {
  let derived;
  const key = () =>
    (derived ??= Buffer.from(hkdfSync('sha256', secretKey || readKeyFile(dataFolder), '', 'secrets', KEY_BYTES)));

  return {
    /** @param {string} rowId the row that will hold the result; it opens for no other */
    seal(rowId, value) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key(), nonce, TAG).setAAD(Buffer.from(rowId));
      const sealed = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return [nonce, sealed, cipher.getAuthTag()].map((part) => part.toString('base64')).join('.');
    },

    unseal(rowId, text) {
      const [nonce, sealed, tag] = text.split('.').map((part) => Buffer.from(part, 'base64'));
      const decipher = createDecipheriv(CIPHER, key(), nonce, TAG).setAAD(Buffer.from(rowId)).setAuthTag(tag);
      try {
        return JSON.parse(Buffer.concat([decipher.update(sealed), decipher.final()]));
      } catch {
        const message = "The saved secret cannot be read, because the server's key has changed. Enter it again.";
        throw new VaultError(409, 'secret_unreadable', message);
      }
    },
  };
};
