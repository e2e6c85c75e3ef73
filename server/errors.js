import { VaultError } from '../core/errors.js';
import { MIB } from '../core/limits.js';

const DISK_FULL = new Set(['SQLITE_FULL', 'ENOSPC', '53100']);
const POSTGRES_NUL_IN_TEXT = '22021';

export const notFound = (what) => new VaultError(404, 'not_found', `There is no such ${what}.`);

export const tooLarge = (what, bytes) => new VaultError(413, 'too_large', `${what} may be at most ${bytes / MIB} MiB.`);

const asRefusal = (error, request) => {
  if (error instanceof VaultError) return error;
  if (DISK_FULL.has(error.code)) return new VaultError(507, 'storage_full', "Not saved: the server's storage is full.");
  if (error.code === POSTGRES_NUL_IN_TEXT) return new VaultError(400, 'invalid_request', 'A field holds a NUL.');
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const { config, bodyLimit } = request.routeOptions;
    return config.tooLarge?.() ?? tooLarge('This request', bodyLimit);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new VaultError(error.statusCode, 'invalid_request', error.message);
  }
  return new VaultError(500, 'server_error', 'The server failed. Its log has the cause.');
};

/** Answers every failure as `{ code, message }`. */
export const handleErrors = (app) => {
  app.setErrorHandler((error, request, reply) => {
    const { status, code, message, details } = asRefusal(error, request);
    // The stack only: a database error's other fields can quote a note.
    if (status >= 500) request.log.error({ route: request.routeOptions.url }, error.stack);
    if (details?.retryAfter) reply.header('retry-after', details.retryAfter);
    return reply
      .status(status)
      .type('application/json')
      .send({ ...details, code, message });
  });
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
};
