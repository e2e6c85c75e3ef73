import { foldText } from './fold.js';
import { scanTerms } from './terms.js';
import { endOfRun, KIND, kindAt, stemWord } from './words.js';

// Enough to find the best place in any real note, and a bound on the work in a hostile one.
const MAX_MATCHES = 2000;
const MAX_PHRASE_GAP = 16;
// Stemming may rewrite these last letters ("happy" is "happi"). What comes before them is in every form of the word.
const REWRITTEN_ENDING = /(?<=.)(?:le?|[ei])$/;

const startsWord = (text, index) => kindAt(text, index) !== KIND.letter || kindAt(text, index - 1) !== KIND.letter;

/** Searches natively for `needle`, and asks `endOf` whether a match starts there and where it ends. */
const collect = (text, needle, endOf, ranges = []) => {
  for (let start = text.indexOf(needle); start >= 0; start = text.indexOf(needle, start + 1)) {
    const end = endOf(start);
    if (end && ranges.push([start, end]) >= MAX_MATCHES) break;
  }
  return ranges;
};

const findWord = (text, { term, text: typed, completions }) => {
  const terms = [term, ...(completions ?? [])];
  const needles = [...terms.map((stem) => stem.replace(REWRITTEN_ENDING, '')), typed];
  let needle = needles[0];
  while (!needles.every((other) => other.startsWith(needle))) needle = needle.slice(0, -1);

  return collect(text, needle, (start) => {
    if (!startsWord(text, start)) return 0;
    const end = endOfRun(text, start, KIND.letter);
    const stem = stemWord(text.slice(start, end));
    return terms.includes(stem) || (completions && stem.startsWith(typed)) ? end : 0;
  });
};

const findLiteral = (text, { term, text: typed }) => {
  const first = /^\.?[^-+#]*/.exec(term.slice(1))[0];
  return collect(text, first.replace(REWRITTEN_ENDING, '') || typed, (start) => {
    if (!startsWord(text, start)) return 0;
    const from = Math.max(start - 1, 0);
    let found = 0;
    scanTerms(text.slice(from, start + typed.length + MAX_PHRASE_GAP), (other, _, at, end) => {
      if (other === term && from + at === start) found = from + end;
    });
    return found;
  });
};

/** Where a clause matches in folded text, as `[start, end]` in order. */
export const findClause = (text, clause) => {
  if (clause.type === 'literal') return findLiteral(text, clause);
  if (kindAt(clause.term, 0) === KIND.letter) return findWord(text, clause);
  return collect(text, clause.term, (start) => start + clause.term.length);
};

/** Where a phrase is in folded text. Between its words a line break or Markdown may stand for the space. */
export const findPhrase = (text, phrase) => {
  const words = phrase.text.split(/\s+/);
  const endOf = (start) => {
    let end = start + words[0].length;
    for (const word of words.slice(1)) {
      const limit = end + MAX_PHRASE_GAP;
      do {
        if (end >= limit || kindAt(text, end) !== KIND.gap) return 0;
        end += 1;
      } while (!text.startsWith(word, end));
      end += word.length;
    }
    return startsWord(text, start) && startsWord(text, end) ? end : 0;
  };
  return collect(text, words[0], endOf);
};

/** Whether a note holds every phrase of the query, in its title or its body. */
export const hasPhrases = (query, { title, body }) => {
  if (query.phrases.length === 0) return true;
  const texts = [foldText(title), foldText(body)];
  return query.phrases.every((phrase) => texts.some((text) => findPhrase(text, phrase).length > 0));
};
