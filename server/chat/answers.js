import { checkCitations, sourceOf } from './citations.js';
import { writeAnswer } from './modelServer.js';
import { proseOf } from '../../core/chunks.js';
import { parseQuery } from '../../core/search/index.js';
import { firstOfEach } from '../semantic/retriever.js';

const GROUNDING_CHUNKS = 8;
const QUOTED_PASSAGES = 3;
/** A passage is quoted beside the best only if it scores this share of it. */
const WORTH_QUOTING = 0.75;
/** Between paragraphs, after a heading, and before a list item or a table row. */
const BLOCK_BREAK = /\n\s*\n|\n(?<=^#.*\r?\n)|\n(?=[ \t]*(?:[-*+] |\d+\. |[|#]))/m;

const wordsOf = (markdown) => markdown.split(BLOCK_BREAK).map(proseOf).filter(Boolean).join('\n');

const quote = (passages, preface = '') => {
  const quoted = passages.filter(({ score }) => score >= passages[0].score * WORTH_QUOTING).slice(0, QUOTED_PASSAGES);
  const quotes = quoted.map(({ title, text }, at) => `“${wordsOf(text) || title}” [${at + 1}]`);
  const content = [`${preface}Quoted from your notes:`, ...quotes].join('\n\n');
  return { kind: 'quoted', content, sources: quoted.map(sourceOf) };
};

const compose = async (app, question, passages) => {
  if (!app.settings.chatUrl) return quote(passages);
  try {
    return { kind: 'written', ...checkCitations(await writeAnswer(app.settings, question, passages), passages) };
  } catch (error) {
    if (error.code !== 'chat_model_failed') throw error;
    app.log.warn(error.message);
    return quote(passages, `${error.message} `);
  }
};

const stillIndexing = (pending) =>
  `This vault is still indexing, with ${pending} ${pending === 1 ? 'note' : 'notes'} to go.`;

/** @returns {Promise<{ kind: string, content: string, sources?: object[] }>} the reply to a question about a vault */
export const answer = async (app, vault, question) => {
  const { backlog, retrieve } = app.semantic;
  await backlog.start(vault.id);
  // Counted first, so that a note which is embedded during the search is not missed by both.
  const pending = await backlog.pending(vault.id);
  // Quotation marks in a question are punctuation, and do not demand a phrase.
  const found = await retrieve(vault, { ...parseQuery(question, { typing: false }), phrases: [] });
  const passages = firstOfEach(found.passages, ({ docId, chunk }) => docId + chunk.text).slice(0, GROUNDING_CHUNKS);

  if (passages.length > 0) {
    const reply = await compose(app, question, passages);
    return pending > 0 ? { ...reply, content: `${reply.content}\n\n${stillIndexing(pending)}` } : reply;
  }
  return pending > 0
    ? { kind: 'still_indexing', content: `${stillIndexing(pending)} Ask again shortly.` }
    : { kind: 'nothing_relevant', content: 'This vault holds nothing relevant to that.' };
};
