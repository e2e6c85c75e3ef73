import { hasPhrases } from './matches.js';
import { rankNotes } from './rank.js';
import { snippetOf } from './snippet.js';

const DEFAULT_LIMIT = 20;
const PHRASE_BATCH = 50;

/**
 * Answers a keyword query, the same way on the server and on a device. Results quote the text that `readNotes` gives,
 * never the index, so they cannot show what has been deleted.
 * @param {import('./query.js').Query} query
 * @param {object} source
 * @param {import('./rank.js').SearchIndex} source.index
 * @param {(ids: string[]) => Promise<{ id: string, title: string, path: string, body: string }[]>} source.readNotes
 *   in any order, and without those that are gone. A large note may have `readBody()` in place of its `body`.
 * @param {number} [source.limit]
 * @returns {Promise<{ docId: string, title: string, path: string, snippet: string, score: number,
 *   highlights: [number, number][], passage: [number, number] }[]>}
 */
export const searchNotes = async (query, { index, readNotes, limit = DEFAULT_LIMIT }) => {
  const { weights, take } = await rankNotes(query, index);
  const results = [];
  while (results.length < limit) {
    const hits = take(query.phrases.length > 0 ? PHRASE_BATCH : limit - results.length);
    if (hits.length === 0) break;
    const notes = new Map((await readNotes(hits.map(({ id }) => id))).map((note) => [note.id, note]));
    for (const { id, score } of hits) {
      const note = notes.get(id);
      const body = note && results.length < limit ? (note.body ?? (await note.readBody())) : undefined;
      if (body === undefined || !hasPhrases(query, { title: note.title, body })) continue;
      results.push({
        docId: id,
        title: note.title,
        path: note.path,
        score,
        ...snippetOf(body, query, { weights, title: note.title }),
      });
    }
  }
  return results;
};
