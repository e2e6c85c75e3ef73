import { createSegmentWriter, decodePostings, linesOf, readBlock } from './segment.js';
import { countTermsInSteps } from '../../core/search/terms.js';

// These bound the memory that indexing takes, and the longest pause, which is sorting a segment's terms.
const POSTINGS_PER_SEGMENT = 100_000;
const NOTES_PER_READ = 25;
const TERMS_PER_PAUSE = 64;
const SEGMENTS_PER_MERGE = 4;

/** What a note was indexed from. When either part changes, its postings are dead. */
export const stampOf = (entry) => entry && `${entry.text} ${entry.title}`;

const writeSegment = async (storage, notes, fill) => {
  const writer = createSegmentWriter(storage);
  try {
    await fill(writer);
    return await writer.finish(notes);
  } catch (error) {
    await writer.abandon();
    throw error;
  }
};

/** Indexes as many of `entries` as make one segment, from the first. Gives nothing if none of them could be read. */
export const buildSegment = async ({ storage, vault, pace }, entries) => {
  const notes = [];
  const postings = new Map();
  let size = 0;

  for (let start = 0; start < entries.length && size < POSTINGS_PER_SEGMENT; start += NOTES_PER_READ) {
    await pace();
    const some = entries.slice(start, start + NOTES_PER_READ);
    const bodies = await vault.readBodies(some.map(({ id }) => id));
    const unchanged = some.map((entry) => stampOf(vault.get(entry.id)) === stampOf(entry));
    for (const [index, entry] of some.entries()) {
      if (bodies[index] === undefined || !unchanged[index]) continue;
      const steps = countTermsInSteps({ title: entry.title, body: bodies[index] });
      let step;
      while (!(step = steps.next()).done) await pace();
      const { frequencies, length } = step.value;
      frequencies.forEach((frequency, term) => {
        if (!postings.get(term)?.push(notes.length, frequency)) postings.set(term, [notes.length, frequency]);
      });
      size += frequencies.size;
      notes.push([entry.id, stampOf(entry), length]);
    }
  }
  if (notes.length === 0) return undefined;

  return writeSegment(storage, notes, async (writer) => {
    for (const [index, term] of [...postings.keys()].sort().entries()) {
      const writing = writer.add(term, postings.get(term));
      if (writing || index % TERMS_PER_PAUSE === 0) await Promise.all([writing, pace()]);
    }
  });
};

/**
 * The segments that are worth merging next: one that is mostly dead, or four of about one size. So a note is rewritten
 * only a few times however large the vault grows, and a query reads few segments.
 * @param {{ segment: object, living: number }[]} parts
 */
export const chooseMerge = (parts) => {
  const stale = parts.find(({ segment, living }) => living * 2 < segment.notes.length);
  if (stale) return [stale];
  const tierOf = ({ living }) => Math.floor(Math.log2(living) / Math.log2(SEGMENTS_PER_MERGE));
  return parts
    .map((part) => parts.filter((other) => tierOf(other) === tierOf(part)))
    .find(({ length }) => length >= SEGMENTS_PER_MERGE);
};

/**
 * Joins segments into one without their dead notes, holding one block of each at a time.
 * @param {{ segment: object, slots: number[] }[]} parts a note is dead where its slot is -1
 */
export const mergeSegments = ({ storage, pace }, parts) => {
  const notes = [];
  const readers = parts.map(({ segment, slots }) => ({
    segment,
    places: slots.map((slot, place) => (slot < 0 ? -1 : notes.push(segment.notes[place]) - 1)),
    lines: [],
    nextBlock: 0,
  }));
  if (notes.length === 0) return undefined;

  return writeSegment(storage, notes, async (writer) => {
    for (let count = 0; ; count += 1) {
      let term;
      for (const reader of readers) {
        if (reader.lines.length === 0 && reader.nextBlock < reader.segment.firstTerms.length) {
          reader.lines = linesOf(await readBlock(storage, reader.segment, reader.nextBlock++)).reverse();
        }
        const next = reader.lines.at(-1)?.[0];
        if (term === undefined || next < term) term = next;
      }
      if (term === undefined) return;

      const postings = [];
      for (const { lines, places } of readers) {
        if (lines.at(-1)?.[0] === term) decodePostings(lines.pop()[1], places, postings);
      }
      const writing = postings.length > 0 && writer.add(term, postings);
      if (writing || count % TERMS_PER_PAUSE === 0) await Promise.all([writing, pace()]);
    }
  });
};
