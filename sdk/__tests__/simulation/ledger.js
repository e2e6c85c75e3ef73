/** Who typed which text, from which others, and which texts the vault therefore still owes. */
export const createLedger = () => {
  const texts = new Map();
  let lines = 0;

  const of = (text) => texts.get(text) ?? texts.set(text, { parents: new Set(), authors: new Set() }).get(text);

  const descends = (text, ancestor, seen = new Set()) =>
    text === ancestor ||
    (!seen.has(text) && seen.add(text) && [...of(text).parents].some((parent) => descends(parent, ancestor, seen)));

  return {
    newLine: () => `line ${(lines += 1)}\n`,

    /** The device typed `text` from `parents`. Its own among them, and the one that it `displaces`, are replaced. */
    typed(device, text, parents, displaces) {
      of(text).authors.add(device);
      for (const parent of parents) of(text).parents.add(parent);
      for (const earlier of [...parents, displaces]) if (of(earlier).authors.has(device)) of(earlier).isExcused = true;
    },
    saved: (text) => (of(text).isSaved = true),
    excuse: (text) => (of(text).isExcused = true),
    /** Someone who saw this text in the trash asked for its note to be erased. */
    condemn: (text) => Object.assign(of(text), { isCondemned: true, isExcused: true }),
    isCondemned: (text) => Boolean(of(text).isCondemned),

    /** Whether `text` is `ancestor`, or was typed from it over any number of edits. */
    descends,
    isKnown: (text) => of(text).authors.size > 0,
    hasOneAuthor: (text) => of(text).authors.size === 1,
    owed: () => [...texts].filter(([, { isSaved, isExcused }]) => isSaved && !isExcused).map(([text]) => text),
  };
};
