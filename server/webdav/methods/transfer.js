import { depthOf } from './propfind.js';
import { contentFor, writeAlone } from './write.js';
import { VaultError } from '../../../core/errors.js';
import { foldName, isInside, isNotePath } from '../../../core/paths.js';
import { purge } from '../../documents/trash.js';
import { notFound, tooLarge } from '../../errors.js';
import { pathIn } from '../addresses.js';
import { endAside, mayBeBackup, setAside } from '../asides.js';
import { preconditionFailed, tokensOf } from '../conditions.js';
import { readProperties, writeProperties } from '../properties.js';

// A copy is one transaction, and is held in memory until that commits.
const COPY_BYTES = 256 * 1024 * 1024;

const forbidden = (message) => new VaultError(403, 'forbidden', message);

const destinationOf = ({ headers, vault }, from) => {
  if (!headers.destination) throw new VaultError(400, 'invalid_request', 'The Destination header is missing.');
  const to = pathIn(vault.id, headers.destination);
  if (to === undefined) throw new VaultError(502, 'other_vault', 'The destination must be in the same vault.');
  if (from === to || isInside(from, to) || isInside(to, from)) {
    throw forbidden('The source and the destination cannot be the same, or lie inside each other.');
  }
  return to;
};

/** Checks the destination and clears it, except that a file which replaces a file takes over its identity. */
const makeRoom = async (request, view, source, to) => {
  const occupant = await view.find(to);
  if (occupant === source) return false;
  if (occupant && request.headers.overwrite?.toUpperCase() === 'F') throw preconditionFailed(`"${to}" exists already.`);
  await view.requireFolderFor(to);
  view.locks.require(tokensOf(request), foldName(to), { structural: !occupant || occupant.kind === 'folder' });
  const stored = await view.draft.byPath(to);
  if (stored && [source.kind, stored.kind].includes('folder')) await view.draft.remove(stored);
  return Boolean(occupant);
};

const copyOne = async ({ draft, put }, source, to, bytes) => {
  const copy = bytes ? await put(to, contentFor(to, bytes)) : await draft.create({ kind: 'folder', path: to });
  await writeProperties(draft, copy, await readProperties(draft.trx, source.id));
  return copy;
};

/** Moves an entry, and gives the id of a temporary file that was used up on the way. */
const moveOne = async (app, view, source, to) => {
  const { draft } = view;
  const occupant = await draft.byPath(to);
  const keepsKind = source.kind === 'folder' || (source.kind === 'note') === isNotePath(to);
  if (occupant === source || (keepsKind && !occupant)) {
    if (source.kind === 'note') {
      await (mayBeBackup(source.path, to) ? setAside(app, draft, source, source) : endAside(draft.trx, source.id));
    }
    return void (await draft.move(source, to));
  }

  // A note that is renamed twice, by way of a name that no note can have, stays the same note.
  const original = await view.noteBehind(source);
  if (original && isNotePath(to) && (occupant ?? original) === original) await draft.move(original, to);
  const moved = await copyOne(view, source, to, await draft.bytesOf(source));
  await draft.patch(moved, { updatedAt: source.updatedAt });
  if (source.kind === 'note' && moved.kind === 'file') return void (await setAside(app, draft, source, moved));
  await draft.remove(source);
  return source.kind === 'file' ? source.id : undefined;
};

const sourceAt = async (view, path) => {
  const source = await view.find(path);
  if (!source) throw notFound('file or folder');
  return source;
};

export const move = async (request, reply, from) => {
  const { server: app, vault } = request;
  const to = destinationOf(request, from);
  const { replaced, usedUp } = await writeAlone(request, from, async (view) => {
    const source = await sourceAt(view, from);
    view.locks.require(tokensOf(request), source.pathKey, { structural: true });
    const replaced = await makeRoom(request, view, source, to);
    if (foldName(to) !== source.pathKey) await view.locks.release(source.pathKey);
    return { replaced, usedUp: await moveOne(app, view, source, to) };
  });
  if (usedUp) await purge(app, vault, [usedUp]);
  return reply.status(replaced ? 204 : 201).send();
};

export const copy = async (request, reply, from) => {
  const to = destinationOf(request, from);
  const deep = depthOf(request, ['0', 'infinity']) === 'infinity';
  if (foldName(from) === foldName(to)) throw forbidden('Names that differ only in letter case are the same name.');
  const replaced = await writeAlone(request, from, async (view) => {
    const source = await sourceAt(view, from);
    const entries = [source].concat(deep && source.kind === 'folder' ? await view.inside(source.path) : []);
    if (entries.reduce((sum, { size }) => sum + size, 0) > COPY_BYTES) throw tooLarge('One copy', COPY_BYTES);
    const replaced = await makeRoom(request, view, source, to);

    const copies = [];
    for (const entry of entries) {
      const bytes = entry.kind === 'folder' ? undefined : await view.draft.bytesOf(entry);
      copies.push({ entry, path: to + entry.path.slice(source.path.length), bytes });
    }
    await view.draft.load({ paths: copies.map(({ path }) => path) });
    for (const { entry, path, bytes } of copies) await copyOne(view, entry, path, bytes);
    return replaced;
  });
  return reply.status(replaced ? 204 : 201).send();
};
