import { execFileSync, spawn } from 'node:child_process';
import path from 'node:path';

import { APP_DIRECTORY, ROOT_DIRECTORY } from './paths.js';

const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');

const getProcessOptions = environment => ({
  cwd: APP_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  stdio: 'pipe',
});

/**
 * Runs the Expo CLI in the app's directory, offline, and throws with its error output on failure.
 *
 * @param {string[]} cliArguments
 * @param {Record<string, string>} [environment]
 * @returns {string} Its standard output.
 */
export function runExpo(cliArguments, environment) {
  return execFileSync(EXPO_CLI_PATH, cliArguments, getProcessOptions(environment)).toString();
}

/**
 * @param {string[]} cliArguments
 * @returns {import('node:child_process').ChildProcess} A long-running Expo CLI process.
 */
export function spawnExpo(cliArguments) {
  return spawn(EXPO_CLI_PATH, cliArguments, getProcessOptions());
}
