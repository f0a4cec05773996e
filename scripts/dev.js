import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

import { prepareDemoFamily } from '../apps/mobile/dev/demo/demoFamily.js';
import { migrateDatabase, RATE_LIMIT_MULTIPLIER } from './lib/apiServer.js';
import { getDevelopmentDatabaseUrl } from './lib/database.js';
import { waitForUrl } from './lib/network.js';
import { API_DIRECTORY, APP_DIRECTORY, OUTPUT_DIRECTORY } from './lib/paths.js';
import { DEVELOPMENT_PORTS } from './lib/ports.js';
import { requireFreePorts, requirePostgres, requireServerPackages } from './lib/prerequisites.js';

const API_URL = `http://localhost:${DEVELOPMENT_PORTS.api}`;
const METRO_URL = `http://localhost:${DEVELOPMENT_PORTS.metro}`;
const PREVIEW_URL = `http://localhost:${DEVELOPMENT_PORTS.preview}`;

// Metro prints its QR code just after it starts to answer, which would scroll the links away.
const QR_CODE_DELAY_MS = 2000;

function getApiEnvironment() {
  return {
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    PORT: String(DEVELOPMENT_PORTS.api),
    MEDIA_DIRECTORY: process.env.MEDIA_DIRECTORY || path.join(OUTPUT_DIRECTORY, 'media/dev'),
    CORS_ORIGINS: PREVIEW_URL,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    RATE_LIMIT_MULTIPLIER,
  };
}

function startProcesses(apiEnvironment) {
  return concurrently(
    [
      {
        name: 'api',
        command: 'node --watch --watch-preserve-output src/index.js',
        cwd: API_DIRECTORY,
        env: apiEnvironment,
      },
      {
        name: 'preview',
        command: `expo start dev --web --localhost --port ${DEVELOPMENT_PORTS.preview}`,
        cwd: APP_DIRECTORY,
        env: { BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL },
      },
      {
        name: 'metro',
        command: `expo start --port ${DEVELOPMENT_PORTS.metro}`,
        cwd: APP_DIRECTORY,
        env: { EXPO_OFFLINE: '1' },
        // Expo prints its QR code only when it has the terminal.
        raw: true,
      },
    ],
    { killOthersOn: ['success', 'failure'], successCondition: 'first' }
  );
}

async function printInstructions() {
  await waitForUrl(`${API_URL}/health`);
  const demo = await prepareDemoFamily(API_URL, path.join(OUTPUT_DIRECTORY, 'demo-family.json'));
  await Promise.all([waitForUrl(`${PREVIEW_URL}/status`), waitForUrl(`${METRO_URL}/status`)]);
  await sleep(QR_CODE_DELAY_MS);

  const joinLink = `kudojar://join/${demo.invite.code}`;
  console.log(`
Kudojar is running. Ctrl-C stops it.

  Start your own family   ${PREVIEW_URL}
  API                     ${API_URL}

Demo family "${demo.name}", parent PIN ${demo.pin}

  Join in the browser     ${PREVIEW_URL}/?device=Phone&link=${joinLink}
  Phone and tablet        ${PREVIEW_URL}/devices.html?link=${joinLink}
  Join link for a phone   ${joinLink}
`);
}

requireServerPackages();
await requirePostgres();
await requireFreePorts(DEVELOPMENT_PORTS);

const apiEnvironment = getApiEnvironment();
migrateDatabase(apiEnvironment);

startProcesses(apiEnvironment).result.then(
  () => process.exit(0),
  () => process.exit(1)
);

// The servers stay up after a failure here: everything but the demo family still works.
await printInstructions().catch(error => console.error(`No demo family: ${error.message}`));
