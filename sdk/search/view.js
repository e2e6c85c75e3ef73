import { stampOf } from './build.js';
import { readPostings } from './segment.js';

/**
 * Holds segments against the vault as it is now. An indexed note counts only while the vault has it with the same
 * stamp, so deleting or editing needs no write here, and a note that two tabs both indexed counts once.
 * @returns {{ index: import('../../core/search/rank.js').SearchIndex, waiting: object[],
 *   parts: { segment: object, slots: number[], living: number }[] }} `waiting` are the entries still to index
 */
export const viewSegments = (storage, segments, vault) => {
  const unindexed = new Map();
  for (const entry of vault.entries()) if (entry.kind === 'note') unindexed.set(entry.id, entry);

  const notes = [];
  let totalLength = 0;
  const parts = segments.map((segment) => {
    const before = notes.length;
    const slots = segment.notes.map(([id, stamp, length]) => {
      const entry = unindexed.get(id);
      if (stampOf(entry) !== stamp) return -1;
      unindexed.delete(id);
      totalLength += length;
      return notes.push({ id, length, path: entry.path, tags: entry.tags }) - 1;
    });
    return { segment, slots, living: notes.length - before };
  });

  const read = async (prefix, most) => {
    // Each segment gets its share, so that a short prefix finds the same words in all of them.
    const reads = parts
      .filter(({ living }) => living > 0)
      .map(({ segment, slots, living }) =>
        readPostings(storage, segment, { prefix, slots, most: shareOf(most, living) }),
      );
    return [].concat(...(await Promise.all(reads)));
  };
  const shareOf = (most, living) => Math.max((most * living) / notes.length, most / parts.length);

  return {
    index: {
      notes,
      count: notes.length,
      totalLength,
      postings: (term) => read(`${term}\t`, Infinity),
      prefixPostings: read,
    },
    waiting: [...unindexed.values()],
    parts,
  };
};
