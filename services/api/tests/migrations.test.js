import { fileURLToPath } from 'node:url';
import createKnex from 'knex';
import { setUpStorage } from './support/api.js';

const directory = fileURLToPath(new URL('../migrations', import.meta.url));
const storage = setUpStorage();

test('rolling back every migration leaves no table', async () => {
  const knex = createKnex({ client: 'pg', connection: storage.database.url });

  await knex.migrate.rollback({ directory }, true).finally(() => knex.destroy());

  const tables = await storage.database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'knex%'"
  );
  expect(tables).toEqual([]);
});
