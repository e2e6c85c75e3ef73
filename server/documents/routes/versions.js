import { changeDocument, ifMatchHeader } from './notes.js';
import { notFound } from '../../errors.js';
import { array, integer, nullable, object, params, string } from '../../schemas.js';
import { Document } from '../present.js';
import { readBytes } from '../queries.js';

const fields = {
  id: string,
  docId: string,
  etag: string,
  size: integer,
  authorId: nullable(string),
  authorName: nullable(string),
  source: { type: 'string', enum: ['app', 'webdav', 'connector', 'api', 'restore'] },
  createdAt: string,
};
const LISTED_BODY_BYTES = 8 * 1024 * 1024;

/** History is the owner's alone: it holds text that was removed before anyone was invited. */
export const versionRoutes = (app) => {
  const versionsOf = (docId) =>
    app.db
      .selectFrom('versions')
      .leftJoin('users', 'users.id', 'versions.authorId')
      .selectAll('versions')
      .select('users.displayName as authorName')
      .where('docId', '=', docId);
  const bodyOf = async ({ docId, etag }) => (await readBytes(app.db, docId, etag))?.toString();

  const readVersion = async ({ id, versionId }) => {
    const version = await versionsOf(id).where('versions.id', '=', versionId).executeTakeFirst();
    const body = version && (await bodyOf(version));
    if (body === undefined) throw notFound('version');
    return { ...version, body };
  };

  app.get('/documents/:id/versions', {
    config: { access: 'document:own' },
    schema: {
      operationId: 'listVersions',
      summary:
        'List versions, newest first. The newest 8 MiB of them come with their `body`, unless `bodies` is false.',
      params: params('id'),
      querystring: object({}, { bodies: { type: 'boolean', default: true } }),
      response: { 200: array(object(fields, { body: string })) },
    },
    async handler({ params: { id }, query }) {
      const versions = await versionsOf(id).orderBy('number', 'desc').execute();
      let room = LISTED_BODY_BYTES;
      for (const version of query.bodies ? versions : []) {
        if ((room -= version.size) >= 0) version.body = await bodyOf(version);
      }
      return versions;
    },
  });

  app.get('/documents/:id/versions/:versionId', {
    config: { access: 'document:own' },
    schema: {
      operationId: 'getVersion',
      params: params('id', 'versionId'),
      response: { 200: object({ ...fields, body: string }) },
    },
    handler: (request) => readVersion(request.params),
  });

  app.post('/documents/:id/versions/:versionId/restore', {
    config: { access: 'document:own' },
    schema: {
      operationId: 'restoreVersion',
      params: params('id', 'versionId'),
      headers: ifMatchHeader,
      response: { 200: Document },
    },
    async handler(request, reply) {
      const content = await app.prepareNote((await readVersion(request.params)).body);
      const options = { source: 'restore', ifMatch: request.headers['if-match'] };
      return changeDocument(request, reply, (draft, note) => draft.update(note, content, options));
    },
  });
};
