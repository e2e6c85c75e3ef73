import { LIMITS } from '../../../core/limits.js';
import { tooLarge } from '../../errors.js';
import { withDeadline } from '../../outbound/outbound.js';
import { createXmlReader } from '../../webdav/xml.js';
import { fileProblem, unreachable } from '../errors.js';

const REQUEST_MS = 120_000;
const LISTING_BYTES = 32 * 1024 * 1024;
const LISTING_ELEMENTS = 500_000;

/** A file's bytes, given up on once they pass the size of a note. */
export const readNoteBytes = async (stream) => {
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    if ((size += chunk.length) > LIMITS.noteBytes) throw tooLarge('A note', LIMITS.noteBytes);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks, size);
};

/** Parses an answer as it arrives. Anything but a whole document with this root, such as a portal's page, fails. */
export const readXml = async (body, rootName) => {
  const reader = createXmlReader(LISTING_ELEMENTS);
  const decoder = new TextDecoder();
  let size = 0;
  for await (const chunk of body) {
    if ((size += chunk.length) > LISTING_BYTES) throw unreachable('One folder has too long a listing.');
    reader.write(decoder.decode(chunk, { stream: true }));
  }
  const root = reader.end();
  if (root.name !== rootName) throw unreachable('Check its address.');
  return root;
};

/** The error for an answer whose status was not one of those expected. */
export const unexpected = ({ statusCode }) => {
  if (statusCode >= 300 && statusCode < 400)
    return unreachable('It redirects. Enter the address that it redirects to.');
  const cause = `It answered with status ${statusCode}.`;
  return statusCode >= 400 && statusCode < 500 && statusCode !== 429 ? fileProblem(cause) : unreachable(cause);
};

export const requireSuccess = (answer, ...alsoFine) => {
  if (answer.statusCode >= 300 && !alsoFine.includes(answer.statusCode)) throw unexpected(answer);
};

/** Sends a request and gives what `read(answer)` makes of it, all within one deadline. */
export const exchange = ({ outbound, signal: stopping }, url, options, read) =>
  withDeadline(REQUEST_MS, stopping, async (signal) => {
    const answer = await outbound.request(url, { ...options, signal });
    try {
      return await read(answer);
    } finally {
      await answer.body.dump();
    }
  });

/** Reads the answer to a GET. */
export const readFileAnswer = async (answer) => {
  if (answer.statusCode === 404) return undefined;
  if (answer.statusCode !== 200) throw unexpected(answer);
  return { bytes: await readNoteBytes(answer.body), etag: answer.headers.etag };
};
