import { VaultError } from '../../../core/errors.js';
import { LIMITS } from '../../../core/limits.js';
import { foldName } from '../../../core/paths.js';
import { tooLarge } from '../../errors.js';
import { array, dateTime, object, params, string, uuid } from '../../schemas.js';
import { Document, documentOf, DocumentSummary, summaryOf } from '../present.js';
import { inside, liveEntries, readEntry } from '../queries.js';

// JSON spends up to six characters on one byte of text.
export const NOTE_REQUEST_BYTES = 6 * LIMITS.noteBytes + 64 * 1024;
const PAGE = { type: 'integer', minimum: 1, maximum: 10_000, default: 1000 };

export const ifMatchHeader = object({}, { 'if-match': string });

const takesNote = (access) => ({
  bodyLimit: NOTE_REQUEST_BYTES,
  config: { access, tooLarge: () => tooLarge('A note', LIMITS.noteBytes) },
});

/** Answers with a note that has just been read or written. */
const sendDocument = async ({ server, access }, reply, note) => {
  await server.outlines.fill([note]);
  return reply.header('etag', `"${note.etag}"`).send(documentOf(note, note.bytes, access?.role));
};

/** Changes the note in `:id` through `change(draft, note)`, and answers with the result. */
export const changeDocument = async (request, reply, change) => {
  let bytes;
  const note = await request.server.writer.write(request.actor, request.access.vaultId, async (draft) => {
    const changed = await change(draft, await draft.byId(request.params.id));
    bytes = await draft.bytesOf(changed);
    return changed;
  });
  return sendDocument(request, reply, { ...note, bytes });
};

export const noteRoutes = (app) => {
  app.get('/vaults/:id/documents', {
    config: { access: 'vault' },
    schema: {
      operationId: 'listDocuments',
      summary: 'List documents in path order, without bodies. For the next page, pass the last path as `after`.',
      params: params('id'),
      querystring: object({}, { path: string, folder: string, after: string, limit: PAGE }),
      response: { 200: array(DocumentSummary) },
    },
    async handler({ vault, query: { path, folder, after, limit } }) {
      await app.outlines.catchUp(vault.id);
      const notes = await inside(liveEntries(app.db, vault.id), folder)
        .where('kind', '=', 'note')
        .where('outline', 'is not', null)
        .$if(path != null, (query) => query.where('pathKey', '=', foldName(path)))
        .$if(after != null, (query) => query.where('pathKey', '>', foldName(after)))
        .orderBy('pathKey')
        .limit(limit)
        .execute();
      return notes.map(summaryOf);
    },
  });

  app.post('/vaults/:id/documents', {
    ...takesNote('vault'),
    schema: {
      operationId: 'createDocument',
      params: params('id'),
      body: object({ path: string }, { body: { ...string, default: '' }, updatedAt: dateTime, documentId: uuid }),
      response: { 201: Document },
    },
    async handler(request, reply) {
      const { path, body, documentId: id } = request.body;
      const updatedAt = request.body.updatedAt && new Date(request.body.updatedAt).toISOString();
      const content = await app.prepareNote(body);
      const note = await app.writer.write(request.actor, request.vault.id, (draft) =>
        draft.create({ id, path, content, updatedAt }),
      );
      return sendDocument(request, reply.status(201), { ...note, bytes: content.bytes });
    },
  });

  app.get('/documents/:id', {
    config: { access: 'document:view' },
    schema: { operationId: 'getDocument', params: params('id'), response: { 200: Document } },
    handler: async (request, reply) => sendDocument(request, reply, await readEntry(app.db, request.params.id)),
  });

  app.put('/documents/:id', {
    ...takesNote('document:edit'),
    schema: {
      operationId: 'updateDocument',
      params: params('id'),
      headers: ifMatchHeader,
      body: object({ body: string }),
      response: { 200: Document },
    },
    async handler(request, reply) {
      const ifMatch = request.headers['if-match'];
      if (!ifMatch) {
        const message = "Send the document's etag as If-Match, or * to replace whatever it holds.";
        throw new VaultError(428, 'etag_required', message);
      }
      const content = await app.prepareNote(request.body.body);
      return changeDocument(request, reply, (draft, note) => draft.update(note, content, { ifMatch }));
    },
  });

  app.post('/documents/:id/move', {
    config: { access: 'document:own' },
    schema: {
      operationId: 'moveDocument',
      summary: 'Rename or move a document. With `fromPath`, only if it is still there.',
      params: params('id'),
      body: object({ path: string }, { fromPath: string }),
      response: { 200: Document },
    },
    handler: (request, reply) =>
      changeDocument(request, reply, (draft, note) => {
        const { path, fromPath = note.path } = request.body;
        if (foldName(fromPath) === note.pathKey) return draft.move(note, path);
        throw new VaultError(412, 'stale_path', `The document has moved to "${note.path}".`);
      }),
  });

  app.delete('/documents/:id', {
    config: { access: 'document:own' },
    schema: {
      operationId: 'deleteDocument',
      summary: 'Move a document to the trash.',
      params: params('id'),
      headers: ifMatchHeader,
      response: { 200: Document },
    },
    handler: (request, reply) =>
      changeDocument(request, reply, (draft, note) => draft.remove(note, { ifMatch: request.headers['if-match'] })),
  });
};
