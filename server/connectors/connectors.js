import { randomUUID } from 'node:crypto';

import { checkFolder, PROVIDERS, withDrive } from './drives/index.js';
import { VaultError } from '../../core/errors.js';
import { joinPath } from '../../core/paths.js';
import { lockRow } from '../documents/queries.js';
import { notFound } from '../errors.js';

const CONNECTORS_PER_ACCOUNT = 10;
const LOOK_MS = 25_000;
const FAILED_LOOKS = { max: 30, windowMs: 10 * 60_000 };

/** A query of the connectors of live vaults, each with its `ownerId`. */
export const connectors = (db) =>
  db
    .selectFrom('connectors')
    .innerJoin('vaults', 'vaults.id', 'connectors.vaultId')
    .selectAll('connectors')
    .select('vaults.ownerId')
    .where('vaults.deletedAt', 'is', null);

export const listConnectors = (db, ownerId) =>
  connectors(db).where('ownerId', '=', ownerId).orderBy('connectors.createdAt').execute();

/** The user's connector with this id. Someone else's looks the same as one that does not exist. */
export const ownedConnector = (db, ownerId, id) =>
  connectors(db)
    .where('ownerId', '=', ownerId)
    .where('connectors.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('connector'));

/** Signs in to a drive and lists the folders in one. Failures are limited, so this is no way to guess passwords. */
export const browseDrive = (app, ownerId, { provider, credentials, hostKey, folder: typed }) => {
  const folder = checkFolder(provider, typed);
  const look = async (drive) => {
    const folders = (await drive.list(folder))
      .filter(({ isFolder }) => isFolder)
      .map(({ name }) => ({ id: joinPath(folder, name), name }))
      .sort((a, b) => a.name.localeCompare(b.name));
    return { folder, folders, hostKey: drive.hostKey ?? null };
  };
  return app.throttle.guard([{ key: `drive ${ownerId}`, ...FAILED_LOOKS }], () =>
    withDrive(app, { provider, credentials, hostKey, limitMs: LOOK_MS }, look),
  );
};

/** Proves that credentials work, and gives the columns that hold them. */
const accessColumns = async (app, { id, ownerId, provider, remoteFolderId }, credentials, pinned) => {
  const { hostKey, folder } = await browseDrive(app, ownerId, {
    provider,
    credentials,
    hostKey: pinned,
    folder: remoteFolderId,
  });
  const address = PROVIDERS[provider].addressOf(credentials);
  return { address, hostKey, remoteFolderId: folder, sealedCredentials: app.secrets.seal(id, credentials) };
};

const startSync = async (app, trx, { id, ownerId }, fields) => {
  await trx
    .updateTable('connectors')
    .set((eb) => ({ ...fields, status: 'syncing', requests: eb('requests', '+', 1) }))
    .where('id', '=', id)
    .execute();
  await app.jobs.enqueue(trx, [{ kind: 'connector', key: id, ownerId }]);
  return ownedConnector(trx, ownerId, id);
};

/** Syncs at once, after changing `fields`. */
export const requestSync = (app, connector, fields) =>
  app.db.transaction().execute((trx) => startSync(app, trx, connector, fields));

export const createConnector = async (
  app,
  { id: vaultId, ownerId },
  { provider, credentials, remoteFolderId, hostKey },
) => {
  const id = randomUUID();
  const access = await accessColumns(app, { id, ownerId, provider, remoteFolderId }, credentials, hostKey);
  const row = { id, vaultId, provider, ...access, status: 'syncing', createdAt: app.timestamp() };
  return app.db.transaction().execute(async (trx) => {
    await lockRow(trx, 'users', ownerId);
    const others = await listConnectors(trx, ownerId);
    if (others.length >= CONNECTORS_PER_ACCOUNT) {
      throw new VaultError(403, 'connector_limit', `An account can have ${CONNECTORS_PER_ACCOUNT} connectors.`);
    }
    if (others.some((other) => ['vaultId', 'address', 'remoteFolderId'].every((name) => other[name] === row[name]))) {
      throw new VaultError(409, 'already_connected', 'This vault is already connected to that folder.');
    }
    await trx.insertInto('connectors').values(row).execute();
    return startSync(app, trx, { id, ownerId });
  });
};

/** Replaces a connector's credentials. Its host key stays pinned for as long as the address is the same. */
export const updateCredentials = async (app, connector, credentials) => {
  const sameHost = connector.hostKey && PROVIDERS[connector.provider].addressOf(credentials) === connector.address;
  return requestSync(
    app,
    connector,
    await accessColumns(app, connector, credentials, sameHost ? connector.hostKey : null),
  );
};
