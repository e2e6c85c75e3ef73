import { compareTexts } from 'markdown-vault/core';

/** The k-th removed line of a run is taken to have become the k-th added line after it. */
const pairUp = (lines) => {
  let removed = [];
  let paired = 0;
  for (const line of lines) {
    if (line.kind === 'added' && paired < removed.length) {
      line.twin = removed[paired].text;
      removed[paired++].twin = line.text;
    } else if (line.kind === 'removed' && paired === 0) {
      removed.push(line);
    } else {
      [removed, paired] = [line.kind === 'removed' ? [line] : [], 0];
    }
  }
  return lines;
};

/** The differences of two texts as list rows: `{ kind: 'hunk', line }` and `{ kind, text, twin }` for each line. */
export const rowsOf = (before, after) =>
  compareTexts(before, after).flatMap(({ lines, oldStart }) => [{ kind: 'hunk', line: oldStart }, ...pairUp(lines)]);
