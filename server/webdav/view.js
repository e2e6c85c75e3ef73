import { asidesOf, endAside } from './asides.js';
import { readLocks } from './locks.js';
import { VaultError } from '../../core/errors.js';
import { foldName, folderOf, isNotePath } from '../../core/paths.js';
import { prepared } from '../database/prepared.js';
import { liveEntries } from '../documents/queries.js';

/** The top of a vault, in the shape of a folder's entry. */
export const topOf = ({ id, createdAt, updatedAt }) => ({
  id,
  kind: 'folder',
  path: '',
  pathKey: '',
  createdAt,
  updatedAt,
});

/** A query of the entries that WebDAV shows. */
export const shownEntries = (db, vaultId) =>
  liveEntries(db, vaultId).where('entries.id', 'not in', asidesOf(db, vaultId));

/** Gives `read(db, vaultId, path)` for the entry that is shown at a path, with the columns that `shape(query)` chooses. */
export const entryReader = (shape) => {
  const read = prepared((db, vaultId, key) =>
    shape(shownEntries(db, vaultId).clearSelect().where('pathKey', '=', key)),
  );
  return async (db, vaultId, path) => (await read(db, vaultId, foldName(path)))[0];
};

const readAsides = prepared((db, vaultId) => asidesOf(db, vaultId).select('backupId'));

/** A draft as WebDAV sees it: with its locks, without the notes that are set aside, and making no missing folders. */
export const openView = async (draft) => {
  const { trx, vault } = draft;
  const locks = await readLocks(trx, vault.id, draft.now);
  const asides = await readAsides(trx, vault.id);
  const hidden = new Set(asides.map(({ entryId }) => entryId));

  const find = async (path) => {
    const entry = path ? await draft.byPath(path) : topOf(vault);
    return hidden.has(entry?.id) ? undefined : entry;
  };
  const show = async (note) => hidden.delete(note?.id) && (await endAside(trx, note.id));

  return {
    draft,
    locks,
    find,
    show,
    inside: async (folder) => (await draft.inside(folder)).filter(({ id }) => !hidden.has(id)),

    /** The note that was set aside under this file's name. */
    async noteBehind(file) {
      const aside = asides.find(({ backupId }) => backupId === file.id);
      return aside && draft.byId(aside.entryId);
    },

    async requireFolderFor(path) {
      if ((await find(folderOf(path)))?.kind === 'folder') return;
      throw new VaultError(409, 'no_folder', `There is no folder "${folderOf(path)}". Create it first.`);
    },

    /** Stores content at a path. What is there already keeps its identity, even a note that is set aside. */
    async put(path, content, updatedAt) {
      const entry = await draft.byPath(path);
      if (!entry) return draft.create({ kind: isNotePath(path) ? 'note' : 'file', path, content, updatedAt });
      await draft.update(entry, content);
      await show(entry);
      return updatedAt ? draft.patch(entry, { updatedAt }) : entry;
    },
  };
};
