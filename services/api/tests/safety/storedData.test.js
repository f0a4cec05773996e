import { readFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { migrateDatabase } from '../../src/db/schema.js';
import { setUpApi } from '../support/api.js';
import { createClient } from '../support/client.js';
import { createEmptyDatabase } from '../support/database.js';
import { enterPin, NEW_PIN, requestJoin } from '../support/families.js';
import { settleEntries } from '../support/ledger.js';
import { pushOps } from '../support/ops.js';
import { pullState } from '../support/sync.js';

// The fixture is a pg_dump and the media directory of version 1.0.0, with what one device knew.
// It never changes: every later version has to migrate it and pass these tests.
const FIXTURE_DIRECTORY = fileURLToPath(new URL('../fixtures/1.0.0', import.meta.url));
const { credentials, inviteCode, recoveryCode, processedOp, state } = JSON.parse(
  readFileSync(`${FIXTURE_DIRECTORY}/device.json`, 'utf8')
);

async function restoreFixtureDatabase() {
  const database = await createEmptyDatabase();
  const client = database.createClient();
  await client.connect();
  await client.query(await fs.readFile(`${FIXTURE_DIRECTORY}/database.sql`, 'utf8'));
  await client.end();
  await migrateDatabase(database.url);
  return database;
}

function setUpFixtureDevice() {
  const api = setUpApi({}, restoreFixtureDatabase);
  beforeAll(() => fs.cp(`${FIXTURE_DIRECTORY}/media`, api.mediaDirectory, { recursive: true }));
  return createClient(api, credentials);
}

describe('reading data stored by 1.0.0', () => {
  const device = setUpFixtureDevice();

  test('downloads the same rows', async () => {
    expect(await pullState(device)).toMatchObject(state);
  });

  test('continues from the saved cursor', async () => {
    expect((await pullState(device, state.cursor)).entries).toEqual([]);
  });

  test('verifies the PIN', async () => {
    expect((await enterPin(device)).status).toBe(200);
  });

  test('honours the invite', async () => {
    expect((await requestJoin(device.api, inviteCode)).status).toBe(201);
  });

  test('recognises an op that it has processed', async () => {
    expect(await pushOps(device, [processedOp])).toMatchObject([{ status: 'applied' }]);
  });

  test.each(['content', 'thumbnail'])('serves the %s of a photo', async part => {
    const { id } = state.media.find(media => media.uploadState === 'uploaded');
    const filePath = `${FIXTURE_DIRECTORY}/media/${state.family.id}/${id}.${part}`;

    expect((await device.get(`/media/${id}/${part}`)).body).toEqual(await fs.readFile(filePath));
  });
});

describe('writing to data stored by 1.0.0', () => {
  const device = setUpFixtureDevice();

  test('settles the log on top of the stored balance', async () => {
    const log = state.entries.filter(entry => entry.status === 'today');

    const response = await settleEntries(device, log);

    expect(response.body.settlement).toMatchObject({ sequence: 4, net: 40, balanceAfter: 1039 });
  });

  test('accepts the recovery code', async () => {
    expect((await device.post('/recovery/pin', { recoveryCode, ...NEW_PIN })).status).toBe(200);
  });
});
