import { array, boolean, nullable, object, params, string } from '../../schemas.js';
import { publicPage, sendPage } from '../pages/send.js';
import { notePage, profilePage } from '../pages/views.js';
import { findPublished, isPublished, profileAddress, readProfile, readPublished } from '../profiles.js';

const Publication = object({ published: boolean, url: string });
const author = { handle: string, displayName: string };
const listed = { id: string, title: string, updatedAt: string, url: string };

export const profileRoutes = (app) => {
  const { basePath } = app.settings;

  app.get('/documents/:id/published', {
    config: { access: 'document:own' },
    schema: {
      operationId: 'getPublished',
      summary: 'Whether a document is on your profile, and its address there.',
      params: params('id'),
      response: { 200: Publication },
    },
    handler: async ({ user, serverUrl, params: { id } }) => ({
      published: await isPublished(app.db, user, id),
      url: profileAddress(serverUrl, user.handle, id),
    }),
  });

  app.put('/documents/:id/published', {
    config: { access: 'document:own' },
    schema: {
      operationId: 'setPublished',
      summary: 'Publish a document on your profile, or take it off.',
      params: params('id'),
      body: object({ published: boolean }),
      response: { 200: Publication },
    },
    async handler({ actor, access, user, serverUrl, params: { id }, body: { published } }) {
      await app.writer.write(actor, access.vaultId, async (draft) =>
        draft.patch(await draft.byId(id), { published: Number(published) }),
      );
      return { published, url: profileAddress(serverUrl, user.handle, id) };
    },
  });

  app.get('/profiles/:handle', {
    config: { access: 'public' },
    schema: {
      operationId: 'getProfile',
      params: params('handle'),
      response: { 200: object({ ...author, bio: nullable(string), url: string, documents: array(object(listed)) }) },
    },
    handler: (request) => readProfile(app, request.params, request.serverUrl),
  });

  app.get('/profiles/:handle/documents/:id', {
    config: { access: 'public' },
    schema: {
      operationId: 'getPublishedDocument',
      params: params('handle', 'id'),
      response: { 200: object({ ...listed, html: string, author: object(author) }) },
    },
    handler: (request) => readPublished(app, request.params, request.serverUrl),
  });

  app.get('/@:handle', publicPage, (request, reply) =>
    sendPage(request, reply, async () => profilePage(await readProfile(app, request.params, basePath))),
  );

  app.get('/@:handle/:id', publicPage, (request, reply) =>
    sendPage(request, reply, async () => notePage(await readPublished(app, request.params, basePath))),
  );

  app.get('/@:handle/:id/images/:fileId', publicPage, async ({ params: { fileId, ...page } }, reply) =>
    app.reader.sendEmbedded(reply, (await findPublished(app.db, page)).note, { fileId }),
  );
};
