import { unescape } from 'node:querystring';

import { exchange, readFileAnswer, readXml, requireSuccess, unexpected } from './http.js';
import { nameOf } from '../../../core/paths.js';
import { encodePath } from '../../webdav/addresses.js';
import { childAt, childrenNamed, textOf, XML_HEAD, XML_TYPE } from '../../webdav/xml.js';
import { noFolder, refused, unreachable } from '../errors.js';

const QUESTION = `${XML_HEAD}<propfind xmlns="DAV:"><prop><resourcetype/><getetag/><getcontentlength/><getlastmodified/></prop></propfind>`;

const describe = (response) => {
  const property = (name) =>
    childrenNamed(response, 'propstat')
      .map((propstat) => childAt(propstat, 'prop', name))
      .find((found) => found?.children.length > 0);
  const path = textOf(childAt(response, 'href'))
    .trim()
    .replace(/^https?:\/\/[^/]*|\/$/g, '');
  return {
    levels: path.split('/').filter(Boolean).length,
    name: unescape(nameOf(path)),
    isFolder: Boolean(childAt(property('resourcetype'), 'collection')),
    etag: textOf(property('getetag')),
    size: Number(textOf(property('getcontentlength'))),
    modifiedAt: Date.parse(textOf(property('getlastmodified'))),
  };
};

/** @type {import('./index.js').Open} */
export const open = async ({ url, username = '', password = '' }, context) => {
  const { origin, pathname } = context.outbound.checkUrl(url);
  const top = origin + pathname.replace(/\/?$/, '/');
  const authorization = `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;

  const send = (method, path, { headers, body }, read) =>
    exchange(context, top + encodePath(path), { method, body, headers: { authorization, ...headers } }, (answer) => {
      if (answer.statusCode === 401) throw refused();
      return read(answer);
    });
  // A weak etag never satisfies If-Match.
  const unchangedSince = (seen) =>
    seen ? seen.etag?.startsWith('"') && { 'if-match': seen.etag } : { 'if-none-match': '*' };

  return {
    async list(folder) {
      const question = { headers: { depth: '1', 'content-type': XML_TYPE }, body: QUESTION };
      const root = await send('PROPFIND', folder && `${folder}/`, question, (answer) => {
        if (answer.statusCode === 404) throw noFolder(folder);
        if (answer.statusCode !== 207) throw unexpected(answer);
        return readXml(answer.body, 'multistatus');
      });
      // The folder lists itself too. Proxies change the start of an href, so it is known by being the shortest.
      const [itself, ...items] = childrenNamed(root, 'response')
        .map(describe)
        .sort((a, b) => a.levels - b.levels);
      if (!itself?.isFolder || itself.levels === items[0]?.levels) throw unreachable('Its listing is incomplete.');
      return { items };
    },
    read: (path) => send('GET', path, {}, readFileAnswer),
    write: (path, body, seen) => send('PUT', path, { body, headers: unchangedSince(seen) }, requireSuccess),
    remove: (path, seen) =>
      send('DELETE', path, { headers: unchangedSince(seen) }, (answer) => requireSuccess(answer, 404)),
    makeFolder: (path) => send('MKCOL', `${path}/`, {}, (answer) => requireSuccess(answer, 405)),
  };
};
