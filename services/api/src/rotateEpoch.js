import { runCommand } from './command.js';
import { loadDatabaseUrl } from './config.js';
import { createDatabase } from './db/database.js';
import { rotateEpochs } from './db/families.js';

await runCommand(async () => {
  const database = createDatabase({ url: loadDatabaseUrl(process.env), poolSize: 1 });
  const familyCount = await rotateEpochs(database);
  await database.close();
  process.stdout.write(`Every device will download its data again (families: ${familyCount}).\n`);
});
