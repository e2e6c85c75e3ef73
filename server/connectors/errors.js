import { VaultError } from '../../core/errors.js';
import { reasonOf } from '../outbound/outbound.js';

// Never 401 or 5xx, which would tell the app that its own session has ended, or that its own server is down.
export const refused = () => new VaultError(422, 'drive_refused', 'The drive refused these credentials.');

export const unreachable = (cause) =>
  new VaultError(422, 'drive_unreachable', `The drive did not answer properly. ${cause}`);

/** Something is wrong with one file or folder, while the drive itself works. */
export const fileProblem = (message) => new VaultError(422, 'drive_file', message);

export const noFolder = (folder) => fileProblem(`The drive has no folder "${folder || '/'}".`);

/** Runs a call to a drive, and words whatever the network or a library throws as the drive's failure. */
export const asDriveCall = (call) =>
  call.catch((error) => {
    throw error instanceof VaultError && error.code !== 'invalid_xml' ? error : unreachable(reasonOf(error));
  });

const ENDS_THE_SYNC = ['drive_refused', 'drive_unreachable', 'address_not_allowed', 'not_found'];

/** Whether the other files can go on syncing after this error. */
export const concernsOneFile = (error) => error instanceof VaultError && !ENDS_THE_SYNC.includes(error.code);
