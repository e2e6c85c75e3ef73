import { pathOf } from './addresses.js';
import { get } from './methods/get.js';
import { lock, unlock } from './methods/lock.js';
import { propfind } from './methods/propfind.js';
import { proppatch } from './methods/proppatch.js';
import { copy, move } from './methods/transfer.js';
import { mkcol, put, remove } from './methods/write.js';
import { VaultError } from '../../core/errors.js';
import { ownedVault } from '../access.js';
import { emailKey } from '../accounts/users.js';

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

const identify = async ({ server, headers }) => {
  const pair = Buffer.from(headers.authorization?.match(/^Basic +(\S+)$/i)?.[1] ?? '', 'base64').toString();
  const [, email = '', secret] = pair.match(/^(.*):(.*)$/s) ?? [];
  const holder = await server.credentials.verify(secret, ['webdav']).catch((error) => {
    if (error.status !== 401) throw error;
  });
  return holder && holder.user.email === emailKey(email) ? holder : undefined;
};

const signIn = async (request, reply) => {
  const holder = await identify(request);
  if (!holder) {
    reply.header('www-authenticate', 'Basic realm="Markdown Vault", charset="UTF-8"');
    throw new VaultError(401, 'unauthorized', 'Sign in with your e-mail and an app password.');
  }
  Object.assign(request, holder, { vault: await ownedVault(request.server.db, holder.user.id, request.params.id) });
  // The path says what a file is. Fastify would refuse an upload whose type it finds malformed.
  delete request.headers['content-type'];
};

export default async (app) => {
  // Each method reads its own body, under its own limit.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _stream, done) => done());
  for (const method of Object.keys(METHODS)) if (!app.supportedMethods.includes(method)) app.addHttpMethod(method);

  for (const url of ['/dav/:id', '/dav/:id/*']) {
    app.route({
      url,
      method: Object.keys(METHODS),
      config: { access: { check: signIn } },
      schema: { hide: true },
      async handler(request, reply) {
        await app.writer.settle(request.vault.id);
        return METHODS[request.method](request, reply, pathOf(request));
      },
    });
  }
};
