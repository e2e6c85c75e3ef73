import { textEdits } from 'markdown-vault/core';

const PAUSE_MS = 1000;
/** Someone who never pauses is saved this often all the same. */
const LONGEST_WAIT_MS = 10_000;

/**
 * Keeps the editor's text and the device's copy of a note in step. Saves and reads take turns, and what comes back
 * from either is shown only if nothing was typed meanwhile: otherwise the next save merges it.
 *
 * `onChange` gets `{ id }` when the text moves to another note, `{ saving, error }` as saves start and end, and
 * `{ isDeleted }` after each read.
 */
export const createAutosave = ({ host, note, onChange, replica, vault }) => {
  let { body: base, id } = note;
  let knownCopies = new Set(replica.conflicts.map(({ noteId }) => noteId));
  let hasTyped = false;
  let unsavedSince;
  let timer;
  let turn = Promise.resolve();
  let busy = 0;

  const moveTo = (nextId) => {
    if (nextId !== id) onChange({ id: nextId });
    id = nextId;
  };

  /** When the server refuses what was typed here, that text becomes a copy, and the writer goes with it. */
  const followOwnText = () => {
    const copy = replica.conflicts.find(({ noteId, originalId }) => originalId === id && !knownCopies.has(noteId));
    knownCopies = new Set(replica.conflicts.map(({ noteId }) => noteId));
    if (copy && hasTyped) moveTo(copy.noteId);
  };

  const show = (body) => {
    if (unsavedSince !== undefined || body === base) return;
    host.apply(textEdits(base, body));
    base = body;
  };

  const write = async () => {
    clearTimeout(timer);
    unsavedSince = undefined;
    const body = host.text();
    try {
      const saved = await vault.saveNote(id, { base, body });
      base = body;
      moveTo(saved.id);
      show(saved.body);
      onChange({ error: undefined, saving: unsavedSince !== undefined });
    } catch (error) {
      unsavedSince ??= Date.now();
      onChange({ error, saving: false });
      throw error;
    }
  };

  const read = async () => {
    const askedFor = id;
    const stored = await vault.readNote(id);
    followOwnText();
    if (id !== askedFor) return read();
    moveTo(stored.id);
    show(stored.body);
    onChange({ isDeleted: Boolean(stored.deletedAt) });
  };

  const takeTurn = (whenSaved) => {
    const step = () => {
      followOwnText();
      return unsavedSince === undefined ? whenSaved?.() : write();
    };
    busy += 1;
    const result = turn.then(step).finally(() => (busy -= 1));
    turn = result.catch(() => {});
    return result;
  };

  const flush = () => takeTurn();

  return {
    /** Saves now. Rejects if that fails; the text then stays unsaved, and the next edit or flush tries again. */
    flush,

    /** Shows what changed elsewhere. A note that cannot be read any more stays on screen as it is. */
    refresh: () => takeTurn(read).catch(() => {}),

    edited: () => {
      hasTyped = true;
      unsavedSince ??= Date.now();
      onChange({ saving: true });
      clearTimeout(timer);
      const wait = Date.now() - unsavedSince < LONGEST_WAIT_MS ? PAUSE_MS : 0;
      timer = setTimeout(() => flush().catch(() => {}), wait);
    },

    isIdle: () => busy === 0 && unsavedSince === undefined,

    /** `{ id, base, body }` while anything may still be unsaved. */
    unsaved: () => (unsavedSince !== undefined || (busy > 0 && hasTyped) ? { base, body: host.text(), id } : undefined),

    /** Starts afresh from the editor's text, after a live session has been keeping it. */
    resume: () => {
      base = host.text();
    },
  };
};
