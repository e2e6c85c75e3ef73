import { randomUUID } from 'node:crypto';

import { cursorOf } from './cursors.js';
import { seqOf } from '../../core/feed.js';
import { inBatches } from '../database/chunks.js';
import { documentOf, summaryOf } from '../documents/present.js';
import { entriesOf } from '../documents/queries.js';

const PAGE_BYTES = 2 * 1024 * 1024;
const PAGE_ENTRIES = 1000;

/**
 * The entries that changed after `cursor`, oldest first, up to a page's worth of bytes.
 * @param {object} request
 * @param {number} [request.have] the device holds every text up to this counter, so those are left out
 * @param {[number, number]} [request.own] so are the texts after the first counter and up to the second: it sent them
 * @param {boolean} [request.withTrash] deleted notes bring their text too
 */
export const readPage = async (app, vaultId, { cursor = '', have = 0, own = [0, 0], withTrash = false }) => {
  const needsText = (eb) =>
    eb.and([
      eb('kind', '=', 'note'),
      eb('textSeq', '>', have),
      eb.or([eb('textSeq', '<=', own[0]), eb('textSeq', '>', own[1])]),
      ...(withTrash ? [] : [eb('deletedAt', 'is', null)]),
    ]);
  const text = (eb) =>
    eb
      .selectFrom('contents')
      .select('bytes')
      .whereRef('entryId', '=', 'entries.id')
      .whereRef('contents.etag', '=', 'entries.etag');
  const changed = entriesOf(app.db, vaultId).where('seq', '>', seqOf(cursor)).orderBy('seq');

  const sizes = await changed
    .clearSelect()
    .select((eb) => eb.case().when(needsText(eb)).then(eb.ref('size')).else(0).end().as('size'))
    .limit(PAGE_ENTRIES)
    .execute();
  if (sizes.length === 0) return { entries: [], cursor, more: false };

  // One statement reads entries and texts, so they agree whatever is written meanwhile.
  const [fitting, overflow] = inBatches(sizes, PAGE_BYTES);
  const limit = overflow ? fitting.length : PAGE_ENTRIES;
  const entries = await changed
    .select((eb) => eb.case().when(needsText(eb)).then(text(eb)).end().as('bytes'))
    .limit(limit)
    .execute();
  await app.outlines.fill(entries.filter(({ bytes }) => bytes));
  return { entries, cursor: entries.length ? cursorOf(entries.at(-1)) : cursor, more: entries.length === limit };
};

/** A page as the public API gives it: a changed note is a Document, and a deleted entry has `deletedAt`. */
export const asJson = ({ entries, cursor, more }) => ({
  changes: entries.map((entry) =>
    entry.bytes ? documentOf(entry) : summaryOf({ ...entry, outline: entry.outline ?? '{}' }),
  ),
  cursor,
  more,
});

const orNothing = (list) => (list?.length ? list : undefined);

const rowOf = (entry) => {
  const { id, kind, path, size, updatedAt, textSeq, bytes } = entry;
  const outline = bytes ? JSON.parse(entry.outline) : {};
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
    outline: bytes
      ? {
          title: outline.title ?? undefined,
          tags: orNothing(outline.tags),
          aliases: orNothing(outline.aliases),
          links: orNothing(outline.links),
        }
      : undefined,
  };
};

/** A page in the devices' format (`FEED_TYPE`), with any further fields of its first line. */
export const asFeed = ({ entries, ...fields }) => {
  const separator = `\n${randomUUID()}\n`;
  const between = Buffer.from(separator);
  const firstLine = Buffer.from(JSON.stringify({ ...fields, separator, rows: entries.map(rowOf) }));
  // The closing separator shows that the page arrived whole.
  return Buffer.concat([firstLine, ...entries.flatMap(({ bytes }) => (bytes ? [between, bytes] : [])), between]);
};
