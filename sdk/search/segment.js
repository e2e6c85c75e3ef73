import { TERMS_VERSION } from '../../core/search/terms.js';

/*
 * A device's index is a few segments, which are written once and never changed. A segment is a head and its blocks:
 *
 *   head/<id>       { version, notes: [[note id, stamp, length]], firstTerms: [the first term of each block] }
 *   block/<id>/<n>  a line for each term, in order: the term, a tab, and its postings
 *
 * A posting is the step from the previous note's place in `notes`, then a dot and the frequency if that is not 1, in
 * base 36. The head is written last and removed first, so a segment is either whole or not there.
 */
export const HEADS = 'head/';
export const BLOCKS = 'block/';
const BLOCK_LENGTH = 16_384;
const BLOCKS_PER_WRITE = 8;
const RADIX = 36;

/** A segment is missing a block: another tab has merged it away, or the storage was damaged. */
export class BrokenSegment extends Error {
  constructor(segment) {
    super('A part of the search index is missing.');
    this.segment = segment;
  }
}

const blockKey = (id, number) => `${BLOCKS}${id}/${number}`;

const encodePostings = (postings) => {
  const parts = [];
  for (let index = 0, previous = 0; index < postings.length; previous = postings[index], index += 2) {
    const step = (postings[index] - previous).toString(RADIX);
    parts.push(postings[index + 1] === 1 ? step : `${step}.${postings[index + 1].toString(RADIX)}`);
  }
  return parts.join(' ');
};

/** Adds a line's postings to `postings`, with each note's place turned into `slots[place]`. Slot -1 is left out. */
export const decodePostings = (encoded, slots, postings) => {
  let place = 0;
  for (const part of encoded.split(' ')) {
    const dot = part.indexOf('.');
    place += parseInt(part, RADIX);
    if (slots[place] >= 0) postings.push(slots[place], dot < 0 ? 1 : parseInt(part.slice(dot + 1), RADIX));
  }
};

/** When a segment was begun, in milliseconds, from the key of one of its blocks. */
export const originOfBlock = (key) => {
  const [, id] = key.split('/');
  return { id, time: parseInt(id, RADIX) };
};

/** Writes a segment term by term, in order. */
export const createSegmentWriter = (storage) => {
  const id = `${Date.now().toString(RADIX)}-${Math.random().toString(RADIX).slice(2)}`;
  const firstTerms = [];
  let block = '';
  let unwritten = [];

  const endBlock = () => {
    if (block) unwritten.push([blockKey(id, firstTerms.length - 1), block]);
    block = '';
  };
  const flush = async () => {
    await storage.write(unwritten);
    unwritten = [];
  };

  return {
    /** Returns a promise to wait for when it has begun a write. */
    add(term, postings) {
      if (!block) firstTerms.push(term);
      block += `\n${term}\t${encodePostings(postings)}`;
      if (block.length >= BLOCK_LENGTH) endBlock();
      return unwritten.length >= BLOCKS_PER_WRITE ? flush() : undefined;
    },
    async finish(notes) {
      endBlock();
      await flush();
      await storage.write([[HEADS + id, JSON.stringify({ version: TERMS_VERSION, notes, firstTerms })]]);
      return { id, notes, firstTerms };
    },
    /** Frees the room that a failed write took. */
    abandon: () => removeSegment(storage, { id, firstTerms }),
  };
};

/** The segment that a stored head describes, unless it is unreadable or of another version. */
export const parseHead = (key, text) => {
  try {
    const { version, notes, firstTerms } = JSON.parse(text);
    return version === TERMS_VERSION ? { id: key.slice(HEADS.length), notes, firstTerms } : undefined;
  } catch {
    return undefined;
  }
};

export const removeSegment = async (storage, { id, firstTerms }) => {
  await storage.remove([HEADS + id]);
  await storage.remove(firstTerms.map((_, number) => blockKey(id, number)));
};

/** A block's text. */
export const readBlock = async (storage, segment, number) => {
  const [block] = await storage.read([blockKey(segment.id, number)]);
  if (!block?.startsWith(`\n${segment.firstTerms[number]}\t`)) throw new BrokenSegment(segment);
  return block;
};

/** A block's lines, as `[term, encoded postings]`. */
export const linesOf = (block) =>
  block
    .slice(1)
    .split('\n')
    .map((line) => line.split('\t'));

/** The postings of the lines that start with `prefix`, up to about `most`. A term and a tab select that term alone. */
export const readPostings = async (storage, segment, { prefix, most, slots }) => {
  const { firstTerms } = segment;
  const first = Math.max(
    firstTerms.findLastIndex((term) => `${term}\t` <= prefix),
    0,
  );
  const limit = most * 2;
  const found = [];
  for (let number = first; number < firstTerms.length && found.length < limit; number += 1) {
    if (number > first && !firstTerms[number].startsWith(prefix)) break;
    const block = await readBlock(storage, segment, number);
    for (let at = block.indexOf(`\n${prefix}`); at >= 0 && found.length < limit && block.startsWith(prefix, at + 1);) {
      const end = block.indexOf('\n', at + 1);
      decodePostings(block.slice(block.indexOf('\t', at) + 1, end < 0 ? undefined : end), slots, found);
      at = end;
    }
  }
  return found;
};
