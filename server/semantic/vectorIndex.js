import { createSignFilter } from './signFilter.js';
import { unit } from './vectors.js';

const GROWTH = 1.2;
const FIRST_ROWS = 64;
const BYTES_PER_NOTE = 400;
/** The sign filter hands on rows of this many bytes for each note wanted, so more rows where it has fewer signs. */
const SHORTLIST_BYTES = 16_000;
const SHORTLIST_SHARE = 0.005;
const WIDENING = 8;
/** Noise is measured again once this share of the rows has changed. */
const NOISE_LASTS = 0.1;
const NOISE_NOTES = 10;

const resized = (array, length) => {
  const next = new array.constructor(length);
  next.set(array);
  return next;
};

/**
 * One vault's vectors in memory, one row for each window. A note's rows lie together, and a changed note gets new ones
 * at the end. Similarities are cosines with a `query` of length 1.
 * @param {number} width
 */
export const createVectorIndex = (width) => {
  const notes = new Map();
  let values = new Int8Array(0);
  let inverseLengths = new Float32Array(0);
  /** For each row its note, or null once the note has changed. */
  let owners = [];
  let live = 0;
  let filter = createSignFilter(width);
  let noise = 0;
  let changedRows = 0;

  const similarity = (query, row) => {
    const rows = values;
    let sum = 0;
    for (let i = 0, at = row * width; i < width; i += 1, at += 1) sum += query[i] * rows[at];
    return sum * inverseLengths[row];
  };

  const measure = (row) => {
    const rows = values;
    let squares = 0;
    for (let at = row * width, end = at + width; at < end; at += 1) squares += rows[at] * rows[at];
    inverseLengths[row] = 1 / Math.sqrt(squares || 1);
  };

  const compact = () => {
    owners = [];
    // A map keeps the order of insertion, which is the order of rows.
    for (const note of notes.values()) {
      values.copyWithin(owners.length * width, note.first * width, (note.first + note.count) * width);
      inverseLengths.copyWithin(owners.length, note.first, note.first + note.count);
      note.first = owners.length;
      for (let n = 0; n < note.count; n += 1) owners.push(note);
    }
    filter = createSignFilter(width);
  };

  const makeRoom = (count) => {
    if (owners.length + count <= inverseLengths.length) return;
    if (owners.length > live) compact();
    const rows = Math.max(FIRST_ROWS, Math.ceil((live + count) * GROWTH));
    if (rows <= inverseLengths.length) return;
    values = resized(values, rows * width);
    inverseLengths = resized(inverseLengths, rows);
  };

  const rowsOf = (note) => Array.from({ length: note.count }, (_, n) => note.first + n);

  const bestOfEachNote = (query, rows) => {
    const best = new Map();
    for (const row of rows) {
      const note = owners[row];
      if (note) best.set(note, Math.max(best.get(note) ?? -1, similarity(query, row)));
    }
    return best;
  };

  /** A long note can fill the shortlist alone, so the list widens until it holds enough notes. */
  const bestNear = (query, limit) => {
    const least = Math.max((limit * SHORTLIST_BYTES) / width, live * SHORTLIST_SHARE);
    for (let wanted = least; wanted < live; wanted *= WIDENING) {
      const rows = filter.shortlist(query, values, inverseLengths, owners.length, (wanted * owners.length) / live);
      const best = bestOfEachNote(query, rows);
      if (best.size >= limit) return best;
    }
    return bestOfEachNote(query, owners.keys());
  };

  return {
    bytes: () => inverseLengths.length * (width * 1.125 + 16) + notes.size * BYTES_PER_NOTE,

    /** Takes the memory for `count` more rows at once. */
    makeRoom,

    /**
     * Replaces a note's vectors. With no chunks, that removes it.
     * @param {{ chunkIndex: number, vector: Uint8Array }[]} chunks each with its windows' vectors end to end
     */
    put(docId, revision, chunks) {
      const old = notes.get(docId);
      if (old) owners.fill(null, old.first, old.first + old.count);
      live -= old?.count ?? 0;
      changedRows += old?.count ?? 0;
      notes.delete(docId);
      if (chunks.length === 0) return;

      const layout = chunks.flatMap(({ chunkIndex, vector }) => [chunkIndex, vector.length / width]);
      const count = chunks.reduce((sum, { vector }) => sum + vector.length / width, 0);
      makeRoom(count);
      const note = { docId, revision, first: owners.length, count, layout };
      for (const { vector } of chunks) {
        values.set(vector, owners.length * width);
        for (let n = 0; n < vector.length; n += width) measure(owners.push(note) - 1);
      }
      notes.set(docId, note);
      live += count;
      changedRows += count;
    },

    /**
     * The notes with the windows most like `query`, best first.
     * @param {(docId: string) => boolean} [allows] only these notes
     * @returns {{ docId: string, similarity: number }[]}
     */
    nearest(query, limit, allows) {
      const best = allows
        ? bestOfEachNote(query, [...notes.values()].filter(({ docId }) => allows(docId)).flatMap(rowsOf))
        : bestNear(query, limit);
      const ranked = [...best].sort((a, b) => b[1] - a[1]).slice(0, limit);
      return ranked.map(([{ docId }, value]) => ({ docId, similarity: value }));
    },

    /** The median similarity of the model's `decoys` to their nearest windows. It grows with the vault's breadth. */
    noiseOf(decoys) {
      if (changedRows > live * NOISE_LASTS) {
        const nearest = (decoy) => [...bestNear(decoy, NOISE_NOTES).values()].reduce((a, b) => Math.max(a, b), 0);
        noise = Float32Array.from(decoys, nearest).sort()[decoys.length >> 1];
        changedRows = 0;
      }
      return noise;
    },

    /** Every window of a note, as `{ docId, revision, chunkIndex, window, similarity }`. */
    windowsOf(docId, query) {
      const { first, revision, layout = [] } = notes.get(docId) ?? {};
      const windows = [];
      for (let at = 0; at < layout.length; at += 2) {
        for (let window = 0; window < layout[at + 1]; window += 1) {
          windows.push({
            docId,
            revision,
            chunkIndex: layout[at],
            window,
            similarity: similarity(query, first + windows.length),
          });
        }
      }
      return windows;
    },

    /** What a note is about as a whole: the direction of its windows together. */
    centreOf(docId) {
      if (!notes.has(docId)) return undefined;
      const sum = new Float32Array(width);
      for (const row of rowsOf(notes.get(docId))) {
        for (let i = 0; i < width; i += 1) sum[i] += values[row * width + i] * inverseLengths[row];
      }
      return unit(sum);
    },
  };
};
