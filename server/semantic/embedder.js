import { Piscina } from 'piscina';

import { describeModel, silenceRuntime } from './models.js';
import { VaultError } from '../../core/errors.js';

const QUERY_IDLE_MS = 30 * 60_000;
const BACKGROUND_IDLE_MS = 60_000;
const BACKGROUND_NICENESS = 5;
const RETRY_LOAD_MS = 10_000;
const CLOSE_MS = 5000;

/**
 * The embedding model, in worker threads that start on first need and end when idle. Queries have a thread of their
 * own, so they never wait behind a backlog.
 */
export const createEmbedder = async (app) => {
  const model = await describeModel(app.settings);
  // Also here on the main thread: a worker's `process.env` is a copy, and the runtime reads the real one.
  silenceRuntime();

  const pool = (options) =>
    new Piscina({
      filename: new URL('./encoder.worker.js', import.meta.url).href,
      workerData: model,
      minThreads: 0,
      closeTimeout: CLOSE_MS,
      resourceLimits: { maxYoungGenerationSizeMb: 8 },
      ...options,
    }).on('error', (error) => app.log.error(error.stack));
  const openPools = () => ({
    queries: pool({ maxThreads: 1, idleTimeout: QUERY_IDLE_MS }),
    background: pool({
      maxThreads: app.settings.embedThreads,
      idleTimeout: BACKGROUND_IDLE_MS,
      // Elsewhere niceness belongs to the whole process.
      niceIncrement: process.platform === 'linux' ? BACKGROUND_NICENESS : 0,
    }),
  });
  /** Running tasks may finish, since ending a thread inside the runtime can take the process along. */
  const close = (pools) => Promise.all(Object.values(pools).map((threads) => threads.close({ force: true })));

  let pools = openPools();
  let measured;
  let failure;

  const fail = ({ message }) => {
    const cause = model.local ? 'read from its folder' : 'downloaded or loaded';
    // The library's own words name the server's files, which are for the operator alone.
    app.log.error(`The search model could not be ${cause}: ${message}`);
    const text = `The search model could not be ${cause}. The server's log has the details.`;
    failure = { error: new VaultError(503, 'model_unavailable', text), retryAt: app.now() + RETRY_LOAD_MS };
    measured = undefined;
    throw failure.error;
  };

  /** The library remembers a file as missing for as long as its thread lives, so another try needs new threads. */
  const measure = async () => {
    if (failure) {
      const spoilt = pools;
      pools = openPools();
      await close(spoilt);
    }
    const scale = await pools.queries.run({ method: 'measure' }).catch(fail);
    failure = undefined;
    return scale;
  };

  /** Comes before any other task, so that one thread downloads the model. */
  const load = () => (failure?.retryAt > app.now() ? Promise.reject(failure.error) : (measured ??= measure()));

  const task = (name, method) => async (input) => {
    const { unrelated } = await load();
    return pools[name].run({ method, input, scale: { unrelated } }).catch((error) => {
      if (error.cause === 'load') fail(error);
      throw failure?.error ?? error;
    });
  };

  return {
    model,
    /** Gives what the encoder's `measure` does, or throws a 503 that says why not. */
    load,
    /** Why the model last failed to load, or null. */
    problem: () => failure?.error.message ?? null,
    embedQuery: task('queries', 'embedQuery'),
    embedChunkNow: task('queries', 'embedChunk'),
    chunksOf: task('background', 'chunksOf'),
    embedChunk: task('background', 'embedChunk'),
    close: () => close(pools),
  };
};
