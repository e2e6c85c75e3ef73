import { connectors } from './connectors.js';
import { withDrive } from './drives/index.js';
import { syncDrive } from './sync/index.js';
import { VaultError } from '../../core/errors.js';

const POLL_MS = 15 * 60_000;
// A sync that takes longer goes on from where it was at the next poll.
const SYNC_MS = 60 * 60_000;
const NEEDS_THE_USER = ['drive_refused', 'host_key_changed'];
const MESSAGE_LENGTH = 500;

const files = (count) => (count === 1 ? '1 file' : `${count} files`);

const warningOf = ({ pendingDeletions, problems: [first, ...others] }) => {
  if (pendingDeletions > 0) {
    const [notes, them] = pendingDeletions === 1 ? ['its note', 'it'] : ['their notes', 'them'];
    return `${files(pendingDeletions)} went missing from the drive. Delete ${notes} too, or copy ${them} back?`;
  }
  return first && `${files(others.length + 1)} could not be synced. "${first.path}": ${first.reason}`;
};

const attempt = async (app, connector, signal) => {
  try {
    const credentials = app.secrets.unseal(connector.id, connector.sealedCredentials);
    const opening = { ...connector, credentials, limitMs: SYNC_MS, signal };
    const outcome = await withDrive(app, opening, (drive) => syncDrive(app, connector, drive));
    const lastError = warningOf(outcome);
    const { pendingDeletions } = outcome;
    return { status: lastError ? 'error' : 'idle', lastError, lastSyncAt: app.timestamp(), pendingDeletions };
  } catch (error) {
    // A sync that our own shutdown cut off runs again after the restart.
    signal.throwIfAborted();
    if (error instanceof VaultError) {
      return { status: NEEDS_THE_USER.includes(error.code) ? 'disconnected' : 'error', lastError: error.message };
    }
    app.log.error(error.stack);
    return { status: 'error', lastError: 'The server failed. Its log has the cause.' };
  }
};

/** A connector's job: syncs it, records how that went, and comes back at the next poll. */
export const pollConnector = async (app, { key: id, signal }) => {
  const connector = await connectors(app.db).where('connectors.id', '=', id).executeTakeFirst();
  if (!connector || connector.status === 'disconnected') return undefined;
  const report = (fields) =>
    app.db
      .updateTable('connectors')
      .set(fields)
      .where('id', '=', id)
      .where('requests', '=', connector.requests)
      .execute();

  await report({ status: 'syncing' });
  const { lastError, ...outcome } = await attempt(app, connector, signal);
  // Part of the message can come from the drive.
  await report({
    ...outcome,
    deletions: null,
    lastError: lastError?.replaceAll('\0', '').slice(0, MESSAGE_LENGTH) ?? null,
  });
  return { againInMs: POLL_MS };
};
