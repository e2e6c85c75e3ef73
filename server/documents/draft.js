import { v7 as uuid } from 'uuid';

import { checkEtag } from './content.js';
import { createHistory } from './history.js';
import { NO_OUTLINE } from './outlines.js';
import { createPlacement } from './placement.js';
import { isInTrash, lockRow, readBytes } from './queries.js';
import { createTree } from './tree.js';
import { VaultError } from '../../core/errors.js';
import { PLANS } from '../../core/limits.js';
import { foldName } from '../../core/paths.js';
import { documentAccess } from '../access.js';
import { notFound } from '../errors.js';

const documentsLeft = async (trx, ownerId) => {
  // The lock keeps two vaults of one account from both taking the last place.
  const limit = PLANS[(await lockRow(trx, 'users', ownerId)).plan].documents;
  if (limit === Infinity) return limit;
  const vaults = await trx.selectFrom('vaults').select('documentCount').where('ownerId', '=', ownerId).execute();
  return vaults.reduce((left, { documentCount }) => left - documentCount, limit);
};

/**
 * The changes of one write, checked one by one and stored together. A method that refuses throws a VaultError and
 * has changed nothing, so a batch may catch it and go on. Methods take and return the draft's own entry rows.
 */
export const createDraft = ({ trx, vault, actor, now }) => {
  const tree = createTree(trx, vault.id);
  const history = createHistory(now);
  const contents = [];
  const stamp = { writtenAt: now, authorId: actor.userId, deviceId: actor.deviceId ?? null, source: actor.source };
  let notesAdded = 0;
  let allowance;

  const requireOwner = () => {
    if (vault.ownerId !== actor.userId) throw notFound('vault');
  };
  const requireLive = (entry) => {
    if (!entry || entry.deletedAt) throw notFound('document');
  };
  const requireRoom = async () => {
    allowance ??= await documentsLeft(trx, vault.ownerId);
    if (notesAdded < allowance) return;
    const message = `The Free plan holds ${PLANS.free.documents} documents. Upgrade to Pro, or delete some.`;
    throw new VaultError(403, 'document_limit', message);
  };

  const hold = (entry, content) => {
    contents.push({ entryId: entry.id, etag: content.etag, bytes: content.bytes });
    return {
      etag: content.etag,
      size: content.size,
      outline: entry.kind === 'note' ? (content.outline ?? null) : NO_OUTLINE,
    };
  };

  const add = (kind, path, { id = uuid(), updatedAt = now, createdAt = updatedAt } = {}) =>
    tree.add({
      id,
      vaultId: vault.id,
      kind,
      path,
      pathKey: foldName(path),
      etag: null,
      size: 0,
      seq: 0,
      commitId: '',
      textSeq: 0,
      published: 0,
      crdtEpoch: null,
      createdAt,
      updatedAt,
      deletedAt: null,
      versionNumber: 0,
      versionedAt: null,
      versionedEtag: null,
      outline: NO_OUTLINE,
      ...stamp,
    });
  const placement = createPlacement(tree, (path) => add('folder', path));
  const withContents = async (entry) => [entry, ...(entry.kind === 'folder' ? await tree.inside(entry.path) : [])];

  const draft = {
    trx,
    vault,
    actor,
    now,
    load: tree.load,
    byId: tree.byId,
    byPath: tree.byPath,
    inside: tree.inside,
    freePath: placement.freePath,

    /** The entry's current bytes, this draft's changes included. */
    bytesOf: async ({ id, etag }) =>
      contents.findLast((held) => held.entryId === id && held.etag === etag)?.bytes ?? readBytes(trx, id, etag),

    /**
     * Adds a note, file or folder, and the folders above it. The Free limit does not apply with `beyondLimit`.
     * @param {{ kind?: 'note' | 'file' | 'folder', id?: string, path: string, content?: import('./content.js').Content,
     *   createdAt?: string, updatedAt?: string, beyondLimit?: boolean }} entry
     */
    async create({ kind = 'note', path, content, beyondLimit = false, ...fields }) {
      requireOwner();
      if (fields.id && (await tree.isTaken(fields.id))) throw new VaultError(409, 'id_taken', 'That id is in use.');
      const place = await placement.check(kind, path);
      if (kind === 'note' && !beyondLimit) await requireRoom();
      const entry = add(kind, place.claim(), fields);
      if (content) Object.assign(entry, hold(entry, content));
      if (kind === 'note') {
        notesAdded += 1;
        history.recordCurrent(entry);
      }
      return entry;
    },

    /**
     * Replaces what a note or file holds. Equal content changes nothing, and is never stale. `keepOld` versions the text
     * that it replaces, and `keepNew` both, even when no version is due.
     */
    async update(
      entry,
      content,
      { ifMatch, source = actor.source, updatedAt = now, keepOld = false, keepNew = false } = {},
    ) {
      requireLive(entry);
      if (vault.ownerId !== actor.userId) await documentAccess(trx, actor.userId, entry.id, 'edit');
      if (entry.etag === content.etag && source !== 'restore') return entry;
      checkEtag(entry, ifMatch);
      const due = entry.kind === 'note' && (keepNew || history.isDue(entry, source));
      tree.set(entry, {});
      if (entry.kind === 'note' && (due || keepOld || entry.deviceId !== stamp.deviceId)) history.keep(entry);
      Object.assign(entry, hold(entry, content), stamp, { source, updatedAt });
      if (due) history.recordCurrent(entry);
      return entry;
    },

    /** Keeps a text in the note's history without making it current. */
    async keepAsVersion(note, content) {
      requireOwner();
      requireLive(note);
      hold(tree.set(note, {}), content);
      history.record(note, { ...content, ...stamp });
    },

    /** Renames or moves an entry; a folder takes its contents along. */
    async move(entry, path) {
      requireOwner();
      requireLive(entry);
      const moving = await withContents(entry);
      const place = await placement.check(entry.kind, path, moving);
      const from = entry.path;
      const to = place.claim();
      if (to === from) return entry;
      for (const each of moving) {
        const moved = to + each.path.slice(from.length);
        tree.set(each, { path: moved, pathKey: foldName(moved) });
      }
      return entry;
    },

    /** Moves an entry to the trash, a folder with its contents. It frees the path and is no longer published. */
    async remove(entry, { ifMatch } = {}) {
      requireOwner();
      requireLive(entry);
      if (entry.kind !== 'folder') checkEtag(entry, ifMatch);
      for (const each of (await withContents(entry)).reverse()) {
        tree.set(each, { pathKey: null, deletedAt: now, published: 0 });
        if (each.kind === 'note') notesAdded -= 1;
      }
      return entry;
    },

    /** Brings an entry back from the trash. */
    async revive(entry, path = entry.path) {
      requireOwner();
      if (!entry?.deletedAt || (entry.kind !== 'folder' && !entry.etag)) throw notFound('item in the trash');
      const placed = (await placement.check(entry.kind, path)).claim();
      if (entry.kind === 'note') notesAdded += 1;
      return tree.set(entry, { path: placed, pathKey: foldName(placed), deletedAt: null });
    },

    /** Erases the text and history of a note or file in the trash. Its row stays, as a tombstone for devices. */
    async erase(entry) {
      requireOwner();
      if (!isInTrash(entry)) throw notFound('item in the trash');
      return tree.set(entry, { etag: null, size: 0, outline: NO_OUTLINE, crdtEpoch: null, versionedEtag: null });
    },

    /** @param {{ published?: 0 | 1, crdtEpoch?: string, updatedAt?: string }} fields */
    async patch(entry, fields) {
      requireOwner();
      requireLive(entry);
      return Object.entries(fields).every(([name, value]) => entry[name] === value) ? entry : tree.set(entry, fields);
    },
  };

  return { draft, outcome: () => ({ changed: tree.changed, versions: history.rows, contents, notesAdded }) };
};
