import { pathOf } from './addresses.js';
import { get } from './methods/get.js';
import { lock, unlock } from './methods/lock.js';
import { propfind } from './methods/propfind.js';
import { proppatch } from './methods/proppatch.js';
import { copy, move } from './methods/transfer.js';
import { mkcol, put, remove } from './methods/write.js';
import { createSignIn } from './signIn.js';

const options = (_request, reply) => reply.headers({ dav: '1, 2', allow: ALLOW, 'ms-author-via': 'DAV' }).send();

const METHODS = {
  OPTIONS: options,
  GET: get,
  HEAD: get,
  PUT: put,
  DELETE: remove,
  MKCOL: mkcol,
  COPY: copy,
  MOVE: move,
  PROPFIND: propfind,
  PROPPATCH: proppatch,
  LOCK: lock,
  UNLOCK: unlock,
};
const ALLOW = Object.keys(METHODS).join(', ');

export default async (app) => {
  // Each method reads its own body, under its own limit.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _stream, done) => done());
  for (const method of Object.keys(METHODS)) if (!app.supportedMethods.includes(method)) app.addHttpMethod(method);

  for (const url of ['/dav/:id', '/dav/:id/*']) {
    app.route({
      url,
      method: Object.keys(METHODS),
      config: { access: { check: createSignIn() } },
      schema: { hide: true },
      async handler(request, reply) {
        await app.writer.settle(request.vault.id);
        return METHODS[request.method](request, reply, pathOf(request));
      },
    });
  }
};
