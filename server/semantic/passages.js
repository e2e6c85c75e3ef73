import { chunksOf } from './encoder.js';
import { titleOf } from '../../core/markdown/outline.js';
import { inChunks } from '../database/chunks.js';
import { readBytes } from '../documents/queries.js';

const CHUNKS_PER_QUERY = 50;
const CHUNKS_PER_RANGE = 2;

/**
 * The vault's live notes among `ids`, by id. A note is `embedded` when its stored chunks are of its present text, and
 * `complete` when they are all there.
 */
export const readNotes = async (db, vaultId, ids) => {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('entries')
    .leftJoin('embeddedNotes as state', 'state.docId', 'entries.id')
    .select(['id', 'entries.vaultId', 'kind', 'path', 'outline', 'deletedAt', 'entries.etag', 'entries.seq'])
    .select(['state.etag as embeddedEtag', 'state.seq as embeddedSeq'])
    .where('id', 'in', ids)
    .execute();
  const live = rows.filter((row) => row.vaultId === vaultId && row.kind === 'note' && !row.deletedAt);
  return new Map(
    live.map(({ id, path, outline, etag, seq, embeddedEtag, embeddedSeq }) => {
      const title = titleOf(path, JSON.parse(outline) ?? {});
      return [id, { docId: id, path, title, etag, embedded: etag === embeddedEtag, complete: seq === embeddedSeq }];
    }),
  );
};

/** A note's text, or nothing if it has just been replaced. */
export const readBody = async (db, { docId, etag }) => (await readBytes(db, docId, etag))?.toString() ?? '';

const chunkOf = (row) => ({ ...row, text: row.text.toString(), windows: JSON.parse(row.windows) });
const keyOf = ({ docId, chunkIndex }) => `${docId} ${chunkIndex}`;

const readChunks = async (db, windows) => {
  const chunks = new Map();
  const wanted = [...new Map(windows.map((window) => [keyOf(window), window])).values()];
  for (const some of inChunks(wanted, CHUNKS_PER_QUERY)) {
    const isOf = (eb, { docId, chunkIndex }) =>
      eb.and([eb('embeddings.docId', '=', docId), eb('chunkIndex', '=', chunkIndex)]);
    const rows = await db
      .selectFrom('embeddings')
      .innerJoin('embeddedNotes', 'embeddedNotes.docId', 'embeddings.docId')
      .select(['embeddings.docId', 'chunkIndex', 'start', 'windows', 'text', 'revision'])
      .where((eb) => eb.or(some.map((window) => isOf(eb, window))))
      .execute();
    for (const row of rows) chunks.set(keyOf(row), chunkOf(row));
  }
  return chunks;
};

const passageIn = (chunk, [from, to]) => ({ text: chunk.text.slice(from, to), start: chunk.start + from, chunk });

/** Where a passage of an earlier text now stands. Text that has been removed is nowhere, so it is never quoted. */
const relocate = (passage, body) => {
  const { text, chunk } = passage;
  const start = body.startsWith(text, passage.start) ? passage.start : body.indexOf(text);
  if (start < 0) return [];
  return { ...passage, start, chunk: body.includes(chunk.text) ? chunk : { text } };
};

/**
 * Gives windows of the vector index their `text`, their `start` in the note as it is now, and their `chunk`.
 * @param {{ docId: string, chunkIndex: number, window: number, revision: number }[]} windows
 */
export const readPassages = async (db, notes, windows) => {
  const chunks = await readChunks(db, windows);
  const passages = [];
  for (const note of notes.values()) {
    const own = windows
      // A note that was embedded again since the index was read may have other chunks under these numbers.
      .filter((window) => window.docId === note.docId && chunks.get(keyOf(window))?.revision === window.revision)
      .map((window) => {
        const chunk = chunks.get(keyOf(window));
        return { ...window, ...passageIn(chunk, chunk.windows[window.window]) };
      });
    const body = own.length > 0 && !note.embedded && (await readBody(db, note));
    passages.push(...(body === false ? own : own.flatMap((passage) => relocate(passage, body))));
  }
  return passages;
};

const withVectors = (chunk) => {
  const width = chunk.vector.length / chunk.windows.length;
  return chunk.windows.map((range, at) => ({
    ...passageIn(chunk, range),
    vector: chunk.vector.subarray(at * width, (at + 1) * width),
  }));
};

/** The stored passages that touch one short range of a note's `body`, with their vectors. */
export const readRange = async (db, note, body, [from, to]) => {
  const rows = await db
    .selectFrom('embeddings')
    .select(['start', 'windows', 'text', 'vector'])
    .where('docId', '=', note.docId)
    .where('start', '<', to)
    .orderBy('chunkIndex', 'desc')
    .limit(CHUNKS_PER_RANGE)
    .execute();
  return rows
    .map(chunkOf)
    .flatMap(withVectors)
    .filter(({ start, text }) => start < to && start + text.length > from)
    .flatMap((passage) => relocate(passage, body));
};

/** The same for a note that is not embedded yet: the range is embedded on the spot. */
export const embedRange = async (embedder, note, body, [from, to]) => {
  const passages = [];
  for (const piece of chunksOf({ title: note.title, body: body.slice(from, to) })) {
    const embedded = await embedder.embedChunkNow(piece);
    passages.push(...withVectors({ ...embedded, start: from + piece.start, text: piece.text }));
  }
  return passages;
};
