import { lookup } from 'mime-types';

import { notFound } from '../../errors.js';
import { array, binary, noContent, object, params, string } from '../../schemas.js';
import { Entry, summaryOf } from '../present.js';
import { liveEntries, readEntry } from '../queries.js';

/** Sends an attachment's bytes so that a browser never runs them as this site's page. */
export const sendFile = (reply, { path, etag, bytes }) =>
  reply
    .type(lookup(path) || 'application/octet-stream')
    .headers({
      etag: `"${etag}"`,
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
    })
    .send(bytes);

/** Folders, and the files in a vault that are not notes. */
export const folderRoutes = (app) => {
  const config = { access: 'vault' };

  const changeFolder = ({ actor, vault }, path, change) =>
    app.writer.write(actor, vault.id, async (draft) => {
      const folder = await draft.byPath(path);
      if (folder?.kind !== 'folder') throw notFound('folder');
      return change(draft, folder);
    });

  for (const [kind, operationId] of [
    ['folder', 'listFolders'],
    ['file', 'listFiles'],
  ]) {
    app.get(`/vaults/:id/${kind}s`, {
      config,
      schema: { operationId, params: params('id'), response: { 200: array(Entry) } },
      handler: async ({ vault }) =>
        (await liveEntries(app.db, vault.id).where('kind', '=', kind).orderBy('pathKey').execute()).map(summaryOf),
    });
  }

  app.post('/vaults/:id/folders', {
    config,
    schema: {
      operationId: 'createFolder',
      params: params('id'),
      body: object({ path: string }),
      response: { 201: Entry },
    },
    async handler({ actor, vault, body: { path } }, reply) {
      const folder = await app.writer.write(actor, vault.id, (draft) => draft.create({ kind: 'folder', path }));
      return reply.status(201).send(summaryOf(folder));
    },
  });

  app.post('/vaults/:id/folders/move', {
    config,
    schema: {
      operationId: 'moveFolder',
      params: params('id'),
      body: object({ fromPath: string, path: string }),
      response: { 200: Entry },
    },
    async handler(request) {
      const { fromPath, path } = request.body;
      return summaryOf(await changeFolder(request, fromPath, (draft, folder) => draft.move(folder, path)));
    },
  });

  app.post('/vaults/:id/folders/delete', {
    config,
    schema: {
      operationId: 'deleteFolder',
      summary: 'Move a folder and all that it holds to the trash.',
      params: params('id'),
      body: object({ path: string }),
      response: noContent,
    },
    async handler(request, reply) {
      await changeFolder(request, request.body.path, (draft, folder) => draft.remove(folder));
      return reply.status(204).send();
    },
  });

  app.get('/vaults/:id/files/:fileId', {
    config,
    schema: { operationId: 'getFile', params: params('id', 'fileId'), response: { 200: binary } },
    async handler({ vault, params: { fileId } }, reply) {
      const file = await readEntry(app.db, fileId);
      if (file?.vaultId !== vault.id || file.kind !== 'file' || file.deletedAt) throw notFound('file');
      return sendFile(reply, file);
    },
  });
};
