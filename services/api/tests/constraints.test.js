import { setUpApi } from './support/api.js';
import { createFamily } from './support/families.js';
import { createCard, createReward, tapCard } from './support/ops.js';

const CHECK_VIOLATION = '23514';
const FOREIGN_KEY_VIOLATION = '23503';

const api = setUpApi();

beforeAll(async () => {
  const parent = await createFamily(api);
  await tapCard(parent, await createCard(parent));
  await createReward(parent);
  await createCard(await createFamily(api));
});

test.each([
  'UPDATE entries SET points = -15',
  'UPDATE entries SET points = 1000',
  "UPDATE entries SET status = 'settled'",
  "UPDATE entries SET kind = 'correction'",
  'UPDATE entries SET utc_offset_minutes = 841',
  'UPDATE cards SET points = 0',
  'UPDATE cards SET deleted = true',
  "UPDATE cards SET weekdays = '{8}'",
  'UPDATE rewards SET cost = 100000',
  "UPDATE families SET name = ''",
])('the database refuses %s', async statement => {
  await expect(api.database.query(statement)).rejects.toMatchObject({ code: CHECK_VIOLATION });
});

test.each([
  ['child_id', 'children'],
  ['device_id', 'devices'],
  ['source_id', 'cards'],
])('the database refuses an entry whose %s is in another family', async (column, table) => {
  const foreignId = `SELECT id FROM ${table} WHERE family_id <> entries.family_id`;

  const update = api.database.query(`UPDATE entries SET ${column} = (${foreignId})`);

  await expect(update).rejects.toMatchObject({ code: FOREIGN_KEY_VIOLATION });
});
