import { runCommand } from './command.js';
import { loadDatabaseUrl } from './config.js';
import { createDatabaseIfMissing, migrateDatabase } from './db/schema.js';

await runCommand(async () => {
  const databaseUrl = loadDatabaseUrl(process.env);
  await createDatabaseIfMissing(databaseUrl);
  const migrationNames = await migrateDatabase(databaseUrl);
  process.stdout.write(`The database is up to date (migrations run: ${migrationNames.length}).\n`);
});
