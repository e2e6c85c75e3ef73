import * as Y from 'yjs';

import { applyEdits, captureUpdate, liveText } from '../../core/live.js';
import { mergeTexts, textEdits } from '../../core/merge.js';

/** Joins two edits of `base` with no conflict markers: where both changed the same words, the new words of both stay. */
export const weave = (base, mine, theirs) => {
  if (theirs === base) return mine;
  const merged = mergeTexts(base, mine, theirs);
  if (merged.clean) return merged.text;

  const doc = new Y.Doc();
  const start = captureUpdate(doc, () => liveText(doc).insert(0, base));
  for (const text of [mine, theirs]) {
    const side = new Y.Doc();
    if (start) Y.applyUpdate(side, start);
    applyEdits(side, textEdits(base, text));
    Y.applyUpdate(doc, Y.encodeStateAsUpdate(side));
  }
  return liveText(doc).toString();
};
