import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { afterEach } from '@jest/globals';
import { getEnvironment } from './api.js';
import { waitUntil } from './waitUntil.js';

function spawnEntryPoint(fileName, environment) {
  const filePath = fileURLToPath(new URL(`../../src/${fileName}`, import.meta.url));
  const child = spawn(process.execPath, [filePath], { env: environment });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  return { child, exitCode, getOutput: () => output };
}

/** Runs a file of src/ to its end. */
export async function runEntryPoint(fileName, environment) {
  const { exitCode, getOutput } = spawnEntryPoint(fileName, environment);
  return { exitCode: await exitCode, output: getOutput() };
}

/** Returns a function that starts the API as a child process, which `teardownHook` kills. */
export function setUpApiProcesses(storage, teardownHook = afterEach) {
  const killFunctions = [];
  teardownHook(() => Promise.all(killFunctions.splice(0).map(kill => kill('SIGKILL'))));

  return async environment => {
    const { child, exitCode, getOutput } = spawnEntryPoint(
      'index.js',
      getEnvironment(storage, environment)
    );

    /** Resolves to the exit code. */
    function kill(signal) {
      child.kill(signal);
      return exitCode;
    }
    killFunctions.push(kill);

    const [, port] = await waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`The API exited at start-up: ${getOutput()}`);
      return /"port":(\d+),"msg":"listening"/.exec(getOutput());
    });
    return { ...storage, url: `http://127.0.0.1:${port}`, kill, getOutput };
  };
}
