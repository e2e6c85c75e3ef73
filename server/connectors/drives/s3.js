import { hash } from 'node:crypto';

import { AwsV4Signer } from 'aws4fetch';

import { exchange, readFileAnswer, readXml, requireSuccess, unexpected } from './http.js';
import { encodePath } from '../../webdav/addresses.js';
import { childAt, childrenNamed, textOf } from '../../webdav/xml.js';
import { fileProblem, refused, unreachable } from '../errors.js';

const BAD_CREDENTIALS = ['InvalidAccessKeyId', 'SignatureDoesNotMatch', 'ExpiredToken', 'InvalidToken'];

const field = (element, name) => textOf(childAt(element, name));

const pageOf = (root, prefix) => {
  const nameIn = (element, name) => field(element, name).slice(prefix.length).replace(/\/$/, '');
  const folders = childrenNamed(root, 'CommonPrefixes').map((each) => ({
    name: nameIn(each, 'Prefix'),
    isFolder: true,
  }));
  const files = childrenNamed(root, 'Contents').map((each) => ({
    name: nameIn(each, 'Key'),
    isFolder: false,
    etag: field(each, 'ETag'),
    size: Number(field(each, 'Size')),
    modifiedAt: Date.parse(field(each, 'LastModified')),
  }));
  const next = field(root, 'IsTruncated') === 'true' && (field(root, 'NextContinuationToken') ?? '');
  if (next === '') throw unreachable('Its listing is incomplete.');
  // Consoles mark a folder with an object that has the folder's own key.
  return { items: [...folders, ...files].filter(({ name }) => name), next };
};

/** @type {import('./index.js').Open} */
export const open = async ({ endpoint, bucket, region, accessKeyId, secretAccessKey }, context) => {
  const { origin, pathname } = context.outbound.checkUrl(endpoint);
  const top = `${origin}${pathname.replace(/\/$/, '')}/${encodeURIComponent(bucket)}`;
  const signing = { service: 's3', region: region || 'us-east-1', accessKeyId, secretAccessKey, cache: new Map() };

  const send = async (method, url, body, read) => {
    const headers = { 'x-amz-content-sha256': hash('sha256', body ?? '') };
    const signed = await new AwsV4Signer({ ...signing, method, url, headers }).sign();
    return exchange(context, url, { method, body, headers: Object.fromEntries(signed.headers) }, async (answer) => {
      if (answer.statusCode === 401) throw refused();
      if (![400, 403].includes(answer.statusCode)) return read(answer);
      const code = field(await readXml(answer.body, 'Error'), 'Code');
      // Being denied one object is that file's problem. Being denied the listing ends the connection.
      if (BAD_CREDENTIALS.includes(code) || (code === 'AccessDenied' && url.includes('?'))) throw refused();
      throw fileProblem(`It answered ${code}.`);
    });
  };
  const urlOf = (path) => `${top}/${encodePath(path)}`;

  return {
    list(folder, page) {
      const prefix = folder && `${folder}/`;
      const query = Object.entries({
        'list-type': 2,
        delimiter: '/',
        prefix,
        ...(page && { 'continuation-token': page }),
      })
        .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
        .join('&');
      return send('GET', `${top}?${query}`, undefined, async (answer) => {
        if (answer.statusCode === 404) throw fileProblem(`The drive has no bucket "${bucket}".`);
        if (answer.statusCode !== 200) throw unexpected(answer);
        return pageOf(await readXml(answer.body, 'ListBucketResult'), prefix);
      });
    },
    read: (path) => send('GET', urlOf(path), undefined, readFileAnswer),
    write: (path, bytes) => send('PUT', urlOf(path), bytes, requireSuccess),
    remove: (path) => send('DELETE', urlOf(path), undefined, (answer) => requireSuccess(answer, 404)),
    // A folder is only the start of a key.
    makeFolder: async () => {},
  };
};
