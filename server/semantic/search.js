import { readNotes } from './passages.js';
import { firstOfEach } from './retriever.js';
import { meaningOf } from './scoring.js';
import { parseQuery, snippetOf } from '../../core/search/index.js';

const RESULTS = 20;
const RELATED_NOTES = 8;
const RELATED_MEANING = 0.3;

/** Answers `POST /search/semantic`: each note once, with its best passage. */
export const searchByMeaning = async (app, vault, { query: typed, limit = RESULTS }) => {
  const query = parseQuery(typed, { typing: false });
  // Filters alone have no meaning to look for.
  if (query.clauses.length === 0) return app.keywords.search(vault.id, typed, { limit });

  await app.semantic.backlog.start(vault.id);
  const { passages, weights } = await app.semantic.retrieve(vault, query, limit);
  return firstOfEach(passages, ({ docId }) => docId)
    .slice(0, limit)
    .map(({ docId, title, path, text, start, score }) => {
      const { snippet, highlights } = snippetOf(text, query, { weights, passage: [0, text.length] });
      return { docId, title, path, snippet, score, highlights, passage: [start, start + text.length] };
    });
};

/** The notes closest in meaning to a whole note. There are none until it is embedded. */
export const relatedNotes = async (app, vaultId, docId) => {
  const index = await app.semantic.indexes.of(vaultId);
  const centre = index.centreOf(docId);
  if (!centre) return [];

  const scale = await app.semantic.embedder.load();
  const near = index
    .nearest(centre, RELATED_NOTES + 1)
    .filter((other) => other.docId !== docId && meaningOf(other.similarity, scale) >= RELATED_MEANING);
  const notes = await readNotes(
    app.db,
    vaultId,
    near.map((other) => other.docId),
  );
  return near
    .filter((other) => notes.has(other.docId))
    .slice(0, RELATED_NOTES)
    .map((other) => ({ ...notes.get(other.docId), score: other.similarity }));
};
