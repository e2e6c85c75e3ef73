import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, test } from 'node:test';

import { household, startSemanticServer } from '../../semantic/__tests__/support.js';

const QUESTION = 'when was the dog vaccinated?';
const visits = Array.from({ length: 10 }, (_, n) => [`Vet ${n}.md`, `The dog had vaccination ${n} at the vet.`]);

let requests;
let respond;
const standIn = createServer(async (request, response) => {
  requests.push({ url: request.url, key: request.headers.authorization, ...(await json(request)) });
  respond(response);
});
const saying = (content) => (response) => response.end(JSON.stringify({ choices: [{ message: { content } }] }));

let server;
let home;
const askWhen = (response, question = QUESTION) => {
  [requests, respond] = [[], response];
  return home.ask(question);
};
const titlesGiven = () => [...requests[0].messages[1].content.matchAll(/^\[\d+\] (.*)$/gm)].map(([, title]) => title);

before(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${standIn.address().port}`;
  server = await startSemanticServer({ MDVAULT_CHAT_URL: url, MDVAULT_CHAT_MODEL: 'small', MDVAULT_CHAT_KEY: 'key' });
  home = await server.embeddedVaultWith({ ...Object.fromEntries(visits), 'Loan.md': household.notes['Mortgage.md'] });
});
after(async () => {
  await server.close();
  standIn.close();
});

test('the model gets the top 8 chunks and the question, and its citations become sources', async () => {
  const { kind, content, sources, sourceDocIds } = await askWhen(saying('In May [3], and again later [1, 3].'));
  const [{ url, key, model, messages }] = requests;
  assert.deepEqual([url, key, model], ['/v1/chat/completions', 'Bearer key', 'small']);
  assert.ok(messages[1].content.endsWith(QUESTION));
  assert.equal(titlesGiven().filter((title) => title.startsWith('Vet')).length, 8);

  assert.deepEqual([kind, content], ['written', 'In May [1], and again later [2][1].']);
  assert.deepEqual(
    sources.map(({ title }) => title),
    [titlesGiven()[2], titlesGiven()[0]],
  );
  assert.deepEqual(
    sourceDocIds,
    sources.map(({ path }) => home.notes[path].id),
  );
});

test('nothing is cited that the model was not given, and code is left alone', async () => {
  const loan = home.notes['Loan.md'].id;
  const { content, sources } = await askWhen(saying(`In May [9] [0]. See ${loan} and \`visits[2]\`.`));
  assert.equal(content, `In May. See ${loan} and \`visits[2]\`.`);
  assert.deepEqual(
    sources.map(({ title }) => title),
    titlesGiven().slice(0, 1),
  );
});

test('the model is not asked when nothing is relevant', async () => {
  assert.equal((await askWhen(saying('Napoleon lost.'), 'Who won the battle of Waterloo?')).kind, 'nothing_relevant');
  assert.deepEqual(requests, []);
});

for (const [fault, response, cause] of [
  ['refuses', (reply) => reply.writeHead(500).end('{}'), 'answered with status 500'],
  ['sends a web page', (reply) => reply.end('<html>'), 'sent no answer'],
  ['hangs up', (reply) => reply.destroy(), 'could not be reached'],
  ['redirects', (reply) => reply.writeHead(307, { location: '/elsewhere' }).end(), 'could not be reached'],
]) {
  test(`when the model server ${fault}, the passages are quoted with the cause`, async () => {
    const { kind, content, sourceDocIds } = await askWhen(response);
    assert.deepEqual([kind, requests.length], ['quoted', 1]);
    assert.ok(content.startsWith(`The model server ${cause}. Quoted from your notes:`), content);
    assert.ok(sourceDocIds.length > 0);
  });
}
