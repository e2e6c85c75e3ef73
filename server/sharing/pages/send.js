import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import mime from 'mime-types';

import { layout, refusalPage } from './views.js';
import { VaultError } from '../../../core/errors.js';

const POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self' data:",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');
const ASSET_SECONDS = 60 * 60;

const { resolve } = createRequire(import.meta.url);
const ASSETS = {
  'page.css': join(import.meta.dirname, 'page.css'),
  'text.woff2': resolve('@fontsource/outfit/files/outfit-latin-400-normal.woff2'),
  'text-bold.woff2': resolve('@fontsource/outfit/files/outfit-latin-600-normal.woff2'),
  'heading.woff2': resolve('@fontsource/newsreader/files/newsreader-latin-600-normal.woff2'),
};

/** The options of a route that is for browsers, not part of the API. */
export const publicPage = { config: { access: 'public' }, schema: { hide: true } };

export const isForm = ({ headers }) => /^application\/x-www-form-urlencoded/i.test(headers['content-type']);

/** Answers with the page that `view()` describes, or with one that explains its refusal. No page has a script. */
export const sendPage = async ({ server, serverUrl }, reply, view) => {
  const page = await view().catch((error) => {
    if (!(error instanceof VaultError)) throw error;
    if (error.details?.retryAfter) reply.header('retry-after', error.details.retryAfter);
    return refusalPage(error);
  });
  return reply
    .status(page.status ?? 200)
    .header('content-security-policy', POLICY)
    .type('text/html; charset=utf-8')
    .send(layout(page, { base: server.settings.basePath, serverUrl }).text);
};

export const assetRoutes = (app) => {
  for (const [name, file] of Object.entries(ASSETS)) {
    app.get(`/pages/${name}`, publicPage, async (_request, reply) =>
      reply
        .type(mime.contentType(name))
        .header('cache-control', `public, max-age=${ASSET_SECONDS}`)
        .send(await readFile(file)),
    );
  }
};
