import { isLiveNote } from './listing.js';
import { enqueue, textsOf } from './outbox.js';
import { newHead, setHead } from './store.js';
import { SHARED } from './view.js';
import { VaultError } from '../../core/errors.js';
import { briefOutline } from '../../core/feed.js';
import { outlineNote } from '../../core/markdown/outline.js';
import { ancestorsOf, checkPathFor, folderOf, joinPath, nameOf, numberedPath } from '../../core/paths.js';
import { byteLength, checkNoteText } from '../../core/text.js';

export const notFound = (what) => new VaultError(404, 'not_found', `There is no such ${what} on this device.`);

/** What a queued change says of a text, apart from its token. */
export const describeText = (body) => ({ size: byteLength(body), outline: briefOutline(outlineNote(body)) });

/** A text typed here has a token that names its vault and note, so it can be found even if the queue is lost. */
const draftToken = (vaultId, docId, token) => `${vaultId}_${docId}_${token}`;

/** The texts behind some tokens. A missing one is reported, and fetched again by the next sync. */
export const readTexts = async ({ store }, view, tokens) => {
  const texts = await store.readBlobs(tokens);
  if (!texts.includes(undefined)) return texts;
  view.listing.isDamaged = true;
  throw new VaultError(
    500,
    'storage_unreadable',
    "A note is missing from this device's storage. Sync to fetch it again.",
  );
};

/** In a store update: removes the texts that it leaves unused. `tokens` are those that its rows let go of. */
export const releaseTexts = ({ store }, next, view, tokens = []) => {
  const before = store.outbox;
  next.afterwards(() => {
    const needed = textsOf(store.outbox);
    const stillQueued = new Set(store.outbox.changes);
    const mayBeOver = (item) => item.vaultId === view.vaultId && !stillQueued.has(item);
    const held = textsOf({ changes: before.changes.filter(mayBeOver), conflicts: before.conflicts.filter(mayBeOver) });
    return [...new Set([...held, ...tokens])].filter((token) => !needed.has(token) && !view.listing.uses(token));
  });
};

/** Checks that an entry may go to `path`, and gives the path with its folders as the vault spells them. */
export const placeAt = (view, kind, path, ownId) => {
  checkPathFor(kind, path);
  const { catalog } = view;
  const blocker = ancestorsOf(path)
    .map(catalog.byPath)
    .find((entry) => entry && entry.kind !== 'folder');
  const occupant = blocker ?? catalog.byPath(path);
  if (occupant && occupant.id !== ownId) {
    throw new VaultError(409, 'path_taken', `There is already a ${occupant.kind} at "${occupant.path}".`);
  }
  return joinPath(catalog.byPath(folderOf(path))?.path ?? folderOf(path), nameOf(path));
};

/** The first of `variant(path, 1)`, `variant(path, 2)`, … that is free. */
export const firstFree = (view, path, variant = numberedPath) => {
  for (let n = 1; ; n += 1) if (!view.catalog.byPath(variant(path, n))) return variant(path, n);
};

/**
 * Runs `work(edit)` on a fully loaded vault and queues the changes that it adds, all of them or none.
 * `edit.add(op, docId, payload, body?)` adds one, and `edit.write(row, body)` an edit of a note.
 */
export const editVault = async (context, view, work) => {
  const { store, newId, timestamp } = context;
  const { vaultId } = view;
  await view.load();
  const result = await context.watchStorage(
    store.update(async (next) => {
      const additions = [];
      // A copy is kept whatever its size. If the server refuses it, it can still be exported.
      const add = (op, docId, { kind, ...payload }, body) => {
        const content = body !== undefined && {
          ...describeText(payload.isCopy ? body : checkNoteText(body)),
          text: next.put(body, draftToken(vaultId, docId, store.newToken())),
        };
        const change = {
          id: newId(),
          vaultId,
          docId,
          op,
          payload: { kind, ...payload, ...content },
          createdAt: timestamp(),
          attempts: 0,
        };
        additions.push(change);
        return change;
      };
      const write = ({ id, path, etag, text }, body) => {
        // An edit brings a deleted note back, and another may have taken its path since.
        const placed = isLiveNote(view.get(id)) ? path : firstFree(view, path);
        return add('update', id, { kind: 'note', path: placed, etag, base: text }, body);
      };

      const value = await work({ next, add, write });
      if (additions.length > 0) {
        next.outbox = enqueue(next.outbox, additions, next.root.sent);
        // The vault was deleted elsewhere while its note was open here.
        if (vaultId !== SHARED && !next.root.vaults[vaultId]) {
          setHead(next, vaultId, { ...newHead({ id: vaultId, name: view.name ?? '' }), state: 'deleted' });
        }
      }
      releaseTexts(context, next, view);
      return value;
    }),
  );
  context.requestSync(vaultId);
  return result;
};
