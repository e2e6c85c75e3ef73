import { mkdirSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';

import Database from 'better-sqlite3';

import { countTerms, TERMS_VERSION } from '../../core/search/terms.js';

/*
 * One vault's keyword index. Core makes the terms and ranks, and FTS5 keeps the posting lists. A note's row holds each
 * of its terms once, as `term!frequency`, so FTS5 stores no positions and a term's postings are one range of its
 * vocabulary.
 */
const SCHEMA = `
  create virtual table terms using fts5(
    text, content='', contentless_delete=1, detail=none, tokenize="ascii tokenchars '!=+#.-'"
  );
  create virtual table postings using fts5vocab(terms, instance);
  create table notes (slot integer primary key, id text not null unique, seq integer not null, facts text);
  create index notes_seq on notes (seq);
  create table cursor (seq integer not null, headSeq integer not null, commitId text);
  insert into cursor values (0, 0, null);
  pragma user_version = ${TERMS_VERSION};`;
const BEFORE_FREQUENCY = '!';
const LAST_CHARACTER = '\u{10ffff}';
const CACHE_KIB = 2000;

const connect = (file, options) => {
  const sqlite = new Database(file, options);
  try {
    sqlite.pragma('journal_mode = WAL');
    // A power cut may take back the last batch, but the cursor goes back with it.
    sqlite.pragma('synchronous = NORMAL');
    sqlite.pragma('secure_delete = ON');
    sqlite.pragma(`cache_size = -${CACHE_KIB}`);
    return sqlite;
  } catch (error) {
    sqlite.close();
    throw error;
  }
};

/** Whether an error says that the file is not a whole index of this version, so that it must be built again. */
export const isDamage = (error) => /^SQLITE_(?:CORRUPT|NOTADB|ERROR|CANTOPEN|IOERR_SHORT_READ)/.test(error.code);

export const removeIndexFile = (file) => ['-wal', '-shm', ''].forEach((end) => rmSync(file + end, { force: true }));

/**
 * Indexes a run of the change feed in one transaction. It does nothing if the file is no longer at `after`.
 * @param {object} batch
 * @param {string} batch.file
 * @param {number} batch.after the counter that the run follows
 * @param {{ seq: number, commitId: string }} batch.head the vault's once the run was read. The run lacks the entries that
 *   commits up to there took further down the feed, so the index holds only while those are in the vault's history.
 * @param {{ id: string, seq: number, isErased: boolean, note?: { title: string, path: string,
 *   tags: string[], bytes: Uint8Array } }[]} batch.changes without `note`, an entry that is not or no longer searchable
 */
export const writeChanges = ({ file, after, head, changes }) => {
  const sqlite = connect(file, { fileMustExist: true });
  const write = () => {
    if (sqlite.prepare('select seq from cursor').pluck().get() !== after) return;
    const find = sqlite.prepare('select slot from notes where id = ?').pluck();
    const keep = sqlite.prepare('replace into notes values (?, ?, ?, ?)');
    const removeTerms = sqlite.prepare('delete from terms where rowid = ?');
    const addTerms = sqlite.prepare('insert into terms (rowid, text) values (?, ?)');

    for (const { id, seq, note } of changes) {
      const known = find.get(id);
      if (known) removeTerms.run(BigInt(known));
      if (known && !note) keep.run(known, id, seq, null);
      if (!note) continue;

      const { title, path, tags, bytes } = note;
      const body = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString();
      const { frequencies, length } = countTerms({ title, body });
      let text = '';
      frequencies.forEach((frequency, term) => (text += `${term}${BEFORE_FREQUENCY}${frequency} `));
      const { lastInsertRowid: slot } = keep.run(known ?? null, id, seq, JSON.stringify({ id, length, path, tags }));
      addTerms.run(BigInt(slot), text);
    }
    // A delete only marks a row, and its words stay in the file until the lists are merged.
    const erases = changes.some(({ id, isErased }) => isErased && find.get(id));
    if (erases) sqlite.exec("insert into terms (terms) values ('optimize')");
    const moveCursor = sqlite.prepare('update cursor set seq = ?, headSeq = ?, commitId = ?');
    moveCursor.run(changes.at(-1).seq, head.seq, head.commitId);
  };
  try {
    sqlite.transaction(write).immediate();
  } finally {
    sqlite.close();
  }
};

const readIndex = (sqlite) => {
  const readCursor = sqlite.prepare('select seq, headSeq, commitId from cursor');
  const changedNotes = sqlite.prepare('select slot, facts from notes where seq > ? order by slot');
  const range = sqlite.prepare(
    `select term, json_group_array(doc) as slots
     from (select term, doc from postings where term >= ? and term <= ? order by term limit ?) group by term`,
  );

  const postingsFrom = (start, most) => {
    const postings = [];
    for (const { term, slots } of range.all(start, start + LAST_CHARACTER, most)) {
      const frequency = Number(term.slice(term.lastIndexOf(BEFORE_FREQUENCY) + 1));
      for (const slot of JSON.parse(slots)) postings.push(slot, frequency);
    }
    return postings;
  };

  const index = {
    notes: [],
    count: 0,
    totalLength: 0,
    cursor: { seq: 0, headSeq: 0, commitId: null },
    postings: (term) => postingsFrom(term + BEFORE_FREQUENCY, -1),
    prefixPostings: postingsFrom,
    /** Takes in what has been written since the last call. */
    refresh: sqlite.transaction(() => {
      for (const { slot, facts } of changedNotes.iterate(index.cursor.seq)) {
        const [before, note] = [index.notes[slot], facts ? JSON.parse(facts) : undefined];
        index.count += Number(Boolean(note)) - Number(Boolean(before));
        index.totalLength += (note?.length ?? 0) - (before?.length ?? 0);
        index.notes[slot] = note;
      }
      index.cursor = readCursor.get();
    }),
    close: () => sqlite.close(),
  };
  index.refresh();
  return index;
};

/**
 * Opens an index for ranking, and creates it if there is none.
 * @returns {import('../../core/search/rank.js').SearchIndex & { cursor: object, refresh: Function, close: Function }}
 */
export const openIndexFile = (file) => {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const sqlite = connect(file);
  // On a file of another version this fails, as its tables exist, and that counts as damage.
  const create = () => sqlite.pragma('user_version', { simple: true }) === TERMS_VERSION || sqlite.exec(SCHEMA);
  try {
    sqlite.transaction(create).immediate();
    return readIndex(sqlite);
  } catch (error) {
    sqlite.close();
    throw error;
  }
};
