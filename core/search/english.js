import { stemWord } from './words.js';

const STOP_WORDS = new Set(
  `a about am an and any are as at be been being but by can could d did do does for from had has have he her him his how
  i if in into is it its ll m me my of on or our re s she should so some t than that the their them then there these
  they this those to us ve was we were what when where which who whom whose why will with would you your`.split(/\s+/),
);

const ENDINGS = `able ably al ally ance ant ate ated ating ation ational ative ator ed ement ence ent er ful fully ible
  ical ically ies ility ing ion ism ity ive ization ize ized izing ly ment ness ous ously y`.split(/\s+/);
const MIN_STEM_LENGTH = 3;

/** Whether a folded word says nothing about a question's subject. Such words are indexed, but asked for only alone. */
export const isStopWord = (word) => STOP_WORDS.has(word);

/**
 * The stems that a half-typed word has already run past: "runni" may become "running", whose stem "run" no prefix
 * search would find.
 */
export const stemsBehind = (typed) => {
  const stems = new Set();
  for (const ending of ENDINGS) {
    for (let overlap = 0; overlap < ending.length; overlap += 1) {
      if (typed.endsWith(ending.slice(0, overlap))) stems.add(stemWord(typed + ending.slice(overlap)));
    }
  }
  return [...stems].filter((stem) => stem.length >= MIN_STEM_LENGTH && !stem.startsWith(typed));
};
