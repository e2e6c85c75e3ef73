import { splitsPair, textEdits } from 'markdown-vault/core';

/** Past this a line is cut, since one text element that long would stall the list. */
const LONGEST_LINE = 5000;
/** Lines that share less than this are not one line reworded, and marking their words would be noise. */
const LEAST_SHARED = 0.4;

const shortened = (text) => {
  if (text.length <= LONGEST_LINE) return text;
  return `${text.slice(0, LONGEST_LINE + Number(splitsPair(text, LONGEST_LINE)))}…`;
};

/** A line as `{ text, changed }` parts, where `changed` marks the words that its twin lacks. */
export const partsOf = (line) => {
  const text = shortened(line.text);
  const edits =
    line.twin === undefined ? [] : textEdits(text, shortened(line.twin)).filter(({ from, to }) => from < to);
  const changedLength = edits.reduce((sum, { from, to }) => sum + to - from, 0);
  if (changedLength > text.length * (1 - LEAST_SHARED)) return [{ text }];

  const parts = edits.flatMap(({ from, to }, index) => [
    { text: text.slice(edits[index - 1]?.to ?? 0, from) },
    { changed: true, text: text.slice(from, to) },
  ]);
  return [...parts, { text: text.slice(edits.at(-1)?.to ?? 0) }];
};
