import { editVault, firstFree, notFound, placeAt, readTexts } from './editing.js';
import { entryOf } from './overlay.js';
import { SHARED } from './view.js';
import { VaultError } from '../../core/errors.js';
import { mergeTexts } from '../../core/merge.js';
import { conflictPath, foldName } from '../../core/paths.js';
import { checkNoteText } from '../../core/text.js';
import { unreachable } from '../client.js';

const REMEMBERED_PATHS = 50;

/** A row as the live extension knows it. */
export const liveNoteOf = (vaultId, { id, path, crdtEpoch, etag, role = 'owner' }) => ({
  vaultId,
  id,
  path,
  crdtEpoch,
  etag,
  role,
});

/**
 * Whether a note's text goes through the live extension: it is shared, and no plain edit of it is still queued. A restore
 * from the trash carries the server's own text, and so is no edit.
 */
export const isLiveText = ({ live }, view, row) =>
  Boolean(live && row && !row.deletedAt && (row.crdtEpoch || view.vaultId === SHARED)) &&
  row.text === view.listing.rows.get(row.id)?.text;

/** Adds a conflict copy of `original` to an edit, and gives its id. */
export const addCopy = (context, view, { next, add }, original, body, base) => {
  const noteId = context.newId();
  add('create', noteId, { kind: 'note', path: firstFree(view, original.path, conflictPath), isCopy: true }, body);
  const conflict = { vaultId: view.vaultId, noteId, originalId: original.id, base: base && next.put(base) };
  if (view.vaultId !== SHARED) next.outbox = { ...next.outbox, conflicts: [...next.outbox.conflicts, conflict] };
  return noteId;
};

/** Reading, creating and saving the notes of one vault. */
export const createNotes = (context, view) => {
  const { store, newId } = context;
  // Where the notes that were opened lately were, in case one is saved after it has vanished.
  const lastPaths = new Map();

  /** A note, or if it is gone the one that its text joined. A restore from backup can bring it back. */
  const find = (id) =>
    view.get(view.get(id)?.text ? id : (store.outbox.aliases.findLast(([from]) => from === id)?.[1] ?? id));
  const textOf = async (row) => (await readTexts(context, view, [row.text]))[0];
  const liveText = (row) =>
    isLiveText(context, view, row) ? context.live.read(liveNoteOf(view.vaultId, row)) : undefined;

  const readBodies = async (ids) => {
    await view.load();
    const { rows, texts } = await store.read(async () => {
      const found = ids.map(find);
      const stored = found.filter((row) => row?.text);
      const read = await readTexts(
        context,
        view,
        stored.map(({ text }) => text),
      );
      return { rows: found, texts: new Map(stored.map((row, at) => [row, read[at]])) };
    });
    return Promise.all(rows.map(async (row) => (await liveText(row)) ?? texts.get(row)));
  };

  const readNote = async (id) => {
    if (!find(id)?.text) await view.preview();
    if (!find(id)?.text) await view.load();
    const { row, stored } = await store.read(async () => {
      const found = find(id);
      if (found?.kind !== 'note') throw notFound('note');
      return { row: found, stored: found.text && (await textOf(found)) };
    });
    const body = (await liveText(row)) ?? stored;
    if (body === undefined) throw unreachable('This shared document has not reached this device yet.');
    lastPaths.delete(id);
    lastPaths.set(id, row.path);
    if (lastPaths.size > REMEMBERED_PATHS) lastPaths.delete(lastPaths.keys().next().value);
    return { ...entryOf(row), body };
  };

  /** The copy that this device's text of a note went to, if the typing started from that text. */
  const copyHolding = async (id, base) => {
    const conflict = store.outbox.conflicts.findLast(({ originalId }) => originalId === id);
    const copy = conflict && view.get(conflict.noteId);
    return copy?.text && !copy.deletedAt && (await textOf(copy)) === base ? copy : undefined;
  };

  const savePlain = async (edit, id, body, base) => {
    const row = find(id);
    if (!row?.text) {
      edit.write({ id, path: row?.path ?? lastPaths.get(id) ?? 'Recovered.md', etag: '' }, body);
      return { id, body, conflict: false };
    }
    const current = await textOf(row);
    const keep = (text) => {
      if (text !== current || (row.deletedAt && text !== base)) edit.write(row, text);
      return { id: row.id, body: text, conflict: false };
    };
    if (current === base || current === body) return keep(body);
    if (body === base) return { id: row.id, body: current, conflict: false };

    const copy = await copyHolding(row.id, base);
    if (copy) edit.write(copy, body);
    const merged = copy ? undefined : mergeTexts(base, body, current);
    if (merged?.clean && fitsANote(merged.text)) return keep(merged.text);
    return { id: copy?.id ?? addCopy(context, view, edit, row, body, base), body, conflict: true };
  };

  const saveNote = async (id, { body, base }) => {
    if (typeof base !== 'string') throw new TypeError('A save needs `base`, the text that the typing started from.');
    await view.load();
    const row = find(id);
    const plainly = () => editVault(context, view, (edit) => savePlain(edit, id, body, base));
    if (!isLiveText(context, view, row)) return plainly();
    return context.watchStorage(context.live.save(liveNoteOf(view.vaultId, row), { body, base }, plainly));
  };

  const addNote = (edit, { path, body = '', updatedAt }) => {
    const date = updatedAt ? new Date(updatedAt).toISOString() : undefined;
    return edit.add('create', newId(), { kind: 'note', path: placeAt(view, 'note', path), updatedAt: date }, body)
      .docId;
  };

  const createMany = async (notes) => {
    const skipped = [];
    const ids = await editVault(context, view, (edit) => {
      const paths = new Set();
      return notes.flatMap((note) => {
        try {
          if (paths.has(foldName(note.path)))
            throw new VaultError(409, 'path_taken', `There are two notes at "${note.path}".`);
          const id = addNote(edit, note);
          paths.add(foldName(note.path));
          return [id];
        } catch (error) {
          if (!(error instanceof VaultError)) throw error;
          skipped.push({ path: note.path, code: error.code, message: error.message });
          return [];
        }
      });
    });
    return { created: ids.map((id) => entryOf(find(id))), skipped };
  };

  return {
    readNote,
    readBodies,
    saveNote,
    createNote: async (note) => entryOf(find(await editVault(context, view, (edit) => addNote(edit, note)))),
    createNotes: createMany,
    freePath: async (path) => {
      await view.load();
      return firstFree(view, path);
    },
  };
};

const fitsANote = (text) => {
  try {
    return checkNoteText(text) === text;
  } catch {
    return false;
  }
};
