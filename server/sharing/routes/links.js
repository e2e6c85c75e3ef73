import { LIMITS } from '../../../core/limits.js';
import { array, boolean, dateTime, integer, noContent, nullable, object, params, string } from '../../schemas.js';
import { isForm, publicPage, sendPage } from '../pages/send.js';
import { gatePage, notePage } from '../pages/views.js';

const OPEN_REQUEST_BYTES = 8 * 1024;

const password = { type: ['string', 'null'], maxLength: LIMITS.passwordMaxLength };
const ShareLink = object({
  id: string,
  docId: string,
  token: string,
  url: string,
  hasPassword: boolean,
  expiresAt: nullable(string),
  maxViews: nullable(integer),
  views: integer,
  revoked: boolean,
  state: { type: 'string', enum: ['active', 'revoked', 'expired', 'used_up'] },
  createdAt: string,
});

const ownerRoutes = (app) => {
  app.get('/documents/:id/share-links', {
    config: { access: 'document:own' },
    schema: { operationId: 'listShareLinks', params: params('id'), response: { 200: array(ShareLink) } },
    handler: (request) => app.links.list(request.params.id, request.serverUrl),
  });

  app.post('/documents/:id/share-links', {
    config: { access: 'document:own' },
    schema: {
      operationId: 'createShareLink',
      params: params('id'),
      body: object(
        {},
        {
          password,
          expiresAt: nullable(dateTime),
          maxViews: { ...nullable(integer), minimum: 1, maximum: LIMITS.linkViews },
        },
      ),
      response: { 201: ShareLink },
    },
    handler: async (request, reply) =>
      reply.status(201).send(await app.links.create(request.params.id, request.body, request.serverUrl)),
  });

  app.delete('/documents/:id/share-links/:linkId', {
    config: { access: 'document:own' },
    schema: { operationId: 'revokeShareLink', params: params('id', 'linkId'), response: noContent },
    async handler({ params: { id, linkId } }, reply) {
      await app.links.revoke(id, linkId);
      return reply.status(204).send();
    },
  });
};

/** Only a POST spends a view or shows anything of the note, so link previews and prefetching do neither. */
const viewerRoutes = async (app) => {
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_request, form) =>
    Object.fromEntries(new URLSearchParams(form)),
  );

  app.get('/shared/:token', publicPage, (request, reply) =>
    sendPage(request, reply, async () =>
      gatePage({ ...request.params, ...(await app.links.status(request.params.token)) }),
    ),
  );

  app.get('/shared/:token/status', {
    config: { access: 'public' },
    schema: {
      operationId: 'getSharedLink',
      summary: 'Whether a share link can be opened, wants a password and has a view limit. It spends no view.',
      params: params('token'),
      response: { 200: object({ passwordRequired: boolean, viewsLimited: boolean }) },
    },
    handler: (request) => app.links.status(request.params.token),
  });

  app.post('/shared/:token', {
    bodyLimit: OPEN_REQUEST_BYTES,
    config: { access: 'public' },
    schema: {
      operationId: 'openSharedLink',
      summary: 'Open a share link, which spends one view. 401: wrong password. 410: expired. 429: locked.',
      params: params('token'),
      body: object({}, { password }),
      response: { 200: object({ title: string, html: string }) },
    },
    preValidation: async (request) => void (request.body ??= {}),
    handler(request, reply) {
      const { token } = request.params;
      const open = (base) => app.links.open(token, request.body.password, base);
      if (!isForm(request)) return open(request.serverUrl);
      return sendPage(request, reply, () =>
        open(app.settings.basePath).then(notePage, (refusal) => {
          if (refusal.status !== 401) throw refusal;
          return gatePage({ token, passwordRequired: true, refusal });
        }),
      );
    },
  });

  app.get('/shared/:token/images/:fileId/:until/:signature', publicPage, (request, reply) =>
    app.links.sendImage(reply, request.params),
  );
};

export const linkRoutes = (app) => {
  ownerRoutes(app);
  // Apart, so that no other route takes forms.
  app.register(viewerRoutes);
};
