import autoload from '@fastify/autoload';
import websocket from '@fastify/websocket';
import Fastify, { LogController } from 'fastify';

import { guardRoutes } from './access.js';
import { openDatabase } from './database/open.js';
import { handleErrors } from './errors.js';
import { followRenewals } from './hosting/certificate.js';
import { describeApi } from './hosting/description.js';
import { sendSafeHeaders } from './hosting/headers.js';
import { guardTransport, transportOptions } from './hosting/transport.js';
import { createJobs } from './jobs/jobs.js';
import { readRequests } from './requests.js';
import { wrongSetting } from './settings.js';
import { createThrottle } from './throttle.js';
import { LIMITS } from '../core/limits.js';

const SOCKET_MESSAGE_BYTES = 4 * LIMITS.noteBytes;

// An address can hold a share token, and an error's other fields can quote a note.
const LOGGED = {
  req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
  err: ({ name, stack }) => ({ type: name, stack }),
};

const features = (file) => ({
  dir: import.meta.dirname,
  dirNameRoutePrefix: false,
  indexPattern: /^$/,
  matchFilter: (path) => path.endsWith(`/${file}`),
  maxDepth: 1,
});

/**
 * Builds the server without listening. Each feature folder adds its services in `plugin.js` and its routes in
 * `routes.js`.
 * @param {object} settings from `readSettings`
 * @param {{ now?: () => number }} [options] the clock, in milliseconds
 */
export const buildServer = async (settings, { now = Date.now } = {}) => {
  const app = Fastify({
    ...transportOptions(settings),
    logger: { level: settings.logLevel, serializers: LOGGED, stream: process.stderr },
    logController: new LogController({ disableRequestLogging: true }),
    // Loading the features can take over the default 10 s on a small or busy machine.
    pluginTimeout: 0,
  });
  const { db, transact, notices, close } = await openDatabase(settings, app.log).catch((error) => {
    const variable = settings.databaseUrl && error.syscall !== 'mkdir' ? 'MDVAULT_DATABASE_URL' : 'MDVAULT_DATA';
    throw wrongSetting(variable, `cannot be opened: ${error.message || error.code}`);
  });

  app.decorate('settings', settings);
  app.decorate('db', db);
  app.decorate('transact', transact);
  app.decorate('notices', notices);
  app.decorate('now', now);
  app.decorate('timestamp', (aheadMs = 0) => new Date(now() + aheadMs).toISOString());
  app.decorate('jobs', createJobs(app));
  app.decorate('throttle', createThrottle(app));
  // Close hooks run last to first, so every feature stops before the database does.
  app.addHook('onClose', close);
  app.addHook('onReady', app.jobs.start);
  app.addHook('preClose', app.jobs.stop);

  readRequests(app);
  handleErrors(app);
  if (settings.certificateFile) followRenewals(app);
  await describeApi(app);
  await app.register(websocket, { options: { maxPayload: SOCKET_MESSAGE_BYTES } });
  await sendSafeHeaders(app);
  guardTransport(app);
  guardRoutes(app);
  await app.register(autoload, features('plugin.js'));
  await app.register(autoload, features('routes.js'));
  return app;
};
