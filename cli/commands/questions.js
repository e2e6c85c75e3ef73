import { styleText } from 'node:util';

import { openVault } from '../connection.js';
import { plain, remark, usageError } from '../output.js';

// The first question may wait for the model to load, and a written answer for another server.
const PATIENT = { timeout: 5 * 60_000 };

const textOf = async (words, name) => {
  const text = (words.length > 0 ? words.join(' ') : await (await import('../input.js')).readText()).trim();
  if (!text) throw usageError(`Give a ${name}.`);
  return text;
};

const emphasise = (style, text) => (process.stdout.isTTY && process.stdout.hasColors() ? styleText(style, text) : text);

const highlighted = ({ snippet, highlights }) => {
  const text = plain(snippet).replace(/\s/g, ' ');
  const pieces = highlights.map(
    ([start, end], at) =>
      text.slice(highlights[at - 1]?.[1] ?? 0, start) + emphasise('inverse', text.slice(start, end)),
  );
  return pieces.join('') + text.slice(highlights.at(-1)?.[1] ?? 0);
};

export const commands = {
  async search(vaultName, words, { semantic, limit }) {
    const query = await textOf(words, 'query');
    const { client, vault } = await openVault(vaultName);
    const results = await client[semantic ? 'semanticSearch' : 'search']({ vaultId: vault.id, query, limit }, PATIENT);
    const pending = semantic && (await client.getIndexStatus({ id: vault.id })).semanticPending;
    if (pending) remark(`Notes still being indexed: ${pending}.`);
    if (results.length === 0) remark('No matches');
    const text = results.map((hit) => `${emphasise('bold', plain(hit.path))}\n  ${highlighted(hit)}\n`).join('');
    return { result: results, text };
  },

  async ask(vaultName, words) {
    const content = await textOf(words, 'question');
    const { client, vault } = await openVault(vaultName);
    const answer = await client.sendChatMessage({ id: vault.id, content }, PATIENT);
    const sources = answer.sources.map(({ path }, at) => `[${at + 1}] ${path}`);
    return { result: answer, lines: [answer.content, ...(sources.length > 0 ? ['', ...sources] : [])] };
  },
};
