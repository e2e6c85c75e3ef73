import { embedRange, readBody, readNotes, readPassages, readRange } from './passages.js';
import { createScorer, CUT_OFF, inContext, meaningOf } from './scoring.js';
import { dot, restore } from './vectors.js';
import { hasFilters, hasPhrases, snippetOf } from '../../core/search/index.js';

/** How many notes meaning and keywords each put forward, at least. */
const CANDIDATES = 30;
/** How many windows are read besides each candidate's best. */
const WINDOWS_READ = 150;
/** The first keyword hits are read more fully, since an exact word can stand in a window that means something else. */
const LEADING_HITS = 3;
const WINDOWS_OF_A_LEADING_HIT = 60;
/** The note at this rank by meaning stands for the crowd. */
const CROWD_RANK = 10;
/** Once something is relevant, what scores this share of the best is shown too. */
const NEAR_THE_BEST = 0.5;

const descending = (field) => (a, b) => b[field] - a[field];

/** The windows whose text is worth reading: each note's closest, more of the leading hits, and the best of the rest. */
const chooseWindows = (windowsByNote, leading, scorer) => {
  const chosen = [];
  const rest = [];
  for (const [docId, windows] of windowsByNote) {
    const sure = leading.includes(docId) ? WINDOWS_OF_A_LEADING_HIT : 1;
    chosen.push(...windows.slice(0, sure));
    rest.push(...windows.slice(sure, sure + WINDOWS_READ));
  }
  const hoped = rest.map((window) => ({ ...window, hope: scorer.scoreOf({ ...window, coverage: 0 }) }));
  return [...chosen, ...hoped.sort(descending('hope')).slice(0, WINDOWS_READ)];
};

/** Finds passages by meaning and keywords together. The caller has checked access. */
export const createRetriever = (app, embedder, indexes) => {
  const { db } = app;

  /** Where the query's words meet, in a leading hit that is too long to read whole or still to be embedded. */
  const readKeywordPassage = async (note, { query, weights, vector }, meaningHere) => {
    const body = await readBody(db, note);
    const { passage: range } = snippetOf(body, query, { weights });
    const passages = await (note.complete ? readRange(db, note, body, range) : embedRange(embedder, note, body, range));
    return passages.map((passage) => ({
      ...passage,
      docId: note.docId,
      meaning: meaningHere(dot(vector, restore(passage.vector))),
    }));
  };

  /**
   * The passages that answer a query, best first, or none when nothing reaches the cut-off.
   * @param {object} query from `parseQuery`
   * @returns {Promise<{ weights: Map<string, number>, passages: { docId: string, title: string, path: string,
   *   text: string, start: number, chunk: { text: string }, score: number }[] }>} the first `score` is its relevance
   */
  return async (vault, query, limit = CANDIDATES) => {
    if (query.clauses.length === 0) return { passages: [], weights: new Map() };
    const wanted = Math.max(limit, CANDIDATES);
    const [scale, { vector, fluency }, { hits, weights, allows }, index] = await Promise.all([
      embedder.load(),
      embedder.embedQuery(query.text),
      app.keywords.rank(vault.id, query, wanted * 10),
      indexes.of(vault.id),
    ]);
    const bm25 = new Map(hits.map(({ docId, score }) => [docId, score]));

    const nearest = index.nearest(vector, wanted, hasFilters(query) ? allows : undefined);
    const scorer = createScorer(query, {
      weights,
      fluency,
      notes: vault.documentCount,
      noise: meaningOf(index.noiseOf(scale.decoys), scale),
      crowd: meaningOf(nearest[CROWD_RANK - 1]?.similarity ?? scale.unrelated, scale),
    });

    const candidates = [...hits.slice(0, wanted), ...nearest];
    const notes = await readNotes(db, vault.id, [...new Set(candidates.map(({ docId }) => docId))]);
    const leading = hits.slice(0, LEADING_HITS).map(({ docId }) => docId);

    const windowsByNote = new Map();
    const meaningIn = new Map();
    for (const docId of notes.keys()) {
      const centre = index.centreOf(docId);
      const ofNote = centre && dot(vector, centre);
      const meaningHere = (similarity) => meaningOf(inContext(similarity, ofNote), scale);
      meaningIn.set(docId, meaningHere);
      const windows = index.windowsOf(docId, vector).sort(descending('similarity'));
      for (const window of windows)
        Object.assign(window, { meaning: meaningHere(window.similarity), bm25: bm25.get(docId) ?? 0 });
      windowsByNote.set(docId, windows);
    }
    const isUnread = ({ docId, complete }) => !complete || windowsByNote.get(docId).length > WINDOWS_OF_A_LEADING_HIT;
    const unread = leading.flatMap((docId) => notes.get(docId) ?? []).filter(isUnread);
    const found = await Promise.all([
      ...unread.map((note) => readKeywordPassage(note, { query, weights, vector }, meaningIn.get(note.docId))),
      readPassages(db, notes, chooseWindows(windowsByNote, leading, scorer)),
    ]);

    const judge = ({ docId, text, start, chunk, meaning }) => {
      const { title, path } = notes.get(docId);
      if (!hasPhrases(query, { title, body: chunk.text })) return [];
      const facts = { text, meaning, coverage: scorer.coverageOf(`${title}\n${text}`), bm25: bm25.get(docId) ?? 0 };
      return {
        docId,
        title,
        path,
        text,
        start,
        chunk,
        score: scorer.scoreOf(facts),
        relevance: scorer.relevanceOf(facts),
      };
    };
    const judged = found.flat().flatMap(judge).sort(descending('score'));
    const relevance = Math.max(...judged.slice(0, LEADING_HITS).map((passage) => passage.relevance));
    if (relevance < CUT_OFF) return { passages: [], weights };

    const best = judged[0].score;
    const passages = judged
      .filter((passage) => passage.relevance >= CUT_OFF || passage.score >= best * NEAR_THE_BEST)
      .map((passage) => ({ ...passage, score: (relevance * passage.score) / best }));
    return { passages, weights };
  };
};

/** The first passage for each value of `keyOf`. */
export const firstOfEach = (passages, keyOf) => {
  const seen = new Set();
  return passages.filter((passage) => !seen.has(keyOf(passage)) && seen.add(keyOf(passage)));
};
