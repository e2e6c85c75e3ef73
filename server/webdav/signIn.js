import { VaultError } from '../../core/errors.js';
import { ownedVault } from '../access.js';
import { emailKey } from '../accounts/users.js';

const identify = async ({ server, headers }) => {
  const pair = Buffer.from(headers.authorization?.match(/^Basic +(\S+)$/i)?.[1] ?? '', 'base64').toString();
  const [, email = '', secret] = pair.match(/^(.*):(.*)$/s) ?? [];
  const holder = await server.credentials.verify(secret, ['webdav']).catch((error) => {
    if (error.status !== 401) throw error;
  });
  return holder && holder.user.email === emailKey(email) ? holder : undefined;
};

const admit = async (request) => {
  const holder = await identify(request);
  return holder && { ...holder, vault: await ownedVault(request.server.db, holder.user.id, request.params.id) };
};

/**
 * The check of every WebDAV request. Requests that arrive in one turn of the event loop, with the same password and for
 * the same vault, share one look-up. Nothing is remembered past that turn, so revoking a password takes effect at once.
 */
export const createSignIn = () => {
  const thisTurn = new Map();
  return async (request, reply) => {
    const key = `${request.headers.authorization}\n${request.params.id}`;
    if (thisTurn.size === 0) setImmediate(() => thisTurn.clear());
    const admitted = await (thisTurn.get(key) ?? thisTurn.set(key, admit(request)).get(key));
    if (!admitted) {
      reply.header('www-authenticate', 'Basic realm="Markdown Vault", charset="UTF-8"');
      throw new VaultError(401, 'unauthorized', 'Sign in with your e-mail and an app password.');
    }
    Object.assign(request, admitted);
    // The path says what a file is. Fastify would refuse an upload whose type it finds malformed.
    delete request.headers['content-type'];
  };
};
