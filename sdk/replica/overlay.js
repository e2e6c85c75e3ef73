import { foldName, isInside, nameOf, stemOf } from '../../core/paths.js';

const NONE = [];

/** A row as screens and the catalog get it. */
export const entryOf = (row) => {
  const { id, kind, path, size, updatedAt, deletedAt, published = false, crdtEpoch = null, text, etag, role } = row;
  const { title, tags = NONE, aliases = NONE, links = NONE } = row.outline ?? {};
  const shown = title ?? (kind === 'note' ? stemOf(path) : nameOf(path));
  return {
    id,
    kind,
    path,
    title: shown,
    tags,
    aliases,
    links,
    size,
    updatedAt,
    deletedAt,
    published,
    crdtEpoch,
    text,
    etag,
    role,
  };
};

/** Whether a row is a deleted note or file that can be restored. */
export const isInTrash = (row) => Boolean(row?.deletedAt) && row.kind !== 'folder' && !row.isErased;

/** Where `path` is after the folder `from` has become `to`. Spellings of a path can differ in length, but not in depth. */
export const movedPath = (path, from, to) => [to, ...path.split('/').slice(from.split('/').length)].join('/');

/** Whether `path` is the folder itself or lies in it. */
export const isAtOrInside = (path, folder) => isInside(`${path}/`, folder) || foldName(path) === foldName(folder);

const written = new WeakMap();

/** A row after a create or an update. It is worked out once, since a long queue is laid over the rows many times. */
const writtenOver = (row, change) => {
  const known = written.get(change);
  if (known && known.row === row) return known.result;
  const { kind, path, text, size, outline, updatedAt = change.createdAt } = change.payload;
  const place = row && !row.deletedAt ? {} : { path, deletedAt: undefined, isErased: undefined };
  const content = text && { text, size, outline, etag: null, updatedAt };
  const result = { id: change.docId, kind, size: 0, updatedAt, ...row, ...place, ...content };
  written.set(change, { row, result });
  return result;
};

/**
 * The rows that unsent changes make different from the server's, by id. A row whose text is unsent has a null etag.
 * @param {Map<string, object>} rows
 * @param {import('./outbox.js').PendingChange[]} changes one vault's, in order
 */
export const overlayOf = (rows, changes) => {
  const overlay = new Map();
  const get = (id) => overlay.get(id) ?? rows.get(id);
  const set = (row, fields) => overlay.set(row.id, { ...row, ...fields });
  const within = (folder) =>
    [...new Set([...rows.keys(), ...overlay.keys()])]
      .map(get)
      .filter((row) => !row.deletedAt && isAtOrInside(row.path, folder));

  const write = (change) => overlay.set(change.docId, writtenOver(get(change.docId), change));

  const move = ({ docId, payload: { kind, from, path } }) => {
    if (kind === 'folder') for (const row of within(from)) set(row, { path: movedPath(row.path, from, path) });
    else if (get(docId)) set(get(docId), { path });
  };

  const remove = ({ docId, createdAt, payload: { kind, path } }) => {
    const removed = kind === 'folder' ? within(path).filter((row) => row.kind === 'folder') : [get(docId)];
    for (const row of removed) if (row && !row.deletedAt) set(row, { deletedAt: createdAt });
  };

  const erase = ({ docId }) => isInTrash(get(docId)) && set(get(docId), { isErased: true });

  const steps = {
    create: write,
    update: write,
    move,
    delete: (change) => (change.payload.forGood ? erase : remove)(change),
  };
  // A refused text stays readable. Anything else that was refused did not happen.
  for (const change of changes) if (!change.refusal || change.payload.text) steps[change.op](change);
  return overlay;
};
