import { diffArrays } from 'diff';

import { splitsPair } from './text.js';

// Past these a comparison gives one coarse change, which is still correct.
const TIME_BUDGET_MS = 1000;
const MAX_EDITS = 2000;
const MAX_REFINED_LENGTH = 100_000;
const CONTEXT_LINES = 3;
const WORDS = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]|[\p{L}\p{N}\p{M}]{1,64}|\r\n|[^]/gu;

const linesOf = (text) => text.match(/[^\n]*\n|[^\n]+/g) ?? [];
const wordsOf = (text) => text.match(WORDS) ?? [];
const lengthOf = (parts, from, to) => parts.slice(from, to).reduce((sum, part) => sum + part.length, 0);

/** What turns the parts `a` into `b`: each change replaces `a` from `from` to `to` with the parts `insert`. */
const changesBetween = (a, b, deadline) => {
  let head = 0;
  let tail = 0;
  const shared = Math.min(a.length, b.length);
  while (head < shared && a[head] === b[head]) head += 1;
  while (head + tail < shared && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail += 1;
  const [removed, added] = [a.slice(head, a.length - tail), b.slice(head, b.length - tail)];
  if (removed.length + added.length === 0) return [];

  const timeout = deadline - Date.now();
  const comparable = removed.length > 0 && added.length > 0 && timeout > 0;
  const runs = comparable && diffArrays(removed, added, { maxEditLength: MAX_EDITS, timeout });
  if (!runs) return [{ from: head, to: a.length - tail, insert: added }];

  const changes = [];
  let at = head;
  for (const run of runs) {
    if ((run.added || run.removed) && changes.at(-1)?.to !== at) changes.push({ from: at, to: at, insert: [] });
    if (run.added) changes.at(-1).insert = changes.at(-1).insert.concat(run.value);
    else at += run.count;
    if (run.removed) changes.at(-1).to = at;
  }
  return changes;
};

/** The text of `parts` from `from` to `to`, with `changes` made. */
const applied = (parts, from, to, changes) => {
  let text = '';
  let at = from;
  for (const change of changes) {
    text += parts.slice(at, change.from).join('') + change.insert.join('');
    at = change.to;
  }
  return text + parts.slice(at, to).join('');
};

/** Merges at one grain. Changes that overlap or touch form a region, which `settle` decides when its sides differ. */
const mergeParts = ([base, mine, theirs], deadline, settle) => {
  const changes = [mine, theirs]
    .flatMap((parts, side) => changesBetween(base, parts, deadline).map((change) => ({ ...change, side })))
    .sort((a, b) => a.from - b.from);

  const regions = [];
  for (const change of changes) {
    if (regions.length === 0 || change.from > regions.at(-1).to)
      regions.push({ from: change.from, to: 0, sides: [[], []] });
    const region = regions.at(-1);
    region.to = Math.max(region.to, change.to);
    region.sides[change.side].push(change);
  }

  const settled = regions.map(({ from, to, sides }) => {
    const [original, ours, others] = [[], ...sides].map((made) => applied(base, from, to, made));
    if (ours === original || ours === others) return { from, to, insert: [others] };
    return { from, to, insert: [others === original ? ours : settle(original, ours, others)] };
  });
  return applied(base, 0, base.length, settled);
};

const mergeWords = (texts, deadline) => {
  if (texts.some(({ length }) => length > MAX_REFINED_LENGTH)) return undefined;
  let clean = true;
  const text = mergeParts(texts.map(wordsOf), deadline, () => {
    clean = false;
  });
  return clean ? text : undefined;
};

/**
 * Joins two edits of one text, line by line and then word by word. Where both changed the same words, both versions
 * of those lines are kept, between conflict markers unless `marked` is false, and `clean` is false.
 * @returns {{ text: string, clean: boolean }}
 */
export const mergeTexts = (base, mine, theirs, { marked = true } = {}) => {
  const deadline = Date.now() + TIME_BUDGET_MS;
  const lineEnd = mine.includes('\r\n') ? '\r\n' : '\n';
  const ended = (text) => (text === '' || text.endsWith('\n') ? text : text + lineEnd);
  let clean = true;

  const text = mergeParts([base, mine, theirs].map(linesOf), deadline, (original, ours, others) => {
    const merged = mergeWords([original, ours, others], deadline);
    clean &&= merged !== undefined;
    if (!marked) return merged ?? ended(ours) + others;
    return merged ?? ['<<<<<<< mine', ours, '=======', others, '>>>>>>> theirs'].map(ended).join('');
  });
  return { text, clean };
};

/**
 * How `b` differs from `a`, as hunks of changed lines with three lines of context. Lines count from 1.
 * @returns {{ oldStart: number, newStart: number, lines: { kind: 'same' | 'removed' | 'added', text: string }[] }[]}
 */
export const compareTexts = (a, b) => {
  const old = linesOf(a);
  const changes = changesBetween(old, linesOf(b), Date.now() + TIME_BUDGET_MS);
  const hunks = [];
  const add = (kind, lines) =>
    lines.forEach((line) => hunks.at(-1).lines.push({ kind, text: line.replace(/\r?\n$/, '') }));
  let shown = 0;
  let growth = 0;

  changes.forEach(({ from, to, insert }, index) => {
    const first = Math.max(from - CONTEXT_LINES, shown);
    if (index === 0 || first > shown) hunks.push({ oldStart: first + 1, newStart: first + growth + 1, lines: [] });
    shown = Math.min(to + CONTEXT_LINES, changes[index + 1]?.from ?? old.length);
    growth += insert.length - (to - from);
    add('same', old.slice(first, from));
    add('removed', old.slice(from, to));
    add('added', insert);
    add('same', old.slice(to, shown));
  });
  return hunks;
};

/** Changes between parts, as edits of the text that starts at `offset`. */
const editsBetween = (a, b, offset, deadline) => {
  let part = 0;
  let at = offset;
  return changesBetween(a, b, deadline).map((change) => {
    const from = at + lengthOf(a, part, change.from);
    [part, at] = [change.to, from + lengthOf(a, change.from, change.to)];
    return { from, to: at, insert: change.insert.join('') };
  });
};

const narrowed = (text, { from, to, insert }) => {
  let head = 0;
  let tail = 0;
  const shared = Math.min(to - from, insert.length);
  while (head < shared && text[from + head] === insert[head]) head += 1;
  if (splitsPair(insert, head)) head -= 1;
  while (head + tail < shared && text[to - 1 - tail] === insert[insert.length - 1 - tail]) tail += 1;
  if (splitsPair(insert, insert.length - tail)) tail -= 1;
  return { from: from + head, to: to - tail, insert: insert.slice(head, insert.length - tail) };
};

/**
 * Small edits that turn `a` into `b`, in order. Every offset is in `a`, and none splits a surrogate pair.
 * @returns {{ from: number, to: number, insert: string }[]}
 */
export const textEdits = (a, b) => {
  const deadline = Date.now() + TIME_BUDGET_MS;
  const refined = ({ from, to, insert }) =>
    to - from + insert.length > MAX_REFINED_LENGTH
      ? { from, to, insert }
      : editsBetween(wordsOf(a.slice(from, to)), wordsOf(insert), from, deadline);
  return editsBetween(linesOf(a), linesOf(b), 0, deadline)
    .flatMap(refined)
    .map((edit) => narrowed(a, edit));
};
