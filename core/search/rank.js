import { hasFilters, passesFilters } from './query.js';

/**
 * What ranking needs from an index, on the server or on a device.
 * @typedef {object} SearchIndex
 * @property {({ id: string, length: number, path: string, tags: string[] } | undefined)[]} notes by slot, with gaps
 * @property {number} count how many notes there are
 * @property {number} totalLength the sum of their lengths
 * @property {(term: string) => Promise<number[]> | number[]} postings slot, frequency, slot, frequency and so on
 * @property {(prefix: string, most: number) => Promise<number[]> | number[]} prefixPostings the same for the terms that
 *   start with `prefix`, stopping near `most` postings
 */

// BM25's usual constants.
const SATURATION = 1.2;
const LENGTH_EFFECT = 0.75;
// A note with the word as typed comes before one where it only starts a longer word.
const COMPLETION_WEIGHT = 0.5;
const MAX_PREFIX_POSTINGS = 10_000;

const rarity = (holders, count) => Math.log(1 + (count - holders + 0.5) / (holders + 0.5));

/** Posting lists as one frequency per living note. */
const tally = (lists, notes) => {
  const frequencies = new Uint32Array(notes.length);
  const slots = [];
  for (const list of lists) {
    for (let index = 0; index < list.length; index += 2) {
      const slot = list[index];
      if (notes[slot] === undefined) continue;
      if (frequencies[slot] === 0) slots.push(slot);
      frequencies[slot] += list[index + 1];
    }
  }
  return { slots, frequencies };
};

const readPostings = async (query, index) => {
  const terms = new Set([
    ...query.clauses.flatMap(({ term, needs = [], completions = [] }) => [term, ...needs, ...completions]),
    ...query.phrases.flatMap((phrase) => phrase.terms),
  ]);
  const typed = query.clauses.find(({ completions }) => completions);
  const [prefixed, ...lists] = await Promise.all([
    typed ? index.prefixPostings(typed.text, MAX_PREFIX_POSTINGS) : [],
    ...[...terms].map((term) => index.postings(term)),
  ]);
  return { prefixed, postings: new Map([...terms].map((term, position) => [term, lists[position]])) };
};

/** Pops the best slot each time it is called. A heap, because few of thousands of matches are ever wanted. */
const createBestFirst = (slots, scores) => {
  const isBetter = (a, b) =>
    scores[slots[a]] > scores[slots[b]] || (scores[slots[a]] === scores[slots[b]] && slots[a] > slots[b]);
  const sink = (from) => {
    for (let parent = from, child; (child = parent * 2 + 1) < slots.length; parent = child) {
      if (child + 1 < slots.length && isBetter(child + 1, child)) child += 1;
      if (!isBetter(child, parent)) return;
      const slot = slots[parent];
      slots[parent] = slots[child];
      slots[child] = slot;
    }
  };
  for (let index = slots.length >> 1; index >= 0; index -= 1) sink(index);
  return () => {
    const [best] = slots;
    const last = slots.pop();
    if (slots.length > 0) slots[0] = last;
    sink(0);
    return best;
  };
};

/**
 * Scores notes with BM25. A hit holds the words of the query's phrases, but only its text can tell in what order.
 * @param {import('./query.js').Query} query
 * @param {SearchIndex} index
 * @returns {Promise<{ weights: Map<string, number>, take: (count: number) => { id: string, score: number }[] }>}
 *   the rarity of each term, and a function that gives the next best hits
 */
export const rankNotes = async (query, index) => {
  const { prefixed, postings } = await readPostings(query, index);
  const { notes, count, totalLength } = index;
  const holdersOf = (term) => tally([postings.get(term)], notes);
  const lengthFactor = (SATURATION * LENGTH_EFFECT * count) / (totalLength || 1);
  const strength = (frequency, slot) =>
    (frequency * (SATURATION + 1)) / (frequency + SATURATION * (1 - LENGTH_EFFECT) + lengthFactor * notes[slot].length);

  const scores = new Float64Array(notes.length);
  const weights = new Map();
  let slots = [];
  for (const { term, weight, needs = [], completions } of query.clauses) {
    const exact = holdersOf(term);
    const loose = completions && tally([prefixed, ...completions.map((other) => postings.get(other))], notes);
    const required = needs.map(holdersOf);
    const add = (slot, score) => {
      if (required.length > 0 && required.some(({ frequencies }) => frequencies[slot] === 0)) return;
      if (scores[slot] === 0) slots.push(slot);
      scores[slot] += weight * score;
    };

    const exactRarity = rarity(exact.slots.length, count);
    weights.set(term, exactRarity);
    for (const slot of exact.slots) add(slot, exactRarity * strength(exact.frequencies[slot], slot));
    if (!loose) continue;
    const looseRarity = COMPLETION_WEIGHT * Math.min(rarity(loose.slots.length, count), exactRarity);
    for (const slot of loose.slots) {
      if (exact.frequencies[slot] === 0) add(slot, looseRarity * strength(loose.frequencies[slot], slot));
    }
  }

  if (hasFilters(query)) {
    const candidates = query.clauses.length > 0 ? slots : [...notes.keys()];
    slots = candidates.filter((slot) => notes[slot] && passesFilters(query, notes[slot]));
  }
  for (const term of new Set(query.phrases.flatMap((phrase) => phrase.terms))) {
    const { frequencies } = holdersOf(term);
    slots = slots.filter((slot) => frequencies[slot] > 0);
  }

  const nextSlot = createBestFirst(slots, scores);
  const take = (wanted) =>
    Array.from({ length: Math.min(wanted, slots.length) }, nextSlot)
      .filter((slot) => notes[slot])
      .map((slot) => ({ id: notes[slot].id, score: scores[slot] }));
  return { weights, take };
};
