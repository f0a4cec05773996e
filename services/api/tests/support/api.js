import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll } from '@jest/globals';
import { loadConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createPinHasher } from '../../src/services/pinHasher.js';
import { createTestDatabase } from './database.js';

function createManualClock() {
  let timeMs = Date.parse('2026-12-01T12:00:00.000Z');
  return {
    now: () => new Date(timeMs),
    advanceSeconds: seconds => (timeMs += seconds * 1000),
    getTimestamp: (offsetSeconds = 0) => new Date(timeMs + offsetSeconds * 1000).toISOString(),
  };
}

/** Gives the enclosing tests a database, a media directory and a clock that only they advance. */
export function setUpStorage(createDatabase = createTestDatabase) {
  const storage = { clock: createManualClock() };
  beforeAll(async () => {
    storage.database = await createDatabase();
    storage.mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), '.kudojar-media-'));
  });
  afterAll(async () => {
    await storage.stop?.();
    await storage.database.drop();
    await fs.rm(storage.mediaDirectory, { recursive: true });
  });
  return storage;
}

/** The environment of a server on a free loopback port. */
export function getEnvironment({ database, mediaDirectory }, overrides) {
  return {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '5',
    HOST: '127.0.0.1',
    PORT: '0',
    MEDIA_DIRECTORY: mediaDirectory,
    RATE_LIMIT_MULTIPLIER: '1000',
    ...overrides,
  };
}

/** Starts a server in this process, with the manual clock and a low scrypt cost. */
export async function startApi(storage, environment) {
  const server = await startServer({
    config: loadConfig(getEnvironment(storage, environment)),
    logger: createLogger('silent'),
    clock: storage.clock,
    pinHasher: createPinHasher({ defaultCost: 16 }),
  });
  return { ...storage, url: `http://127.0.0.1:${server.port}`, stop: server.stop };
}

/** Gives the enclosing tests one server on storage of their own. */
export function setUpApi(environment, createDatabase) {
  const api = setUpStorage(createDatabase);
  beforeAll(async () => {
    Object.assign(api, await startApi(api, environment));
  });
  return api;
}
