import { readFileSync, unwatchFile, watchFile } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { wrongSetting } from '../settings.js';

const RENEWAL_CHECK_MS = 2000;

const read = (variable, file) => {
  try {
    return readFileSync(file);
  } catch (error) {
    throw wrongSetting(variable, `cannot be read: ${error.message}`);
  }
};

/** The certificate and key that the settings name, checked to be a pair. */
export const readCertificate = ({ certificateFile, keyFile }) => {
  const pair = { cert: read('MDVAULT_TLS_CERT', certificateFile), key: read('MDVAULT_TLS_KEY', keyFile) };
  try {
    createSecureContext(pair);
  } catch (error) {
    throw wrongSetting(
      'MDVAULT_TLS_CERT',
      `and MDVAULT_TLS_KEY are not a PEM certificate and its key: ${error.reason}`,
    );
  }
  return pair;
};

/** Takes up a renewed certificate without a restart. The old one stays until the two new files are a pair. */
export const followRenewals = (app) => {
  const files = [app.settings.certificateFile, app.settings.keyFile];
  const renew = () => {
    try {
      app.server.setSecureContext(readCertificate(app.settings));
    } catch (error) {
      app.log.warn(error.message);
    }
  };
  for (const file of files) watchFile(file, { interval: RENEWAL_CHECK_MS, persistent: false }, renew);
  app.addHook('onClose', async () => files.forEach((file) => unwatchFile(file, renew)));
};
