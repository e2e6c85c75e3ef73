import { conflictPath, folderOf, isInside, joinPath, nameOf } from '../../core/paths.js';
import { isInTrash } from '../documents/queries.js';

/*
 * What each change from a device does to a vault that may have moved on. Every rule gives
 * `{ outcome, docId, etag?, originalId? }`, where `docId` is the note that now holds the change's text.
 */

const applied = (docId, content) => ({ outcome: 'applied', docId, etag: content?.etag });
const skipped = (docId) => ({ outcome: 'skipped', docId });

const isLive = (entry) => Boolean(entry) && !entry.deletedAt;
const isErased = (entry) => !entry || (entry.deletedAt && !entry.etag);

/** A copy takes the id of its change. After a restore from backup, another device may have brought it back already. */
const keepAsCopy = async (draft, original, id, content) => {
  const conflict = (copy) => ({ ...applied(copy.id, content), outcome: 'conflict', originalId: original.id });
  const earlier = await draft.byId(id);
  if (isLive(earlier) && earlier.etag === content.etag) return conflict(earlier);
  const path = await draft.freePath(original.path, conflictPath);
  return conflict(await draft.create({ id: earlier ? undefined : id, path, content, beyondLimit: true }));
};

const addNote = async (draft, { id, docId, path, content, updatedAt }, beyondLimit) => {
  const occupant = await draft.byPath(path);
  if (occupant?.kind === 'note' && occupant.etag === content.etag) return applied(occupant.id, content);
  // An erased note's id stays with its tombstone.
  const freeId = (await draft.byId(docId)) ? undefined : docId;
  if (occupant?.kind === 'note') return keepAsCopy(draft, occupant, freeId ?? id, content);
  const isDated = updatedAt && Date.parse(updatedAt) < Date.parse(draft.now);
  const note = await draft.create({
    id: freeId,
    path: occupant ? await draft.freePath(path) : path,
    content,
    beyondLimit,
    updatedAt: isDated ? new Date(updatedAt).toISOString() : draft.now,
  });
  return applied(note.id, content);
};

const relocate = async (draft, entry, path) => {
  const occupant = await draft.byPath(path);
  await draft.move(entry, occupant && occupant !== entry ? await draft.freePath(path) : path);
};

/** `since` replaces the etag when a device brings back what the server lost: it has seen everything up to there. */
const update = async (draft, change) => {
  const { id, docId, path, content, etag, since } = change;
  const entry = await draft.byId(docId);
  if (isErased(entry)) return content ? addNote(draft, change, true) : skipped(docId);

  const recovering = since !== undefined;
  const isEdit = entry.kind === 'note' && content && content.etag !== entry.etag && content.etag !== etag;
  const isCurrent = recovering ? entry.textSeq <= since : entry.etag === etag;
  const keepsItsPlace = !recovering || entry.seq > since;
  if (entry.deletedAt) {
    if (recovering && keepsItsPlace && !isEdit) return applied(docId, content);
    await draft.revive(entry, await draft.freePath(path));
  } else {
    if (isEdit && !isCurrent) return keepAsCopy(draft, entry, id, content);
    if (!keepsItsPlace) await relocate(draft, entry, path);
  }
  // A text that is brought back may be another device's, which this one's next save must not thin away.
  if (isEdit) await draft.update(entry, content, { keepOld: !isCurrent, keepNew: recovering });
  return applied(docId, content);
};

const create = async (draft, change) => {
  const { kind, docId, path, isCopy = false } = change;
  const entry = await draft.byId(docId);
  if (kind === 'note') return entry ? update(draft, change) : addNote(draft, change, isCopy);
  if ((await draft.byPath(path))?.kind !== 'folder') await draft.create({ kind, path, id: entry ? undefined : docId });
  return applied(docId);
};

/** A folder that the device knew only from the paths in it has no id on the server. */
const findFolder = async (draft, docId, path) => {
  const known = await draft.byId(docId);
  const folder = isLive(known) ? known : await draft.byPath(path);
  return folder?.kind === 'folder' ? folder : undefined;
};

/** The name and the folder are taken separately, so one device's rename and another's move both hold. */
const move = async (draft, { kind, docId, from, path }) => {
  const entry = kind === 'folder' ? await findFolder(draft, docId, from) : await draft.byId(docId);
  if (!isLive(entry)) return skipped(docId);
  const changed = (partOf) => partOf(partOf(path) === partOf(from) ? entry.path : path);
  const target = joinPath(changed(folderOf), changed(nameOf));
  if (isInside(target, entry.path)) return skipped(docId);
  await relocate(draft, entry, target);
  return applied(docId);
};

/** What has been restored or changed since the device saw it in the trash is spared. */
const erase = async (draft, docId, etag) => {
  const entry = await draft.byId(docId);
  if (!isInTrash(entry) || entry.etag !== etag) return skipped(docId);
  await draft.erase(entry);
  return applied(docId);
};

/** Only what the device saw is deleted: a changed note stays, and so does a folder that still holds something. */
const remove = async (draft, { kind, docId, path, etag, within, forGood }) => {
  if (forGood) return erase(draft, docId, etag);
  if (kind === 'folder') {
    const folder = await findFolder(draft, docId, path);
    const isEmpty = folder && (await draft.inside(folder.path)).every((entry) => entry.kind === 'folder');
    if (!isEmpty) return skipped(docId);
    await draft.remove(folder);
    return applied(docId);
  }
  const entry = await draft.byId(docId);
  if (!isLive(entry) || entry.kind === 'folder' || entry.etag !== etag) return skipped(docId);
  if (within && !isInside(entry.path, within)) return skipped(docId);
  await draft.remove(entry);
  return applied(docId);
};

export const RULES = { create, update, move, delete: remove };
