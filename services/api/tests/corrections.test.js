import { randomUUID } from 'node:crypto';
import { setUpApi } from './support/api.js';
import { countOutcomes, runConcurrently } from './support/client.js';
import { createFamily } from './support/families.js';
import { addSettledEntry, correctEntry, redeemReward } from './support/ledger.js';
import { addEntry, createReward } from './support/ops.js';
import { pullRow, pullState } from './support/sync.js';

const api = setUpApi();
let parent;
let original;

beforeEach(async () => {
  parent = await createFamily(api);
  original = await addSettledEntry(parent, { points: 40, loggedAt: '2026-11-20T08:00:00.000Z' });
});

test('appends a linked, settled entry with the opposite points', async () => {
  const response = await correctEntry(parent, original, { reason: 'Wrong child' });

  expect(response.body).toMatchObject({
    entry: {
      kind: 'correction',
      correctedEntryId: original.id,
      childId: original.childId,
      titleSnapshot: original.titleSnapshot,
      sourceId: null,
      points: -40,
      note: 'Wrong child',
      loggedAt: api.clock.getTimestamp(),
      status: 'settled',
    },
    settlement: { sequence: 2, net: -40, balanceAfter: 0 },
  });
});

test('does not change the original', async () => {
  const { cursor } = await pullState(parent);

  await correctEntry(parent, original);

  expect((await pullState(parent, cursor)).entries).toMatchObject([{ kind: 'correction' }]);
});

test('refunds a redemption', async () => {
  const { body } = await redeemReward(parent, await createReward(parent, { cost: 30 }));

  await correctEntry(parent, body.entry);

  expect((await pullRow(parent, 'children', parent.childId)).balance).toBe(40);
});

test('corrects an entry once under concurrent requests', async () => {
  const responses = await runConcurrently(4, () => correctEntry(parent, original));

  expect(countOutcomes(responses)).toEqual({ ok: 1, already_corrected: 3 });
});

test('answers a repeat with the first result', async () => {
  const id = randomUUID();
  const firstResponse = await correctEntry(parent, original, { id });

  const response = await correctEntry(parent, original, { id });

  expect([response.status, response.body]).toEqual([200, firstResponse.body]);
});

test('refuses the id of another entry', async () => {
  expect((await correctEntry(parent, original, { id: original.id })).body.code).toBe(
    'duplicate_id'
  );
});

test('refuses an unsettled entry', async () => {
  expect((await correctEntry(parent, await addEntry(parent))).body.code).toBe('entry_not_settled');
});

test('refuses to correct a correction', async () => {
  const { body } = await correctEntry(parent, original);

  expect((await correctEntry(parent, body.entry)).body.code).toBe('entry_not_correctable');
});

test('needs a reason', async () => {
  expect((await correctEntry(parent, original, { reason: ' ' })).body.code).toBe('invalid_request');
});
