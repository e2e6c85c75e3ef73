import serveFiles from '@fastify/static';

const HASHED = /[.-][0-9a-f]{32}\b/;
const page = { config: { access: 'public' }, schema: { hide: true } };

/** The app's web build. Its pages live under /app/, where no API path does. */
export default async (app) => {
  await app.register(serveFiles, {
    root: app.settings.webFolder,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  app.get('/', page, (_request, reply) => reply.redirect('app/'));
  app.get('/app', page, (_request, reply) => reply.redirect('app/'));
  app.get('/app/*', page, ({ params }, reply) => {
    const file = /\.\w+$/.test(params['*']) ? params['*'] : 'index.html';
    return reply.sendFile(file, HASHED.test(file) ? { immutable: true, maxAge: '1y' } : { maxAge: 0 });
  });
};
