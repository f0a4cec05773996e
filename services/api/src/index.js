import { runCommand } from './command.js';
import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

function waitForStopSignal() {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer({ config, logger });
  logger.info({ port: server.port }, 'listening');

  const signal = await waitForStopSignal();
  logger.info({ signal }, 'draining');
  await server.stop();
});
