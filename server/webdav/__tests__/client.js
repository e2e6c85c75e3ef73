import { encodePath } from '../addresses.js';
import { childAt, childrenNamed, createXmlReader, textOf } from '../xml.js';

export const parseXml = (text) => {
  const reader = createXmlReader(Infinity);
  reader.write(String(text));
  return reader.end();
};

export const lockInfo = (scope = 'exclusive') =>
  `<lockinfo xmlns="DAV:"><lockscope><${scope}/></lockscope><locktype><write/></locktype><owner>editor</owner></lockinfo>`;

/** A new account and vault, and a WebDAV client that is signed in to it. */
export const mount = async (server, { plan } = {}) => {
  const account = await server.signUp({ plan });
  const vault = await account.addVault();
  const { id: passwordId, secret } = await server.app.credentials.issue(account.user.id, 'webdav');
  // An API token outlasts the tests' jumps in time.
  const owner = server.as((await server.app.credentials.issue(account.user.id, 'api')).secret);
  const top = `/dav/${vault.id}/`;
  const authorization = `Basic ${btoa(`${account.email}:${secret}`)}`;

  const send = (method, path, body, headers) =>
    server.call(method, top + encodePath(path), body === undefined ? body : Buffer.from(body), {
      authorization,
      ...headers,
    });
  const status = async (...request) => (await send(...request)).status;
  const transfer = (method) => (from, to, headers) =>
    status(method, from, undefined, { destination: server.url + top + encodePath(to), ...headers });

  /** The entries of a listing: each one's href, and `get(name)` for its DAV properties. */
  const list = async (path = '', depth = '1') =>
    childrenNamed(parseXml((await send('PROPFIND', path, undefined, { depth })).bytes), 'response').map((each) => ({
      href: textOf(childAt(each, 'href')),
      get: (name) => textOf(childAt(each, 'propstat', 'prop', name)),
    }));
  const notes = () => owner.ok('GET', `/vaults/${vault.id}/documents`);

  return {
    ...{ account, owner, vault, secret, passwordId, top, authorization, send, status, list, notes },
    url: server.url + top,
    put: (path, body, headers) => status('PUT', path, body, headers),
    read: async (path) => (await send('GET', path)).bytes.toString(),
    move: transfer('MOVE'),
    copy: transfer('COPY'),
    names: async (path) => (await list(path)).slice(1).map(({ get }) => get('displayname')),
    lock: async (path, headers, scope) =>
      (await send('LOCK', path, lockInfo(scope), headers)).headers.get('lock-token'),
    history: async ({ id }) =>
      (await owner.ok('GET', `/documents/${id}/versions`)).map(({ source, body }) => `${source}: ${body}`),
    trash: () => owner.ok('GET', `/vaults/${vault.id}/trash`),
  };
};
