import { editVault, notFound, readTexts, releaseTexts } from './editing.js';
import { discard, retry } from './outbox.js';
import { mergeTexts } from '../../core/merge.js';

/** What a person decides: refused changes, and conflicts. `vaultOf(id)` gives a vault as screens use it. */
export const createReview = (context, vaultOf) => {
  const { store, board, newId } = context;

  const conflictOf = (noteId) => {
    const conflict = store.outbox.conflicts.find((each) => each.noteId === noteId);
    if (!conflict) throw notFound('conflict');
    return conflict;
  };

  const retryChange = async (id) => {
    await store.update((next) => (next.outbox = retry(next.outbox, (change) => change.id === id, newId)));
    await context.syncNow();
  };

  const discardChange = async (id) => {
    const item = board.queue.find((each) => each.id === id && each.refusal);
    if (!item) return;
    const view = context.viewOf(item.vaultId);
    await view.load();
    await store.update((next) => {
      // A change with no vault to go to is refused without the server having said so.
      const changes = next.outbox.changes.map((change) =>
        change.id === id ? { ...change, refusal: item.refusal } : change,
      );
      next.outbox = discard({ ...next.outbox, changes }, id);
      releaseTexts(context, next, view);
    });
  };

  const exportChanges = async (ids) => {
    const exported = [];
    for (const { id, vaultId, docId, path, hasText } of board.queue) {
      if (!hasText || (ids && !ids.includes(id))) continue;
      const [body] = await vaultOf(vaultId).readBodies([docId]);
      if (body !== undefined) exported.push({ id, path: context.viewOf(vaultId).get(docId)?.path ?? path, body });
    }
    return exported;
  };

  const readConflict = async (noteId) => {
    const { vaultId, originalId } = conflictOf(noteId);
    const view = context.viewOf(vaultId);
    const [mine, theirs = ''] = await vaultOf(vaultId).readBodies([noteId, originalId]);
    if (mine === undefined) throw notFound('conflict');
    const base = await store.read(async () => {
      const token = conflictOf(noteId).base;
      return token ? (await readTexts(context, view, [token]))[0] : '';
    });
    const paths = { path: view.get(noteId).path, originalPath: view.get(originalId)?.path };
    compared.set(noteId, theirs);
    return { vaultId, noteId, originalId, ...paths, base, mine, theirs, merged: mergeTexts(base, mine, theirs) };
  };
  // The original as it was last compared, so that a decision does not overwrite what arrived since.
  const compared = new Map();

  const resolveConflict = async (noteId, { keep, body }) => {
    const seen = compared.get(noteId);
    const { vaultId, originalId, mine, theirs } = await readConflict(noteId);
    const view = context.viewOf(vaultId);
    const text = keep === 'mine' ? mine : body;
    const saved =
      text !== undefined && (await vaultOf(vaultId).saveNote(originalId, { body: text, base: seen ?? theirs }));
    await editVault(context, view, ({ next, add }) => {
      const { kind, path, etag, deletedAt } = view.get(noteId);
      if (keep !== 'both' && !deletedAt) add('delete', noteId, { kind, path, etag });
      next.outbox = {
        ...next.outbox,
        conflicts: next.outbox.conflicts.filter((conflict) => conflict.noteId !== noteId),
      };
    });
    compared.delete(noteId);
    return { id: saved ? saved.id : keep === 'both' ? noteId : originalId };
  };

  return { retryChange, discardChange, exportChanges, readConflict, resolveConflict };
};
