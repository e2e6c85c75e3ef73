import cors from '@fastify/cors';
import helmet from 'helmet';

import { FEED_NEXT } from '../../core/feed.js';

const YEAR_SECONDS = 365 * 24 * 60 * 60;
const PREFLIGHT_SECONDS = 2 * 60 * 60;

// No cookie signs anyone in, so a page of any origin can do only what the token that it holds allows. That lets the
// web app of one server work with another.
const ANY_ORIGIN = {
  origin: '*',
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['etag', 'retry-after', FEED_NEXT],
  maxAge: PREFLIGHT_SECONDS,
};

/** Security headers for every answer. A route that serves a page sets its own policy and caching over these. */
export const sendSafeHeaders = async (app) => {
  // Fastify's own plugin would build these anew for every request.
  const protect = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], baseUri: ["'none'"], formAction: ["'self'"], frameAncestors: ["'none'"] },
    },
    // Provider sign-in hands its result back from a pop-up, and the app shows shared images of other servers.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: false,
    frameguard: { action: 'deny' },
    strictTransportSecurity: app.settings.exposed && { maxAge: YEAR_SECONDS, includeSubDomains: false },
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.raw.setHeader('cache-control', 'no-store');
    protect(request.raw, reply.raw, done);
  });
  // WebDAV has its own use for OPTIONS, and browsers resend its password by themselves.
  await app.register(cors, {
    delegator: ({ url }, done) => done(null, url.startsWith('/dav/') ? { origin: false } : ANY_ORIGIN),
  });
};
