import { existsSync } from 'node:fs';
import path from 'node:path';

import { findChromiumPath } from './chromium.js';
import { runMaintenanceQuery } from './database.js';
import { probePort } from './network.js';
import { API_DIRECTORY } from './paths.js';
import { END_TO_END_PORTS } from './ports.js';

// Each check ends the process with one line that gives the cause and the fix.
function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** Exits unless the server's packages are installed. */
export function requireServerPackages() {
  if (!existsSync(path.join(API_DIRECTORY, 'node_modules/express'))) {
    exitWithMessage("The server's packages are not installed: run `npm ci --prefix services/api`.");
  }
}

/** Exits unless PostgreSQL accepts a connection. */
export async function requirePostgres() {
  try {
    await runMaintenanceQuery('SELECT 1');
  } catch (error) {
    exitWithMessage(
      `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or set ` +
        'DATABASE_URL to postgres://user:password@host:port.'
    );
  }
}

function requireChromium() {
  if (!findChromiumPath()) {
    exitWithMessage(
      'Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.'
    );
  }
}

/** @param {Record<string, number>} portsByName Exits unless each of these ports is free. */
export async function requireFreePorts(portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    await probePort(port).catch(() =>
      exitWithMessage(`Port ${port} (${name}) is in use: stop the process that listens on it.`)
    );
  }
}

/** Exits unless everything that `npm test` needs is present. */
export async function requireTestPrerequisites() {
  requireServerPackages();
  requireChromium();
  await requirePostgres();
  await requireFreePorts(END_TO_END_PORTS);
}
