import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { exportVault } from './export.js';
import { importItems } from './import.js';
import { readZip } from './zip.js';
import { LIMITS } from '../../core/limits.js';
import { tooLarge } from '../errors.js';
import { array, binary, integer, object, params, string } from '../schemas.js';

const Report = object({
  imported: { ...integer, description: 'Notes added.' },
  files: { ...integer, description: 'Other files added.' },
  unchanged: { ...integer, description: 'Notes and files that the vault already held.' },
  skipped: array(object({ path: string, code: string, reason: string })),
});

/** A zip is read from its end, so the upload goes to disk first. */
const withUpload = async ({ raw, headers, server }, use) => {
  const checkSize = (size) => {
    if (size > LIMITS.importBytes) throw tooLarge('A zip', LIMITS.importBytes);
  };
  checkSize(Number(headers['content-length']));
  const path = join(server.settings.dataFolder, `upload-${randomUUID()}`);
  const file = await open(path, 'ax+');
  try {
    // The open file outlives its name, and so leaves nothing behind even if the server is killed.
    await rm(path);
    let size = 0;
    for await (const chunk of raw.iterator({ destroyOnReturn: false })) {
      checkSize((size += chunk.length));
      await file.appendFile(chunk);
    }
    return await use(file.fd, size);
  } finally {
    await file.close();
  }
};

export default async (app) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _stream, done) => done());

  app.post('/vaults/:id/import', {
    config: { access: 'vault' },
    schema: {
      operationId: 'importVault',
      summary: 'Add the contents of a zip, sent as the body. Nothing is overwritten.',
      consumes: ['application/zip'],
      params: params('id'),
      response: { 200: Report },
    },
    handler: (request) =>
      withUpload(request, async (fd, size) =>
        importItems(app, request.actor, request.vault.id, await readZip(fd, size)),
      ),
  });

  app.get('/vaults/:id/export', {
    config: { access: 'vault' },
    schema: {
      operationId: 'exportVault',
      produces: ['application/zip'],
      params: params('id'),
      response: { 200: binary },
    },
    handler: async ({ vault }, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="vault.zip"')
        .send(await exportVault(app.db, vault.id)),
  });
};
