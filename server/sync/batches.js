import { isUtf8 } from 'node:buffer';

import { VaultError } from '../../core/errors.js';

const SEPARATOR = /^\n[\w-]{16,64}\n$/;

const malformed = (cause) =>
  new VaultError(400, 'invalid_request', `The request is not in the feed's format: ${cause}.`);

const parseFirstLine = (line) => {
  try {
    const { separator, changes } = isUtf8(line) && JSON.parse(line.toString());
    if (typeof separator === 'string' && SEPARATOR.test(separator))
      return { separator, changes, withBody: changes.filter(({ hasBody }) => hasBody) };
  } catch {
    // Refused below.
  }
  throw malformed('its first line must be JSON with `separator` and `changes`');
};

/** Reads a batch of changes in the devices' format (`FEED_TYPE`). `bodies` maps each change that has one to its bytes. */
export const readBatch = (bytes) => {
  let end = bytes.indexOf('\n');
  const { separator, changes, withBody } = parseFirstLine(bytes.subarray(0, end));
  const between = Buffer.from(separator);
  if (bytes.indexOf(between) !== end) throw malformed('the separator must follow its first line');

  const bodies = new Map();
  for (const change of withBody) {
    const start = end + between.length;
    end = bytes.indexOf(between, start);
    if (end < 0) throw malformed('a text is missing or cut short');
    bodies.set(change, bytes.subarray(start, end));
  }
  if (end + between.length !== bytes.length) throw malformed('it has more texts than its changes do');
  return { changes, bodies };
};
