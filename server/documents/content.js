import { isUtf8 } from 'node:buffer';
import { hash } from 'node:crypto';

import { VaultError } from '../../core/errors.js';
import { LIMITS } from '../../core/limits.js';
import { checkNoteText, decodeText } from '../../core/text.js';
import { tooLarge } from '../errors.js';

const ETAG_LENGTH = 32;

/**
 * What a note or file holds, checked and ready to store.
 * @typedef {{ bytes: Buffer, size: number, etag: string, outline?: string }} Content
 */

const contentOf = (bytes) => ({ bytes, size: bytes.length, etag: hash('sha256', bytes).slice(0, ETAG_LENGTH) });

/** A note's text or bytes as content. UTF-8 is kept byte for byte; what does not decode, or is too large, throws. */
export const noteContent = (body) => {
  if (typeof body !== 'string') {
    if (body.length <= LIMITS.noteBytes && isUtf8(body)) return contentOf(body);
    return noteContent(decodeText(body));
  }
  const bytes = Buffer.from(body);
  // Node's own checks are much faster than core's, which then words the refusal.
  if (bytes.length > LIMITS.noteBytes || !body.isWellFormed()) checkNoteText(body);
  return contentOf(bytes);
};

export const fileContent = (bytes) => {
  if (bytes.length > LIMITS.fileBytes) throw tooLarge('A file', LIMITS.fileBytes);
  return contentOf(bytes);
};

/** Whether an If-Match or If-None-Match value names this etag. Proxies quote, weaken and add suffixes to etags. */
export const matchesEtag = (header, etag) => header.trim() === '*' || header.includes(etag);

export const checkEtag = (entry, ifMatch) => {
  if (ifMatch == null || matchesEtag(ifMatch, entry.etag)) return;
  throw new VaultError(412, 'stale_etag', 'The document has changed since it was read.', { etag: entry.etag });
};
