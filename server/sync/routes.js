import { readBatch } from './batches.js';
import { checkCursor, cursorSchema as cursor, findFork } from './cursors.js';
import { asFeed, asJson, readPage } from './feed.js';
import { replay } from './replay.js';
import { FEED_BATCH, FEED_NEXT, FEED_TYPE } from '../../core/feed.js';
import { LIMITS } from '../../core/limits.js';
import { Document, Entry } from '../documents/present.js';
import { NOTE_REQUEST_BYTES } from '../documents/routes/notes.js';
import { array, boolean, dateTime, integer, nullable, object, params, string, uuid } from '../schemas.js';

const FORK_REQUEST_BYTES = 8 * 1024 * 1024;

const oneOf = (...names) => ({ type: 'string', enum: names });
const counter = { ...integer, minimum: 0, maximum: Number.MAX_SAFE_INTEGER };
const path = { ...string, maxLength: 2 * LIMITS.pathBytes };
const place = { cursor, have: counter, limit: { ...counter, minimum: 1, description: 'Asks for smaller pages.' } };

const Change = object(
  {
    id: uuid,
    docId: uuid,
    op: oneOf('create', 'update', 'delete', 'move'),
    kind: oneOf('note', 'folder', 'file'),
    path,
  },
  {
    body: string,
    etag: { ...string, maxLength: 64 },
    from: path,
    within: path,
    since: counter,
    isCopy: boolean,
    forGood: boolean,
    updatedAt: dateTime,
  },
);
const Result = object(
  { id: string, outcome: oneOf('applied', 'conflict', 'skipped', 'refused') },
  { docId: string, etag: string, originalId: string, code: string, message: string },
);
const page = { changes: array({ ...Entry, properties: Document.properties }), cursor: string, more: boolean };
const Heads = object({
  vaults: array(object({ id: string, name: string, cursor: string, documentCount: integer })),
  deleted: array(string),
  shared: array(
    object({ id: string, title: string, role: string, ownerName: string, crdtEpoch: nullable(string), etag: string }),
  ),
  plan: string,
});

export default async (app) => {
  app.decorateRequest('bodies', null);
  app.addContentTypeParser(FEED_TYPE, { parseAs: 'buffer' }, async (request, bytes) => {
    const { changes, bodies } = readBatch(bytes);
    request.bodies = bodies;
    // A device packs a batch before it knows its cursor, which therefore comes in the address.
    const { cursor: after, have, limit } = request.query;
    return { changes, cursor: after, have: have && Number(have), limit: limit && Number(limit) };
  });

  /** Devices ask for `FEED_TYPE`, which leaves out the texts that they hold. Anyone else gets whole documents. */
  const sendPage = async ({ headers, vault }, reply, { cursor: after, have, limit, own, results }) => {
    reply.header('vary', 'accept');
    if (headers.accept !== FEED_TYPE)
      return { ...asJson(await readPage(app, vault.id, { cursor: after, limit })), results };
    const found = await readPage(app, vault.id, { cursor: after, have, limit, own, isDevice: true });
    if (found.more) reply.header(FEED_NEXT, found.cursor);
    return reply.type(`${FEED_TYPE}; charset=utf-8`).send(asFeed({ ...found, results }));
  };

  app.get('/sync/heads', {
    config: { access: 'account' },
    schema: {
      operationId: 'getHeads',
      summary: 'The newest cursor of every vault, the deleted vaults, and the documents that others share.',
      response: { 200: Heads },
    },
    handler: ({ user }) => app.sync.headsOf(user),
  });

  app.get('/sync/nudges', { websocket: true, config: { access: 'account' }, schema: { hide: true } }, app.sync.listen);

  app.get('/vaults/:id/changes', {
    config: { access: 'vault' },
    schema: {
      operationId: 'getChanges',
      summary: 'What changed after `cursor`, oldest first. While `more` is true, ask again with the new cursor.',
      params: params('id'),
      querystring: object({}, place),
      response: { 200: object(page) },
    },
    async handler(request, reply) {
      const { cursor: after, have, limit } = request.query;
      await checkCursor(app.db, request.vault, after);
      return sendPage(request, reply, { cursor: after, have, limit });
    },
  });

  app.post('/vaults/:id/changes', {
    bodyLimit: NOTE_REQUEST_BYTES,
    config: { access: 'vault' },
    schema: {
      operationId: 'replayChanges',
      summary: 'Apply queued changes in order, each at most once, and get what changed after `cursor`.',
      params: params('id'),
      body: object({ changes: { ...array(Change), maxItems: FEED_BATCH } }, place),
      response: { 200: object({ ...page, results: array(Result) }) },
    },
    async handler(request, reply) {
      const { actor, vault, body, bodies } = request;
      const { results, own } = await replay(app, actor, vault.id, { ...body, bodies });
      return sendPage(request, reply, { ...body, results, own });
    },
  });

  app.post('/vaults/:id/changes/fork', {
    bodyLimit: FORK_REQUEST_BYTES,
    config: { access: 'vault' },
    schema: {
      operationId: 'findFork',
      summary: "After `history_lost`: where a device's history and the server's part.",
      params: params('id'),
      body: object({ cursors: array(cursor), runs: { ...array(string), maxItems: 100 } }),
      response: { 200: object({ common: integer, fork: integer }) },
    },
    handler: ({ vault, body }) => findFork(app.db, vault, body),
  });
};
