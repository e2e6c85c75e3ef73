import { parseJson } from '../json.js';

const PART_CHANGES = 128;

/**
 * A long queue is stored in `parts`, each `{ token, changes }`, and only its end in the outbox's own record. So a save
 * costs little however much is queued before it.
 */
export const EMPTY_OUTBOX = { changes: [], parts: [], conflicts: [], aliases: [], order: 0 };

export const partTokensOf = ({ parts }) => parts.map(({ token }) => token);

/** Stores an outbox through `put`, keeping the parts that have not changed. */
export const writeOutbox = (outbox, put) => {
  const { changes } = outbox;
  const startingWith = new Map(outbox.parts.map((part) => [part.changes[0], part]));
  const parts = [];
  let loose = [];
  const seal = () => {
    if (loose.length > 0) parts.push({ token: put(loose), changes: loose });
    loose = [];
  };
  for (let at = 0; at < changes.length;) {
    const part = startingWith.get(changes[at]);
    if (part?.changes.every((change, nth) => change === changes[at + nth])) {
      seal();
      parts.push(part);
      at += part.changes.length;
    } else if (loose.push(changes[at++]) === PART_CHANGES) seal();
  }
  return { outbox: { ...outbox, parts }, token: put({ ...outbox, changes: loose, parts: partTokensOf({ parts }) }) };
};

/**
 * The outbox behind a token, taking from `known` the parts that it shares.
 * @returns {Promise<{ outbox: object } | { unreadable: [token: string, json: string][] }>}
 */
export const readOutbox = async (readBlobs, token, known = EMPTY_OUTBOX) => {
  if (!token) return { outbox: EMPTY_OUTBOX };
  const [json = ''] = await readBlobs([token]);
  const record = parseJson(json, ({ changes, parts, conflicts }) => [changes, parts, conflicts].every(Array.isArray));
  if (!record) return { unreadable: [[token, json]] };

  const jsons = await readBlobs(record.parts);
  const parts = record.parts.map(
    (name, at) =>
      known.parts.find((part) => part.token === name) ?? {
        token: name,
        changes: parseJson(jsons[at], Array.isArray),
      },
  );
  if (parts.some(({ changes }) => !changes))
    return { unreadable: [[token, json], ...record.parts.map((name, at) => [name, jsons[at] ?? ''])] };
  return { outbox: { ...record, parts, changes: [...parts, record].flatMap(({ changes }) => changes) } };
};
