import { setUpStorage } from './support/api.js';
import { setUpApiProcesses } from './support/apiProcess.js';
import { countOutcomes, createClient } from './support/client.js';
import { createFamily, enterWrongPins, joinDevice } from './support/families.js';
import { addSettledEntry, redeemReward } from './support/ledger.js';
import { buildFile, createUploadedPhoto } from './support/media.js';
import { createCard, createReward, tapCard } from './support/ops.js';
import { pullState, startIdlePoll } from './support/sync.js';

const startApiProcess = setUpApiProcesses(setUpStorage(), afterAll);
let firstApi;
let secondApi;
let parent;
let tablet;

beforeAll(async () => {
  [firstApi, secondApi] = await Promise.all([startApiProcess(), startApiProcess()]);
});

beforeEach(async () => {
  parent = await createFamily(firstApi);
  tablet = createClient(secondApi, await joinDevice(parent));
});

test('a tap sent to one process answers a poll that waits on the other', async () => {
  const card = await createCard(parent);
  const poll = await startIdlePoll(tablet);

  const tap = await tapCard(parent, card);

  expect((await poll.response).body.entries).toMatchObject([{ id: tap.id }]);
});

test('a poll keeps waiting after a late notification of a revision that it has', async () => {
  const card = await createCard(parent);
  const poll = await startIdlePoll(tablet);
  await firstApi.database.query("SELECT pg_notify('family_changes', $1)", [
    `another-process ${parent.familyId} 1`,
  ]);
  await pullState(tablet);

  const tap = await tapCard(parent, card);

  expect((await poll.response).body.entries).toMatchObject([{ id: tap.id }]);
});

test('redemptions sent to both processes do not overdraw', async () => {
  const reward = await createReward(parent, { cost: 30 });
  await addSettledEntry(parent, { points: 40 });

  const responses = await Promise.all([redeemReward(parent, reward), redeemReward(tablet, reward)]);

  expect(countOutcomes(responses)).toEqual({ ok: 1, insufficient_balance: 1 });
});

test('four wrong PINs on one process and a fifth on the other lock the device', async () => {
  await enterWrongPins(tablet, 4);

  const response = await enterWrongPins(createClient(parent.api, tablet), 1);

  expect(response.body).toMatchObject({ code: 'pin_locked', retryAfterSeconds: 60 });
});

test('a photo uploaded to one process is served by the other', async () => {
  const file = buildFile();

  const media = await createUploadedPhoto(parent, file);

  expect((await tablet.get(`/media/${media.id}/content`)).body).toEqual(file);
});
