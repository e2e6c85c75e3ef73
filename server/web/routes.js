import { text } from 'node:stream/consumers';

import serveFiles from '@fastify/static';

const HASHED = /[.-][0-9a-f]{32}\b/;
const NAMES_FILES = /html|css|javascript/;
const QUOTED_APP_PATH = /(?<=["'`(])\/app(?=[/"'`$])/g;
const LOOPBACK_SERVERS = ['http', 'ws'].flatMap((scheme) => [`${scheme}://localhost:*`, `${scheme}://127.0.0.1:*`]);
// Only the app's own scripts run. It may talk to any server that the user names, and show an image that they ask for.
const POLICY = [
  "default-src 'self'",
  `connect-src 'self' https: wss: blob: data: ${LOOPBACK_SERVERS.join(' ')}`,
  `img-src 'self' https: blob: data: ${LOOPBACK_SERVERS.join(' ')}`,
  "style-src 'self' 'unsafe-inline'",
  "font-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');
const page = { config: { access: 'public' }, schema: { hide: true } };

/** The build names its own files from the root of the site, so under a path prefix those names get the prefix too. */
const underPrefix = (basePath) => async (_request, reply, payload) => {
  if (!payload?.pipe || !NAMES_FILES.test(reply.getHeader('content-type'))) return payload;
  reply.removeHeader('content-length');
  return (await text(payload)).replace(QUOTED_APP_PATH, `${basePath}/app`);
};

/** The app's web build. Its pages live under /app/, where no API path does. */
export default async (app) => {
  const { basePath, webFolder } = app.settings;
  await app.register(serveFiles, {
    root: webFolder,
    serve: false,
    acceptRanges: false,
    preCompressed: !basePath,
    suppressWarning: true,
  });
  if (basePath) app.addHook('onSend', underPrefix(basePath));

  for (const url of ['/', '/app']) app.get(url, page, (_request, reply) => reply.redirect(`${basePath}/app/`));
  app.get('/app/*', page, ({ params }, reply) => {
    const file = /\.\w+$/.test(params['*']) ? params['*'] : 'index.html';
    reply.header('content-security-policy', POLICY);
    return reply.sendFile(file, HASHED.test(file) ? { immutable: true, maxAge: '1y' } : { maxAge: 0 });
  });
};
