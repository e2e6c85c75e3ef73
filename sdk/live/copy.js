import { createJournal } from './journal.js';
import { erase, headKey, madeAt, piecesOf, readHead } from './keys.js';
import { VaultError } from '../../core/errors.js';
import { applyEdits, checksumOf, liveText } from '../../core/live.js';
import { mergeTexts, textEdits } from '../../core/merge.js';
import { byteLength, checkNoteText, hasLoneSurrogate } from '../../core/text.js';

/** Own edits are stored at once. Other people's can be fetched again, so they wait and go together. */
const TIDY_MS = 500;

const createCopy = (host, head) => {
  const { storage } = host;
  const listeners = new Set();
  const locked = (work) => host.lock(head.id, work);
  const notify = () => listeners.forEach((listener) => listener());
  let nextWrite;
  let timer;
  let refusal;
  let unsaved;

  const journal = createJournal(host, head, (isOwn) => {
    if (isOwn) store().catch(() => {});
    touched();
  });
  const text = liveText(journal.doc);
  const isCurrent = async () => !copy.ended && (await readHead(storage, head.id))?.generation === head.generation;

  /** Ends this history on the device, after keeping its text as a note of its own if it is `wanted`. */
  const end = async (status, wanted) => {
    const keys = [...journal.unsent.keys()];
    if (wanted) await host.saveCopy(head, text.toString());
    keys.forEach((key) => journal.unsent.delete(key));
    copy.ended ??= status;
  };

  /** Another tab has ended this history, and kept whatever was stored by then. */
  const endLate = () =>
    end(
      'reset',
      [...journal.unsent.values()].some(({ isStored }) => !isStored),
    );

  const store = () =>
    (nextWrite ??= locked(async () => {
      nextWrite = undefined;
      try {
        await ((await isCurrent()) ? journal.write() : endLate());
        copy.storageError = null;
      } catch (error) {
        copy.storageError = error;
        throw error;
      } finally {
        notify();
      }
    }));

  /** Stores everything, and tells the screens and the other tabs. */
  const flush = async () => {
    clearTimeout(timer);
    timer = undefined;
    await store().finally(() => host.changed(head));
  };

  const touched = () => {
    if (!host.signal.aborted) timer ??= setTimeout(() => flush().catch(() => {}), TIDY_MS);
    notify();
  };

  const copy = {
    head,
    text,
    flush,
    /** `'removed'` or `'reset'`, once this history is over. */
    ended: undefined,
    storageError: null,
    position: journal.position,
    absorb: journal.absorb,

    unsentSince: () => (journal.unsent.size > 0 ? madeAt(journal.unsent.keys().next().value) : undefined),

    /** Why the server will not take the unsent edits. They are tried again once the text is shorter. */
    refusal: () => (journal.unsent.size > 0 && text.length >= refusal?.length ? refusal.error : null),

    /** The edits to send, with what to call on the server's answer. */
    outgoing() {
      const edits = !copy.refusal() && journal.outgoing();
      if (!edits) return undefined;
      const { length } = text;
      const answered = (record) => (answer) => {
        record(answer);
        touched();
      };
      return {
        update: edits.update,
        acknowledge: answered((position) => {
          head.etag = refusal = null;
          edits.acknowledge(position);
        }),
        refuse: answered((error) => (refusal = { error, length })),
      };
    },

    receive({ role = head.role, ...message }) {
      head.role = role;
      if (message.update) journal.receive(message);
      notify();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Takes in what another tab has stored. */
    reload: () => locked(async () => ((await isCurrent()) ? journal.absorb() : endLate())).finally(notify),

    /** Makes the change from `base` to `body` in the shared text, and gives the text once that is stored. */
    async save({ body, base }) {
      if (head.role === 'view') throw new VaultError(403, 'forbidden', 'You may only view this note.');
      const current = text.toString();
      // A save that could not be stored is in the text already, and must not be made twice.
      const from = unsaved?.base === base ? unsaved.body : base;
      // A note that edits have merged past the limit may still be cut down.
      if (hasLoneSurrogate(body) || byteLength(body) > byteLength(from)) checkNoteText(body);
      const merged = current === from ? body : mergeTexts(from, body, current, { marked: false }).text;
      applyEdits(journal.doc, textEdits(current, merged));
      unsaved = { base, body };
      await flush();
      unsaved = undefined;
      return text.toString();
    },

    /**
     * Removes the note from the device. Its text is kept as a copy if some was never sent, or if the server now has
     * another history (`serverText`) and so may have lost some.
     */
    async retire(status, serverText) {
      await locked(async () => {
        if (!(await isCurrent())) return endLate();
        await journal.absorb();
        const mayBeLost = journal.unsent.size > 0 || (serverText !== undefined && head.role !== 'view');
        await end(status, mayBeLost && text.toString() !== serverText);
        await erase(storage, head.id);
      });
      notify();
      await flush();
    },

    /**
     * Whether the text is not the server's although this answer should have made it so. Tabs share their pieces, so one
     * may bring in edits that a restore has undone while another has gone on with the new history.
     */
    differsFrom: ({ seq, checksum }) =>
      journal.unsent.size === 0 && journal.position().seq === seq && checksumOf(text.toString()) !== checksum,

    /** Ends a copy that differs from the server. If that cannot be stored, the next sync asks again. */
    abandon() {
      head.etag = null;
      return copy.retire('reset', null);
    },

    /** The server has no such shared note. If it still stands in the owner's vault, a restore may have undone edits. */
    remove: async () => copy.retire('removed', await host.standingText(head)),
  };
  return copy;
};

/**
 * This device's copy of a shared note, if it has one. With `first`, the server's whole state, one is made.
 * @param {{ vaultId: string, id: string, path: string }} note
 */
export const openCopy = (host, { vaultId, id, path }, first) =>
  host.lock(id, async () => {
    const { storage, newId } = host;
    let head = await readHead(storage, id);
    if (!head && !first) return undefined;
    if (!head) {
      const { epoch, role, etag, seq, branch, update } = first;
      head = { vaultId, id, path, epoch, role, etag, generation: newId() };
      await storage.remove(await storage.keys(piecesOf('kept', { id })));
      await storage.write([[piecesOf('kept', head) + newId(), JSON.stringify({ seq, branch, update })]]);
      await storage.write([[headKey(id), JSON.stringify(head)]]);
    }
    const copy = createCopy(host, head);
    await copy.absorb();
    return copy;
  });
