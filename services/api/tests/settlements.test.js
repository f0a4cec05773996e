import { randomUUID } from 'node:crypto';
import { setUpApi } from './support/api.js';
import { countOutcomes, runConcurrently } from './support/client.js';
import { createFamily, joinParent } from './support/families.js';
import { addSettledEntry, settleEntries } from './support/ledger.js';
import { addEntry, applyOp, createChild } from './support/ops.js';
import { pullRow, pullState } from './support/sync.js';

const api = setUpApi();
let parent;

beforeEach(async () => {
  parent = await createFamily(api);
});

test('settles the log and adds its net to the balance', async () => {
  const entries = [await addEntry(parent, { points: 15 }), await addEntry(parent, { points: -5 })];
  const { cursor } = await pullState(parent);

  const { settlement } = (await settleEntries(parent, entries)).body;

  expect(settlement).toMatchObject({
    sequence: 1,
    day: '2026-12-01',
    net: 10,
    entryCount: 2,
    balanceAfter: 10,
  });
  expect(await pullState(parent, cursor)).toMatchObject({
    family: { balance: 10, lastSettledAt: api.clock.getTimestamp() },
    children: [{ balance: 10 }],
    entries: entries.map(({ id }) => ({ id, status: 'settled', settlementId: settlement.id })),
    settlements: [settlement],
  });
});

test('lets fees take the balance below zero', async () => {
  await addSettledEntry(parent, { points: 10 });

  const response = await settleEntries(parent, [await addEntry(parent, { points: -25 })]);

  expect(response.body.settlement).toMatchObject({ sequence: 2, balanceAfter: -15 });
});

test('covers all children, each with their own balance', async () => {
  const sibling = await createChild(parent);
  const entries = [
    await addEntry(parent, { points: 15 }),
    await addEntry(parent, { points: -5, childId: sibling.id }),
  ];

  await settleEntries(parent, entries);

  expect(await pullState(parent)).toMatchObject({
    family: { balance: 10 },
    children: [
      { id: parent.childId, balance: 15 },
      { id: sibling.id, balance: -5 },
    ],
  });
});

test('leaves out deleted entries', async () => {
  const { id } = await applyOp(parent, 'entry.delete', await addEntry(parent, { points: 99 }));

  await addSettledEntry(parent, { points: 15 });

  expect(await pullRow(parent, 'entries', id)).toMatchObject({
    status: 'deleted',
    settlementId: null,
  });
});

test('keeps the time and offset of a tap made at 23:56 in New York the day before', async () => {
  const localTime = { loggedAt: '2026-12-01T04:56:00.000Z', utcOffsetMinutes: -300 };

  const { id } = await addSettledEntry(parent, localTime);

  expect(await pullRow(parent, 'entries', id)).toMatchObject(localTime);
});

test('repairs cached balances from the settled entries', async () => {
  await addSettledEntry(parent, { points: 10 });
  await api.database.query('UPDATE families SET balance = 500 WHERE id = $1', [parent.familyId]);
  await api.database.query('UPDATE children SET balance = 500 WHERE id = $1', [parent.childId]);

  await addSettledEntry(parent, { points: 5 });

  expect(await pullState(parent)).toMatchObject({
    family: { balance: 15 },
    children: [{ balance: 15 }],
  });
});

test('refuses an empty log', async () => {
  const response = await settleEntries(parent, []);

  expect([response.status, response.body.code]).toEqual([422, 'nothing_to_settle']);
});

test.each([{ expectedNet: 20 }, { expectedEntryCount: 3 }])(
  'reports the current log to a parent who confirmed %j',
  async fields => {
    const entry = await addEntry(parent, { points: 15 });

    const response = await settleEntries(parent, [entry], fields);

    expect(response.body).toMatchObject({ code: 'log_changed', net: 15, entryCount: 1 });
  }
);

test('answers a repeat with the first settlement', async () => {
  const id = randomUUID();
  const entry = await addEntry(parent);
  const firstResponse = await settleEntries(parent, [entry], { id });

  const response = await settleEntries(parent, [entry], { id });

  expect(response.body).toEqual(firstResponse.body);
});

test('settles no newer entry on a repeat', async () => {
  const id = randomUUID();
  const entry = await addEntry(parent);
  await settleEntries(parent, [entry], { id });
  const newerEntry = await addEntry(parent);

  await settleEntries(parent, [entry], { id });

  expect((await pullRow(parent, 'entries', newerEntry.id)).status).toBe('today');
});

test('settles once when two devices each confirm three times', async () => {
  const entry = await addEntry(parent);
  const devices = [parent, await joinParent(parent)];
  const ids = [randomUUID(), randomUUID()];

  const responses = await runConcurrently(6, index =>
    settleEntries(devices[index % 2], [entry], { id: ids[index % 2] })
  );

  expect(countOutcomes(responses)).toEqual({ ok: 3, already_settled: 3 });
  expect((await pullState(parent)).settlements).toHaveLength(1);
});

test('needs the PIN again when confirmed after six minutes', async () => {
  const entry = await addEntry(parent);
  api.clock.advanceSeconds(360);

  expect((await settleEntries(parent, [entry])).body.code).toBe('parent_mode_required');
});
