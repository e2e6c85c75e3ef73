import { finished } from 'node:stream/promises';

import { createXmlReader, DAV } from './xml.js';
import { VaultError } from '../../core/errors.js';
import { decodeText } from '../../core/text.js';

const XML_BYTES = 64 * 1024;
const XML_ELEMENTS = 500;

const cutShort = () => new VaultError(400, 'incomplete_upload', 'The upload ended early, so nothing was changed.');

/** A request's whole body. It throws `tooLarge()` as soon as that is known to pass `limit`. */
export const readBody = async ({ raw, headers }, limit, tooLarge) => {
  if ((headers['content-encoding'] ?? 'identity') !== 'identity') {
    throw new VaultError(415, 'unsupported_encoding', 'Send the body without a Content-Encoding.');
  }
  // Finder sends its uploads in chunks, and their length in a header of its own.
  const declared = Number(headers['content-length'] ?? headers['x-expected-entity-length'] ?? 0);
  if (declared > limit) throw tooLarge();

  const chunks = [];
  let size = 0;
  await new Promise((resolve, reject) => {
    raw.on('data', (chunk) => ((size += chunk.length) > limit ? reject(tooLarge()) : chunks.push(chunk)));
    finished(raw).then(resolve, () => reject(cutShort()));
  });
  if (size < declared) throw cutShort();
  return Buffer.concat(chunks, size);
};

/** The request's XML, whose root must be the DAV element `rootName`, or undefined when there is no body. */
export const readXmlBody = async (request, rootName) => {
  const tooLarge = () => new VaultError(413, 'too_large', `The XML may be at most ${XML_BYTES / 1024} KiB.`);
  const bytes = await readBody(request, XML_BYTES, tooLarge);
  if (bytes.length === 0) return undefined;
  const reader = createXmlReader(XML_ELEMENTS);
  reader.write(decodeText(bytes));
  const root = reader.end();
  if (root.uri === DAV && root.name === rootName) return root;
  throw new VaultError(400, 'invalid_xml', `The XML must be a DAV: ${rootName} element.`);
};
