import { editVault, firstFree, notFound, placeAt, readTexts } from './editing.js';
import { isLiveText } from './notes.js';
import { entryOf, isAtOrInside, isInTrash, movedPath } from './overlay.js';
import { planRelinking } from './relink.js';
import { VaultError } from '../../core/errors.js';
import { checkPath, foldName, isInside } from '../../core/paths.js';

/** Moving, deleting and restoring in one vault. `notes` is that vault's reading and saving. */
export const createOrganising = (context, view, notes) => {
  const { newId } = context;
  const edit = (work) => editVault(context, view, work);

  const liveRow = (id) => {
    const row = view.get(id);
    if (!row || row.deletedAt || row.kind === 'folder') throw notFound('note');
    return row;
  };
  const contentsOf = (folder) => view.all().filter((row) => !row.deletedAt && isAtOrInside(row.path, folder));
  const folderRows = (folder) => {
    const rows = contentsOf(checkPath(folder));
    if (rows.length === 0 || (view.catalog.byPath(folder)?.kind ?? 'folder') !== 'folder') throw notFound('folder');
    return rows;
  };
  /** A folder can also exist only through the paths of unsent notes. */
  const requireNoFolder = (path) => {
    if (view.catalog.children(path).length === 0) return;
    throw new VaultError(409, 'path_taken', `There is already a folder at "${path}".`);
  };
  const folderId = (path) => view.catalog.byPath(path)?.id ?? newId();

  /** Queues a move and the rewritten links together. Live notes are rewritten after that, through their own path. */
  const move = async (plan, { rewriteLinks = false } = {}) => {
    const { plain, live } = await edit(async ({ add, write }) => {
      const { docId, payload, paths } = plan();
      if (payload.from === payload.path) return { plain: [], live: [] };
      add('move', docId, payload);
      const sources = rewriteLinks ? planRelinking(view, paths) : [];
      const stored = sources.filter(({ id }) => !isLiveText(context, view, view.get(id)));
      const bodies = await readTexts(
        context,
        view,
        stored.map(({ id }) => view.get(id).text),
      );
      for (const [at, { id, rewrite }] of stored.entries()) {
        write({ ...view.get(id), path: paths.get(id) ?? view.get(id).path }, rewrite(bodies[at]));
      }
      return { plain: stored, live: sources.filter(({ id }) => isLiveText(context, view, view.get(id))) };
    });
    for (const { id, rewrite } of live) {
      const { body } = await notes.readNote(id);
      await notes.saveNote(id, { body: rewrite(body), base: body });
    }
    return { rewritten: plain.length + live.length };
  };

  const moveNote = (id, to, options) =>
    move(() => {
      const { kind, path: from } = liveRow(id);
      const path = placeAt(view, kind, to, id);
      return { docId: id, payload: { kind, from, path }, paths: new Map([[id, path]]) };
    }, options);

  const moveFolder = (from, to, options) =>
    move(() => {
      const rows = folderRows(from);
      if (isInside(to, from)) throw new VaultError(400, 'invalid_path', 'A folder cannot move into itself.');
      const docId = folderId(from);
      const path = placeAt(view, 'folder', to, docId);
      if (foldName(to) !== foldName(from)) requireNoFolder(to);
      const paths = new Map(rows.map((row) => [row.id, checkPath(movedPath(row.path, from, path))]));
      return { docId, payload: { kind: 'folder', from, path }, paths };
    }, options);

  const addRestore = ({ add }, { id, kind, path, etag, text, size, outline }) => {
    const free = firstFree(view, path);
    add('update', id, { kind, path: free, etag, base: text, ...(text && { text, size, outline }) });
  };

  /** Takes back deletions that are the last changes and still unsent, or else restores what they deleted. */
  const undo = (changes, rows) =>
    edit((editing) => {
      const { outbox, root } = editing.next;
      const last = outbox.changes.slice(-changes.length);
      if (changes.every(({ id }, at) => last[at]?.id === id && last[at].order > root.sent)) {
        editing.next.outbox = { ...outbox, changes: outbox.changes.slice(0, -changes.length) };
        return;
      }
      for (const { id, kind, path } of rows) {
        if (isInTrash(view.get(id))) addRestore(editing, view.get(id));
        if (kind === 'folder' && !view.catalog.byPath(path)) editing.add('create', newId(), { kind, path });
      }
    });

  /** `plan(addDelete, add)` queues the deletions. That of a shared note among `candidates` keeps the text seen now. */
  const remove = async (candidates, plan) => {
    await view.load();
    const ids = candidates().flatMap((row) => (isLiveText(context, view, row) ? row.id : []));
    const seen = new Map((await notes.readBodies(ids)).map((text, at) => [ids[at], text]));
    const { changes, rows } = await edit(({ next, add }) => {
      const baseOf = (id) => (seen.get(id) === undefined ? undefined : next.put(seen.get(id)));
      const addDelete = ({ id, kind, path, etag }, within) =>
        add('delete', id, { kind, path, etag, within, base: baseOf(id) });
      return plan(addDelete, add);
    });
    return { undo: () => undo(changes, rows) };
  };

  return {
    moveNote,
    moveFolder,

    /** How many notes hold a link that would go astray if the note, file or folder at `from` moved to `to`. */
    countBrokenLinks: (from, to) =>
      planRelinking(view, new Map(contentsOf(from).map(({ id, path }) => [id, movedPath(path, from, to)]))).length,

    createFolder: (path) =>
      edit(({ add }) => {
        const placed = placeAt(view, 'folder', path);
        requireNoFolder(path);
        add('create', newId(), { kind: 'folder', path: placed });
      }),

    deleteNote: (id) =>
      remove(
        () => [view.get(id)],
        (addDelete) => ({ rows: [liveRow(id)], changes: [addDelete(liveRow(id))] }),
      ),

    /** Deletes each note by the etag seen here, and then the folder if that emptied it, so unseen work survives. */
    deleteFolder: (path) =>
      remove(
        () => contentsOf(checkPath(path)),
        (addDelete, add) => {
          const rows = folderRows(path);
          const changes = rows.filter(({ kind }) => kind !== 'folder').map((row) => addDelete(row, path));
          return { rows, changes: [...changes, add('delete', folderId(path), { kind: 'folder', path })] };
        },
      ),

    /** Erases notes and files that are in the trash, with their history, here and on every other device. */
    eraseNotes: (ids) =>
      edit(({ add }) => {
        for (const { id, kind, path, etag } of ids.map(view.get).filter(isInTrash))
          add('delete', id, { kind, path, etag, forGood: true });
      }),

    async restoreNote(id) {
      await edit((editing) => {
        if (!view.get(id) || view.get(id).isErased) throw notFound('note');
        if (view.get(id).deletedAt) addRestore(editing, view.get(id));
      });
      return entryOf(view.get(id));
    },
  };
};
