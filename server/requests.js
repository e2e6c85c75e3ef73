import { isUtf8 } from 'node:buffer';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';

import { VaultError } from '../core/errors.js';

// RFC 3339 allows a leap second, which a Date cannot hold. Times are compared as text, so a year has four digits.
const isTime = (text) => addFormats.get('date-time').validate(text) && new Date(text).getUTCFullYear() <= 9999;

const createValidator = (options) =>
  addFormats(new Ajv({ useDefaults: true, allowUnionTypes: true, ...options })).addFormat('date-time', isTime);

/** Compiling every schema would take half of the time to build the server. Ajv keeps what it has compiled. */
const onFirstUse = (ajv, schema) => (data) => {
  const validate = ajv.compile(schema);
  return validate(data) || { error: validate.errors };
};

/** Sets how requests are parsed and validated. */
export const readRequests = (app) => {
  // A body is never coerced: that would store `{ "body": null }` as an empty note.
  const exact = createValidator({ discriminator: true });
  // With strict numbers, Ajv reads `1e400` as Infinity and then skips its maximum.
  const coercing = createValidator({ coerceTypes: 'array', strictNumbers: false });
  app.setValidatorCompiler(({ schema, httpPart }) => onFirstUse(httpPart === 'body' ? exact : coercing, schema));

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (_request, bytes) => {
    if (!isUtf8(bytes)) throw new VaultError(400, 'invalid_encoding', 'The request is not valid UTF-8.');
    try {
      return bytes.length ? JSON.parse(bytes.toString()) : {};
    } catch {
      throw new VaultError(400, 'invalid_json', 'The request is not valid JSON.');
    }
  });
};
