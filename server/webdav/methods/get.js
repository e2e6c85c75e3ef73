import { VaultError } from '../../../core/errors.js';
import { withBytes } from '../../documents/queries.js';
import { sendFile } from '../../documents/routes/folders.js';
import { notFound } from '../../errors.js';
import { names, preconditionFailed } from '../conditions.js';
import { httpDate } from '../properties.js';
import { entryReader, topOf } from '../view.js';

const ONE_RANGE = /^bytes=(?:(\d+)-(\d*)|-(\d+))$/;

const readFile = entryReader((query) => withBytes(query).select(['kind', 'path', 'entries.etag', 'size', 'updatedAt']));

/** The first and last byte that the request asks for. Any other form of range is answered with the whole file. */
const rangeOf = ({ headers }, entry) => {
  const [asked, from, to, last] = headers.range?.match(ONE_RANGE) ?? [];
  if (!asked || (headers['if-range'] && !names(headers['if-range'], entry))) return undefined;
  const end = entry.size - 1;
  return last ? [Math.max(0, entry.size - last), end] : [Number(from), to ? Math.min(to, end) : end];
};

export const get = async (request, reply, path) => {
  const { server, vault, headers } = request;
  const entry = path ? await readFile(server.db, vault.id, path) : topOf(vault);
  if (!entry) throw notFound('file or folder');
  if (entry.kind === 'folder') return reply.send('This is a WebDAV folder. Open its address in a WebDAV client.\n');
  if (headers['if-match'] && !names(headers['if-match'], entry)) throw preconditionFailed('The file has changed.');

  reply.headers({
    'last-modified': httpDate(entry.updatedAt),
    'accept-ranges': 'bytes',
    'cache-control': 'private, no-cache',
  });
  if (headers['if-none-match'] && names(headers['if-none-match'], entry)) {
    return reply.status(304).header('etag', `"${entry.etag}"`).send();
  }
  const [first, last] = rangeOf(request, entry) ?? [];
  if (first === undefined) return sendFile(reply, entry);
  if (first > last) {
    reply.header('content-range', `bytes */${entry.size}`);
    throw new VaultError(416, 'invalid_range', `The file has ${entry.size} bytes.`);
  }
  reply.status(206).header('content-range', `bytes ${first}-${last}/${entry.size}`);
  return sendFile(reply, { ...entry, bytes: entry.bytes.subarray(first, last + 1) });
};
