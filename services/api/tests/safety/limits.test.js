import { setUpApi } from '../support/api.js';
import { createClient, runConcurrently } from '../support/client.js';
import { createFamily, createInviteCode, joinDevice, requestJoin } from '../support/families.js';
import { insertUnsettledEntries, settleEntries } from '../support/ledger.js';
import {
  addEntry,
  applyOp,
  buildCard,
  buildChild,
  buildEntry,
  buildOp,
  buildReward,
  pushOp,
  pushOps,
} from '../support/ops.js';

const MEBIBYTE = 1024 * 1024;

const api = setUpApi();
let parent;

beforeEach(async () => {
  parent = await createFamily(api);
});

function buildOps(count, type, buildPayload) {
  return Array.from({ length: count }, () => buildOp(parent, type, buildPayload(parent)));
}

/** Pushes `ops` in full batches, and resolves to the rejected results. */
async function collectRejections(ops) {
  const results = [];
  for (let index = 0; index < ops.length; index += 200) {
    results.push(...(await pushOps(parent, ops.slice(index, index + 200))));
  }
  return results.filter(result => result.status === 'rejected');
}

test('refuses a batch of 201 ops', async () => {
  const response = await parent.post('/ops', { ops: buildOps(201, 'entry.add', buildEntry) });

  expect(response.status).toBe(413);
  expect(response.body).toMatchObject({
    code: 'limit_exceeded',
    limit: 'opsPerBatch',
    maximum: 200,
  });
});

test('refuses more than 1 MiB of JSON', async () => {
  const response = await parent.post('/ops', { ops: [], padding: 'x'.repeat(MEBIBYTE) });

  expect(response.status).toBe(413);
  expect(response.body).toMatchObject({
    code: 'limit_exceeded',
    limit: 'jsonBytes',
    maximum: MEBIBYTE,
  });
});

test('admits 10 of 13 concurrent joins with one invite', async () => {
  const code = await createInviteCode(parent);

  const responses = await runConcurrently(13, () => requestJoin(api, code));

  expect(responses.filter(response => !response.ok).map(({ body }) => body)).toMatchObject(
    Array(3).fill({ code: 'invite_exhausted', limit: 'joinsPerInvite', maximum: 10 })
  );
});

describe.each([
  { limit: 'cards', maximum: 500, opCount: 500, type: 'card.save', buildPayload: buildCard },
  { limit: 'rewards', maximum: 500, opCount: 500, type: 'reward.save', buildPayload: buildReward },
  // A new family already has one child.
  { limit: 'children', maximum: 12, opCount: 11, type: 'child.save', buildPayload: buildChild },
])('with $maximum $limit', ({ limit, maximum, opCount, type, buildPayload }) => {
  let lastRow;

  beforeEach(async () => {
    await collectRejections(buildOps(opCount - 1, type, buildPayload));
    lastRow = await applyOp(parent, type, buildPayload(parent));
  });

  test('rejects another', async () => {
    expect(await collectRejections(buildOps(1, type, buildPayload))).toMatchObject([
      { code: 'limit_exceeded', limit, maximum },
    ]);
  });

  test('accepts an edit', async () => {
    expect(await pushOp(parent, type, lastRow)).toBe('applied');
  });
});

describe('with 50 active devices', () => {
  const expectedError = { code: 'limit_exceeded', limit: 'devices', maximum: 50 };
  let pendingDevice;
  let lastDevice;

  beforeEach(async () => {
    pendingDevice = createClient(
      api,
      (await requestJoin(api, await createInviteCode(parent))).body
    );
    for (let count = 1; count < 50; count += 1) lastDevice = await joinDevice(parent);
  });

  test('refuses a join', async () => {
    expect((await requestJoin(api, await createInviteCode(parent))).body).toMatchObject(
      expectedError
    );
  });

  test('refuses the first call of credentials issued earlier', async () => {
    expect((await pendingDevice.get('/changes')).body).toMatchObject(expectedError);
  });

  test('accepts a join after a removal', async () => {
    await parent.delete(`/devices/${lastDevice.deviceId}`);

    expect((await requestJoin(api, await createInviteCode(parent))).status).toBe(201);
  });
});

describe('with 20,000 unsettled entries', () => {
  let lastEntry;

  beforeEach(async () => {
    await insertUnsettledEntries(parent, 19_999);
    lastEntry = await addEntry(parent, { points: 1 });
  });

  test('rejects another', async () => {
    expect(await collectRejections(buildOps(1, 'entry.add', buildEntry))).toMatchObject([
      { code: 'limit_exceeded', limit: 'unsettledEntries', maximum: 20_000 },
    ]);
  });

  test('accepts another after a deletion', async () => {
    await applyOp(parent, 'entry.delete', { id: lastEntry.id });

    expect(await pushOp(parent, 'entry.add', buildEntry(parent))).toBe('applied');
  });

  test('accepts another after a settlement', async () => {
    await settleEntries(parent, Array(20_000).fill(lastEntry));

    expect(await pushOp(parent, 'entry.add', buildEntry(parent))).toBe('applied');
  });
});
