import { once } from 'node:events';
import http from 'node:http';
import { createApp } from './app.js';
import { createDatabase } from './db/database.js';
import { startNotifier } from './db/notifier.js';
import { assertMigrated } from './db/schema.js';
import { createServices } from './services/index.js';
import { openMediaStore } from './services/mediaStore.js';
import { createPinHasher } from './services/pinHasher.js';

// Long enough for a 50 MiB video at 240 kbit/s.
const REQUEST_TIMEOUT_MS = 30 * 60_000;
// Above the 60 s after which common load balancers drop an idle connection.
const IDLE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_CHECK_INTERVAL_MS = 50;

const systemClock = { now: () => new Date() };

async function startHttpServer(app, { host, port }) {
  const options = { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: IDLE_TIMEOUT_MS };
  const httpServer = http.createServer(options, app).setTimeout(IDLE_TIMEOUT_MS);
  try {
    await once(httpServer.listen({ host, port }), 'listening');
  } catch (cause) {
    const advice = 'set PORT to a free port, and HOST, if any, to an address of this machine';
    throw new Error(`Cannot listen on port ${port} (${cause.code}); ${advice}.`, { cause });
  }
  return httpServer;
}

/** Stops accepting connections, and closes each open one once its response is sent. */
async function drainHttpServer(httpServer) {
  httpServer.prependListener('request', (request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), DRAIN_CHECK_INTERVAL_MS);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

/**
 * Builds the dependencies of the API and starts listening.
 *
 * @returns {Promise<{port: number, stop: () => Promise<void>}>} `stop` answers the waiting polls
 *   and lets running requests finish.
 */
export async function startServer({
  config,
  logger,
  clock = systemClock,
  pinHasher = createPinHasher(),
}) {
  const database = createDatabase({ url: config.databaseUrl, poolSize: config.databasePoolSize });
  await assertMigrated(database);
  const mediaStore = await openMediaStore(config.mediaDirectory);
  const notifier = await startNotifier({ database, logger });
  const dependencies = { config, logger, clock, pinHasher, database, mediaStore, notifier };
  const services = createServices(dependencies);
  const httpServer = await startHttpServer(createApp({ config, logger, services }), config);
  const stopCleanup = services.fileCleanup.startSchedule();

  async function stop() {
    await Promise.all([drainHttpServer(httpServer), notifier.stop(), stopCleanup()]);
    await database.close();
  }

  return { port: httpServer.address().port, stop };
}
