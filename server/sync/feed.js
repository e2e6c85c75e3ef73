import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { cursorOf, midwayCursor } from './cursors.js';
import { briefOutline, FEED_BATCH, seqOf } from '../../core/feed.js';
import { inBatches } from '../database/chunks.js';
import { prepared } from '../database/prepared.js';
import { documentOf, summaryOf } from '../documents/present.js';
import { entriesOf } from '../documents/queries.js';

const PAGE_BYTES = 2 * 1024 * 1024;
// The reply to a whole batch, with the folders that it made, fits one page.
const PAGE_ENTRIES = 2 * FEED_BATCH;

const ROW_COLUMNS = 'id kind path size updatedAt seq commitId textSeq etag deletedAt published crdtEpoch'.split(' ');

/** The two queries of a page. Devices get only the columns of a row, and the texts in the trash too. */
const queriesFor = (isDevice) => {
  const ifTextIsNeeded = (eb, [have, ownFrom, ownTo], value) => {
    const isNeeded = eb.and([
      eb('kind', '=', 'note'),
      eb('textSeq', '>', have),
      eb.or([eb('textSeq', '<=', ownFrom), eb('textSeq', '>', ownTo)]),
      ...(isDevice ? [] : [eb('deletedAt', 'is', null)]),
    ]);
    return eb.case().when(isNeeded).then(value).end();
  };
  const text = (eb) =>
    eb
      .selectFrom('contents')
      .select('bytes')
      .whereRef('entryId', '=', 'entries.id')
      .whereRef('contents.etag', '=', 'entries.etag');
  const changed = (db, vaultId, after) => entriesOf(db, vaultId).where('seq', '>', after).orderBy('seq');

  return {
    sizes: prepared((db, vaultId, after, have, ownFrom, ownTo) =>
      changed(db, vaultId, after)
        .clearSelect()
        .select((eb) => ['seq', ifTextIsNeeded(eb, [have, ownFrom, ownTo], eb.ref('size')).as('size')])
        // SQLite plans a statement anew whenever its limit is bound.
        .limit(sql.lit(PAGE_ENTRIES)),
    ),
    entries: prepared((db, vaultId, after, have, ownFrom, ownTo, last) =>
      changed(db, vaultId, after)
        .$if(isDevice, (query) =>
          query
            .clearSelect()
            .select((eb) => [
              ...ROW_COLUMNS,
              ifTextIsNeeded(eb, [have, ownFrom, ownTo], eb.ref('outline')).as('outline'),
            ]),
        )
        .select((eb) => ifTextIsNeeded(eb, [have, ownFrom, ownTo], text(eb)).as('bytes'))
        .where('seq', '<=', last)
        .limit(sql.lit(PAGE_ENTRIES)),
    ),
  };
};
const [FOR_DEVICES, FOR_OTHERS] = [true, false].map(queriesFor);

/**
 * The entries that changed after `cursor`, oldest first, up to a page's worth of bytes.
 * @param {object} request
 * @param {number} [request.have] the device holds every text up to this counter, so those are left out
 * @param {[number, number]} [request.own] so are the texts after the first counter and up to the second: it sent them
 * @param {number} [request.limit] entries, if fewer are wanted
 * @param {boolean} [request.isDevice] the page is for `asFeed`, not `asJson`
 */
export const readPage = async (app, vaultId, { cursor = '', have = 0, limit, own = [0, 0], isDevice = false }) => {
  const queries = isDevice ? FOR_DEVICES : FOR_OTHERS;
  const values = [vaultId, seqOf(cursor), have, ...own];
  const sizes = await queries.sizes(app.db, ...values);
  if (sizes.length === 0) return { entries: [], cursor, more: false };

  // One statement reads entries and texts, so they agree whatever is written meanwhile. A last page has no upper bound:
  // it must also hold an entry that has moved on since its size was read.
  const [fitting, overflow] = inBatches(sizes, PAGE_BYTES, limit);
  const entries = await queries.entries(app.db, ...values, overflow ? fitting.at(-1).seq : Number.MAX_SAFE_INTEGER);
  const unparsed = entries.filter(({ bytes, outline }) => bytes && !outline);
  await app.outlines.fill(unparsed.map((entry) => Object.assign(entry, { vaultId })));
  const more = Boolean(overflow) || entries.length === PAGE_ENTRIES;
  const last = entries.at(-1);
  if (!last) return { entries, cursor, more };
  return { entries, cursor: more ? await midwayCursor(app.db, vaultId, last) : cursorOf(last), more };
};

/** A page as the public API gives it: a changed note is a Document, and a deleted entry has `deletedAt`. */
export const asJson = ({ entries, cursor, more }) => ({
  changes: entries.map((entry) =>
    entry.bytes ? documentOf(entry) : summaryOf({ ...entry, outline: entry.outline ?? '{}' }),
  ),
  cursor,
  more,
});

const rowOf = (entry) => {
  const { id, kind, path, size, updatedAt, textSeq, bytes } = entry;
  return {
    id,
    kind,
    path,
    size,
    updatedAt,
    textSeq,
    cursor: cursorOf(entry),
    etag: entry.etag ?? undefined,
    deletedAt: entry.deletedAt ?? undefined,
    published: entry.published ? true : undefined,
    crdtEpoch: entry.crdtEpoch ?? undefined,
    // Its presence says that the note's text follows.
    outline: bytes ? briefOutline(JSON.parse(entry.outline)) : undefined,
  };
};

/** A page in the devices' format (`FEED_TYPE`), with any further fields of its first line. */
export const asFeed = ({ entries, ...fields }) => {
  const separator = `\n${randomUUID()}\n`;
  const between = Buffer.from(separator);
  const texts = entries.flatMap(({ bytes }) => (bytes ? [bytes] : []));
  // A phone's native code may end a string at a NUL, so the rare text with one travels as JSON.
  const quoted = texts.flatMap((text, at) => (text.includes(0) ? [at] : []));
  for (const at of quoted) texts[at] = Buffer.from(JSON.stringify(texts[at].toString()));
  const firstLine = Buffer.from(JSON.stringify({ ...fields, separator, quoted, rows: entries.map(rowOf) }));
  // The closing separator shows that the page arrived whole.
  return Buffer.concat([firstLine, ...texts.flatMap((text) => [between, text]), between]);
};
