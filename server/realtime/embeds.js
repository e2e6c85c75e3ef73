import { hash } from 'node:crypto';

import * as Y from 'yjs';

import { applyRows, isInBody, updatesOf } from './log.js';
import { liveText } from '../../core/live.js';
import { findEmbeds } from '../../core/markdown/render.js';
import { foldName, nameOf } from '../../core/paths.js';
import { inChunks } from '../database/chunks.js';
import { readEntry } from '../documents/queries.js';

const MAY_EMBED = /!\[|<img|\]:/i;
const DEFINITION = /^\[[^\]]+\]:/;
const INLINE_DATA = /data:image\/[^\s)"'>]+/g;
// These lines are parsed inside a write, so there is a bound on how much of them one change may bring.
const PARSED_LENGTH = 256 * 1024;

const keyOf = (target) => hash('sha256', target, 'base64url');
const barOf = (file) => `not ${file.id}`;

/** The lines of a text that can take part in an embed. */
const embedLines = (text) =>
  MAY_EMBED.test(text)
    ? text
        .split(/[\r\n]/)
        .filter((line) => MAY_EMBED.test(line))
        .map((line) => line.replace(INLINE_DATA, 'data:').trim())
    : [];

const embedsOnlyIn = (lines, others) => {
  const shared = new Set(others);
  const own = lines.filter((line) => !shared.has(line));
  const parsed = own.length > 0 ? [...lines.filter((line) => DEFINITION.test(line)), ...own] : [];
  return findEmbeds(parsed.join('\n\n').slice(0, PARSED_LENGTH));
};

/** The targets that a change of text newly embeds. Editing the line around an embed does not embed it anew. */
export const embedsAdded = (before, after) => {
  const [old, now] = [embedLines(before), embedLines(after)];
  const kept = new Set(embedsOnlyIn(old, now));
  return embedsOnlyIn(now, old).filter((target) => !kept.has(target));
};

/**
 * The targets that the owner's own typing has embedded since the body was written. When embeds have changed, the log
 * is replayed to see whose update did it.
 */
export const embedsTypedByOwner = async (db, head, body, text) => {
  if (embedLines(body).join('\n') === embedLines(text).join('\n')) return [];
  const rows = await updatesOf(db, head.docId).select(['seq', 'kind', 'authorId', 'update']).execute();
  const typed = rows.filter((row) => !isInBody(head, row));
  const byOwner = (row) => row?.authorId === head.ownerId;
  if (!typed.some(byOwner)) return [];

  const doc = new Y.Doc();
  applyRows(
    doc,
    rows.filter((row) => isInBody(head, row)),
  );
  let before;
  return typed.flatMap((row, at) => {
    if (byOwner(row) && !byOwner(typed[at - 1])) before = liveText(doc).toString();
    applyRows(doc, [row]);
    return byOwner(row) && !byOwner(typed[at + 1]) ? embedsAdded(before, liveText(doc).toString()) : [];
  });
};

const addKeys = async (trx, docId, keys) => {
  for (const chunk of inChunks([...new Set(keys)])) {
    await trx
      .insertInto('ownerEmbeds')
      .values(chunk.map((targetHash) => ({ docId, targetHash })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
};

/** Lets a shared note's readers see these targets. Without this, a collaborator could name any file of the vault. */
export const allowEmbeds = (trx, docId, targets) => addKeys(trx, docId, targets.map(keyOf));

/** Gives `isOwners(target, file)`: whether the note's owner embedded it. In a note that was never shared, they did. */
export const ownerEmbeds = async (db, note) => {
  if (!note.crdtEpoch) return () => true;
  const rows = await db.selectFrom('ownerEmbeds').select('targetHash').where('docId', '=', note.id).execute();
  const keys = new Set(rows.map(({ targetHash }) => targetHash));
  return (target, file) => keys.has(keyOf(target)) && !keys.has(barOf(file));
};

/**
 * Follows a write. When a file moves, its embeds are rewritten in the owner's name, a collaborator's too. So a file that
 * only a collaborator has named is barred from that note under any name.
 */
export const barMovedFiles = async ({ trx, vault }, changes) => {
  const moved = changes.filter(({ entry, before }) => before?.kind === 'file' && before.path !== entry.path);
  if (moved.length === 0) return;
  const nameKey = (path) => foldName(nameOf(path));
  const shared = await trx.selectFrom('liveDocuments').select('docId').where('vaultId', '=', vault.id).execute();
  for (const { docId } of shared) {
    const note = await readEntry(trx, docId);
    const targets = embedsAdded('', note.bytes.toString());
    const names = new Set(targets.map(nameKey));
    const isOwners = await ownerEmbeds(trx, note);
    const isGuests = ({ before }) => {
      const name = nameKey(before.path);
      return names.has(name) && !targets.some((target) => nameKey(target) === name && isOwners(target, before));
    };
    await addKeys(
      trx,
      docId,
      moved.filter(isGuests).map(({ entry }) => barOf(entry)),
    );
  }
};
