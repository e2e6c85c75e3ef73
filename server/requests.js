import { isUtf8 } from 'node:buffer';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';

import { VaultError } from '../core/errors.js';

/** Sets how requests are parsed and validated. */
export const readRequests = (app) => {
  // A body is never coerced: that would store `{ "body": null }` as an empty note.
  const exact = addFormats(new Ajv({ useDefaults: true, allowUnionTypes: true, discriminator: true }));
  const coercing = addFormats(new Ajv({ useDefaults: true, allowUnionTypes: true, coerceTypes: 'array' }));
  app.setValidatorCompiler(({ schema, httpPart }) => (httpPart === 'body' ? exact : coercing).compile(schema));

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
