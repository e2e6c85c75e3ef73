import { sql } from 'kysely';

import { VaultError } from '../../core/errors.js';
import { runOf, seqOf } from '../../core/feed.js';
import { prepared } from '../database/prepared.js';

const PLACE = '\\d{1,15}\\.[0-9a-f]{16}';
const AS_OF = '-';

export const cursorSchema = { type: 'string', pattern: `^(${PLACE}(${AS_OF}${PLACE})?)?$` };

/** The cursor of a vault's head, or of the place just after an entry. */
export const cursorOf = ({ seq, commitId }) => `${seq}.${commitId}`;

const headOf = prepared((db, vaultId) => db.selectFrom('vaults').select(['seq', 'commitId']).where('id', '=', vaultId));

/**
 * The cursor after a page that was just read and stops at `entry`, short of the head. Such a page lacks the entries that
 * later commits took further down the feed, so its cursor names the head too and holds only while that is in history.
 */
export const midwayCursor = async (db, vaultId, entry) => {
  const [head] = await headOf(db, vaultId);
  return (head?.seq > entry.seq ? [entry, head] : [entry]).map(cursorOf).join(AS_OF);
};

const commitAt = prepared((db, vaultId, seq) =>
  db
    .selectFrom('commits')
    .select('id')
    .where('vaultId', '=', vaultId)
    .where('seq', '>=', seq)
    .orderBy('seq')
    .limit(sql.lit(1)),
);

/** The id of the commit in which a vault's counter reached `seq`, unless it has not got there. */
export const commitIdAt = async (db, vaultId, seq) => (await commitAt(db, vaultId, seq))[0]?.id;

const isKnown = async (db, vault, place) => {
  if (!place || place === cursorOf(vault)) return true;
  const commitId = await commitIdAt(db, vault.id, seqOf(place));
  return Boolean(commitId) && place.endsWith(`.${commitId}`);
};

/** Refuses a cursor from a history that this server no longer has, as after a restore from backup. */
export const checkCursor = async (db, vault, cursor = '') => {
  if (await isKnown(db, vault, cursor.split(AS_OF).at(-1))) return;
  throw new VaultError(409, 'history_lost', 'The server has lost changes that this device saw. Was it restored?');
};

/**
 * Where a device's history and the server's part.
 * @param {{ cursors: string[], runs: string[] }} seen places that the device passed, in order, and the server processes
 *   that it heard from
 * @returns {Promise<{ common: number, fork: number }>} `common` is the last of the cursors that the server has too. Up to
 *   `fork` the server's commits came from those processes, so the device's state has grown from them.
 */
export const findFork = async (db, vault, { cursors, runs }) => {
  let known = 0;
  for (let end = cursors.length; known < end;) {
    const middle = (known + end) >> 1;
    if (await isKnown(db, vault, cursors[middle].split(AS_OF)[0])) known = middle + 1;
    else end = middle;
  }
  const common = seqOf(cursors[known - 1]);
  const later = await db
    .selectFrom('commits')
    .select(['seq', 'id'])
    .where('vaultId', '=', vault.id)
    .where('seq', '>', common)
    .where('seq', '<', seqOf(cursors.at(-1)))
    .orderBy('seq')
    .execute();
  return { common, fork: later.findLast(({ id }) => runs.includes(runOf(id)))?.seq ?? common };
};
