import { standingNotes } from './reader.js';
import { VaultError } from '../../core/errors.js';
import { userByEmail } from '../accounts/users.js';
import { inChunks } from '../database/chunks.js';
import { prepared } from '../database/prepared.js';
import { notFound } from '../errors.js';
import { seed } from '../realtime/outside.js';

const UNKNOWN_ADDRESSES = { max: 30, windowMs: 60 * 60_000 };

const announce = (app, docId, userId) => {
  app.notices.publish('collaborators', { docId });
  app.sync.nudgeUser(userId);
};

export const listCollaborators = (db, docId) =>
  db
    .selectFrom('collaborators')
    .innerJoin('users', 'users.id', 'collaborators.userId')
    .select(['docId', 'userId', 'role', 'email', 'displayName'])
    .where('docId', '=', docId)
    .orderBy('email')
    .execute();

/** Invites an account to a note, or changes its role there. */
export const invite = async (app, actor, { docId, vaultId }, { email, role }) => {
  // The answer tells whether an address has an account, so misses are limited.
  const user = await app.throttle.guard([{ key: `invitations ${actor.userId}`, ...UNKNOWN_ADDRESSES }], async () => {
    const found = await userByEmail(app.db, email);
    if (found) return found;
    throw new VaultError(404, 'no_such_account', 'No account on this server has that e-mail.', { field: 'email' });
  });
  if (user.id === actor.userId) {
    throw new VaultError(400, 'own_document', 'This note is yours already.', { field: 'email' });
  }
  await app.writer.write(actor, vaultId, async (draft) => {
    await seed(draft, await draft.byId(docId));
    await draft.trx
      .insertInto('collaborators')
      .values({ docId, userId: user.id, role })
      .onConflict((conflict) => conflict.columns(['docId', 'userId']).doUpdateSet({ role }))
      .execute();
  });
  announce(app, docId, user.id);
  return { docId, userId: user.id, role, email: user.email, displayName: user.displayName };
};

export const removeCollaborator = async (app, docId, userId) => {
  const query = app.db.deleteFrom('collaborators').where('docId', '=', docId).where('userId', '=', userId);
  if (!((await query.executeTakeFirst()).numDeletedRows > 0)) throw notFound('collaborator');
  announce(app, docId, userId);
};

const invitationsOf = prepared((db, userId) =>
  db.selectFrom('collaborators').select('docId').where('userId', '=', userId),
);

/** The notes that others share with a user. Nothing in a row tells of the rest of the owner's vault. */
export const sharedWith = async (app, userId) => {
  if ((await invitationsOf(app.db, userId)).length === 0) return [];
  return app.reader.withTitles(
    standingNotes(app.db)
      .innerJoin('collaborators', 'collaborators.docId', 'entries.id')
      .select(['collaborators.role', 'users.displayName as ownerName', 'entries.crdtEpoch', 'entries.etag'])
      .where('collaborators.userId', '=', userId)
      .orderBy('entries.id'),
  );
};

/** Nudges collaborators' devices when a note that is shared with them changes or goes. */
export const nudgeCollaborators = (app) => {
  /** By vault, who to nudge once the write that reaches `seq` is committed. */
  const waiting = new Map();
  const people = (db) => db.selectFrom('collaborators').select('userId').distinct();
  const nudge = (rows) => rows.forEach(({ userId }) => app.sync.nudgeUser(userId));

  app.writer.follow(async ({ trx, vault }, changes) => {
    const ids = changes.filter(({ before }) => before?.crdtEpoch).map(({ entry }) => entry.id);
    for (const chunk of inChunks(ids)) {
      const rows = await people(trx).where('docId', 'in', chunk).execute();
      waiting.set(vault.id, [...(waiting.get(vault.id) ?? []), { seq: vault.seq, rows }]);
    }
  });

  app.notices.subscribe('vault', ({ vaultId, seq, deleted }) => {
    const writes = waiting.get(vaultId) ?? [];
    while (writes[0]?.seq <= seq) nudge(writes.shift().rows);
    if (writes.length === 0) waiting.delete(vaultId);
    if (!deleted) return;
    const shared = app.db.selectFrom('liveDocuments').select('docId').where('vaultId', '=', vaultId);
    people(app.db)
      .where('docId', 'in', shared)
      .execute()
      .then(nudge, (error) => app.log.error(error.stack));
  });
};
