import { VaultError } from '../../../core/errors.js';
import { LIMITS } from '../../../core/limits.js';
import { foldName, isClutter, isNotePath } from '../../../core/paths.js';
import { fileContent, noteContent } from '../../documents/content.js';
import { purge } from '../../documents/trash.js';
import { notFound, tooLarge } from '../../errors.js';
import { endAside, formerPathOf } from '../asides.js';
import { readBody } from '../body.js';
import { checkConditions, tokensOf } from '../conditions.js';
import { clientTime } from '../properties.js';
import { entryReader, openView } from '../view.js';

const readKind = entryReader((query) => query.select('kind'));

const exists = (path) => new VaultError(405, 'path_taken', `"${path || '/'}" is a folder, or exists already.`);

/** Bytes as the content of a note or a file at this path. */
export const contentFor = (path, bytes) => (isNotePath(path) ? noteContent : fileContent)(bytes);

/** Runs `work(view)` in a transaction of its own, if the request's conditions hold. A refusal undoes all of it. */
export const writeAlone = (request, path, work) =>
  request.server.writer.write(request.actor, request.vault.id, async (draft) => {
    const view = await openView(draft);
    await checkConditions(request, path, view);
    return work(view);
  });

export const put = async (request, reply, path) => {
  const { server: app, headers } = request;
  if (headers['content-range'])
    throw new VaultError(400, 'partial_upload', 'Send the whole file, with no Content-Range.');
  const [what, limit] = isNotePath(path) ? ['A note', LIMITS.noteBytes] : ['A file', LIMITS.fileBytes];
  const bytes = await readBody(request, limit, () => tooLarge(what, limit));
  const content = contentFor(path, bytes);
  const updatedAt = clientTime(Number.parseFloat(headers['x-oc-mtime']) * 1000);

  const replaced = await app.davBatch(request, path, async (view) => {
    const entry = await view.find(path);
    if (entry?.kind === 'folder') throw exists(path);
    await checkConditions(request, path, view);
    await view.requireFolderFor(path);
    view.locks.require(tokensOf(request), foldName(path), { structural: !entry });
    await view.put(path, content, updatedAt);
    return Boolean(entry);
  });
  // UTF-16 is stored as UTF-8, and an etag would tell the client that it holds the stored bytes.
  if (content.bytes === bytes) reply.header('etag', `"${content.etag}"`);
  if (updatedAt) reply.header('x-oc-mtime', 'accepted');
  return reply.status(replaced ? 204 : 201).send();
};

export const mkcol = async (request, reply, path) => {
  const { server: app, vault } = request;
  await readBody(request, 0, () => new VaultError(415, 'invalid_request', 'MKCOL takes no body.'));
  // Some clients ask before every upload, and need not wait for a commit to hear that the folder is there.
  if (!path || (await readKind(app.db, vault.id, path))) throw exists(path);
  await app.davBatch(request, path, async (view) => {
    if (await view.find(path)) throw exists(path);
    await checkConditions(request, path, view);
    await view.requireFolderFor(path);
    view.locks.require(tokensOf(request), foldName(path), { structural: true });
    await view.draft.create({ kind: 'folder', path });
  });
  return reply.status(201).send();
};

/** Deleting a note's backup ends a save: the text that took the note's place becomes its next version. */
const finishSave = async ({ draft, find }, backup) => {
  const path = backup.kind === 'note' && (await formerPathOf(draft, backup));
  const saved = path && (await find(path));
  // A note with a history of its own keeps its identity. A save leaves at most an empty version and the real one.
  if (saved?.kind !== 'note' || saved === backup || saved.source !== 'webdav' || saved.versionNumber > 2)
    return undefined;
  await draft.update(backup, noteContent(await draft.bytesOf(saved)), { updatedAt: saved.updatedAt });
  await draft.remove(saved);
  await endAside(draft.trx, backup.id);
  return draft.move(backup, saved.path);
};

export const remove = async (request, reply, path) => {
  if (!path) throw new VaultError(403, 'forbidden', 'A vault can only be deleted in the app.');
  const removed = await writeAlone(request, path, async (view) => {
    const { draft, find, locks } = view;
    const entry = await find(path);
    if (!entry) throw notFound('file or folder');
    locks.require(tokensOf(request), entry.pathKey, { structural: true });
    await locks.release(entry.pathKey);
    return (await finishSave(view, entry)) ?? draft.remove(entry);
  });
  // Editors make and delete such files on every save, which would bury the notes in the trash.
  if (removed.kind === 'file' && isClutter(path)) await purge(request.server, request.vault, [removed.id]);
  return reply.status(204).send();
};
