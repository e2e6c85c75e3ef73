import { hash } from 'node:crypto';

import { checkCursor } from './cursors.js';
import { RULES } from './rules.js';
import { VaultError } from '../../core/errors.js';
import { inserter, preparedForMany } from '../database/prepared.js';
import { noteContent } from '../documents/content.js';

// A few saves are parsed before they are acknowledged; a bulk upload is parsed behind.
const PARSED_AT_ONCE = 20;

const refusalOf = (error) => {
  if (!(error instanceof VaultError)) throw error;
  return { outcome: 'refused', code: error.code, message: error.message };
};

const prepare = (change, body = change.body) => {
  const { id, docId, op, kind, path, from = path, etag, since, within, isCopy, forGood, updatedAt } = change;
  try {
    const content = kind === 'note' && (body !== undefined || op === 'create') ? noteContent(body ?? '') : undefined;
    const payload = JSON.stringify([docId, op, kind, path, from, etag, since, within, isCopy, forGood, content?.etag]);
    const digest = hash('sha256', payload, 'base64url');
    return { id, docId, op, kind, path, from, etag, since, within, isCopy, forGood, updatedAt, content, digest };
  } catch (error) {
    return { id, refusal: refusalOf(error) };
  }
};

const addReceipts = inserter('receipts');
const readReceipts = preparedForMany((db, ids, vaultId) =>
  db.selectFrom('receipts').select(['id', 'digest', 'result']).where('vaultId', '=', vaultId).where('id', 'in', ids),
);

const applyAll = async (draft, changes) => {
  const known = await readReceipts(
    draft.trx,
    changes.map(({ id }) => id),
    draft.vault.id,
  );
  const receipts = new Map(known.map((receipt) => [receipt.id, receipt]));
  const issued = [];
  const wellFormed = changes.filter(({ refusal }) => !refusal);
  const placed = wellFormed.filter(({ op }) => op === 'create');
  await draft.load({ ids: wellFormed.map(({ docId }) => docId), paths: placed.map(({ path }) => path) });

  const apply = async (change) => {
    const { id, digest, op } = change;
    const receipt = receipts.get(id);
    if (receipt?.digest === digest) return JSON.parse(receipt.result);
    if (receipt) throw new VaultError(409, 'change_reused', 'A different change was already sent with this id.');
    const result = await RULES[op](draft, change);
    receipts.set(id, { vaultId: draft.vault.id, id, digest, result: JSON.stringify(result), createdAt: draft.now });
    issued.push(receipts.get(id));
    return result;
  };

  const results = [];
  for (const change of changes)
    results.push({ id: change.id, ...(change.refusal ?? (await apply(change).catch(refusalOf))) });
  await addReceipts(draft.trx, issued);
  return results;
};

/**
 * Applies a device's changes in order, in one transaction. Each is applied once however often it is sent, and one that
 * is refused does not stop the others. `bodies` has the texts that came beside the changes, not in them.
 * @returns {Promise<{ results: object[], own: [number, number] }>} `own` is the vault's counter before and after
 */
export const replay = async (app, actor, vaultId, { cursor, changes, bodies }) => {
  const prepared = changes.map((change) => prepare(change, bodies?.get(change)));
  const contents = prepared.flatMap(({ content }) => content ?? []);
  if (contents.length <= PARSED_AT_ONCE) await app.outlines.attach(contents);

  const { results, vault, before } = await app.writer.write(actor, vaultId, async (draft) => {
    await checkCursor(draft.trx, draft.vault, cursor);
    return { vault: draft.vault, before: draft.vault.seq, results: await applyAll(draft, prepared) };
  });
  return { results, own: [before, vault.seq] };
};
