import { setUpApi } from './support/api.js';
import { runEntryPoint } from './support/apiProcess.js';
import { runConcurrently } from './support/client.js';
import { dumpFamily } from './support/database.js';
import { createFamily, joinDevice } from './support/families.js';
import { insertUnsettledEntries, settleEntries } from './support/ledger.js';
import {
  addEntry,
  applyOp,
  buildOp,
  buildTapOp,
  createCard,
  pushOps,
  tapCard,
} from './support/ops.js';
import { pullPages, pullState, startIdlePoll } from './support/sync.js';

const api = setUpApi();
let parent;

beforeEach(async () => {
  parent = await createFamily(api);
});

/** Follows the long poll from `cursor` until `entryCount` entries have arrived. */
async function pollPages(device, cursor, entryCount) {
  const { body: page } = await device.get(`/changes?cursor=${cursor}&timeoutSeconds=25`);
  const missingCount = entryCount - page.entries.length;
  return missingCount > 0
    ? [page, ...(await pollPages(device, page.cursor, missingCount))]
    : [page];
}

describe('a page', () => {
  test('holds only the rows changed after the cursor', async () => {
    await createCard(parent);
    const { cursor } = await pullState(parent);

    const entry = await addEntry(parent);

    expect(await pullState(parent, cursor)).toMatchObject({
      family: null,
      children: [],
      cards: [],
      entries: [entry],
    });
  });

  test('covers at most 2,000 revisions', async () => {
    // The family, its child and its device hold the first three revisions.
    await insertUnsettledEntries(parent, 4997);

    const pages = await pullPages(parent);

    expect(pages.map(page => [page.entries.length, page.hasMore])).toEqual([
      [1997, true],
      [2000, true],
      [1000, false],
    ]);
  });

  test('reports the fraction of revisions downloaded', async () => {
    await insertUnsettledEntries(parent, 4997);

    const pages = await pullPages(parent);

    expect(pages.map(page => page.progress)).toEqual([0.4, 0.8, 1]);
  });

  test('repeats a row that changed after an earlier page', async () => {
    await insertUnsettledEntries(parent, 2100);
    const { body: firstPage } = await parent.get('/changes');
    const { id } = firstPage.entries[0];

    await applyOp(parent, 'entry.delete', { id });

    const lastPage = await pullState(parent, firstPage.cursor);
    expect(lastPage.entries.at(-1)).toMatchObject({ id, status: 'deleted' });
  });

  test('is compressed when it is large', async () => {
    await insertUnsettledEntries(parent, 100);

    const response = await parent.get('/changes', { 'Accept-Encoding': 'gzip' });

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  test('keeps quotes, backslashes and line breaks in text', async () => {
    const card = await createCard(parent, { title: `"a" \\ 'b';\n$1 {c}` });

    expect((await pullState(parent)).cards).toMatchObject([card]);
  });
});

describe('revisions', () => {
  test('are distinct for all rows after bulk updates', async () => {
    const cards = [await createCard(parent), await createCard(parent)];
    const entries = [await tapCard(parent, cards[0]), await tapCard(parent, cards[1])];
    await applyOp(parent, 'card.reorder', { orderedIds: [cards[1].id] });
    await settleEntries(parent, entries);

    const rows = Object.values(await dumpFamily(api.database, parent.familyId)).flat();

    const revisions = rows.filter(row => row.revision).map(row => row.revision);
    expect(revisions).toEqual([...new Set(revisions)]);
  });

  test('deliver each of many concurrent taps exactly once', async () => {
    const card = await createCard(parent);
    const tablet = await joinDevice(parent);
    const { cursor } = await pullState(tablet);

    const [pages, taps] = await Promise.all([
      pollPages(tablet, cursor, 40),
      runConcurrently(40, index => tapCard(index % 2 ? parent : tablet, card)),
    ]);

    const receivedIds = pages.flatMap(page => page.entries.map(entry => entry.id));
    expect(receivedIds.sort()).toEqual(taps.map(tap => tap.id).sort());
  });

  test('are read in the same snapshot as lastProcessedOpId', async () => {
    const card = await createCard(parent);
    const ops = Array.from({ length: 40 }, () => buildTapOp(parent, card));
    const opIdByEntryId = new Map(ops.map(op => [op.payload.id, op.opId]));
    const { cursor } = await pullState(parent);

    const [pages] = await Promise.all([
      pollPages(parent, cursor, 40),
      ...ops.map(op => pushOps(parent, [op])),
    ]);

    const nonEmptyPages = pages.filter(page => page.entries.length > 0);
    expect(nonEmptyPages.map(page => page.lastProcessedOpId)).toEqual(
      nonEmptyPages.map(page => opIdByEntryId.get(page.entries.at(-1).id))
    );
  });
});

describe('a long poll', () => {
  test('is answered by a commit from another device', async () => {
    const poll = await startIdlePoll(await joinDevice(parent));

    const entry = await addEntry(parent);

    expect((await poll.response).body.entries).toMatchObject([entry]);
  });

  test('is answered by the rejection of an op of its device', async () => {
    const op = buildOp(parent, 'entry.teleport', {});
    const poll = await startIdlePoll(parent);

    await pushOps(parent, [op]);

    expect((await poll.response).body.lastProcessedOpId).toBe(op.opId);
  });

  test('times out with the same page as an immediate pull', async () => {
    await addEntry(parent);
    const { cursor } = await pullState(parent);

    const response = await parent.get(`/changes?cursor=${cursor}&timeoutSeconds=1`);

    expect(response.body).toEqual({ ...(await pullState(parent, cursor)), cursor, entries: [] });
  });

  test('holds no connection, so more can wait than the pool has', async () => {
    const polls = [];
    for (let index = 0; index < 8; index += 1) polls.push(await startIdlePoll(parent));

    await addEntry(parent);

    const responses = await Promise.all(polls.map(poll => poll.response));
    expect(responses.map(({ body }) => body.entries.length)).toEqual(Array(8).fill(1));
  });

  test.each(['26', '-1', '1.5', 'soon'])('refuses timeoutSeconds=%s', async value => {
    expect((await parent.get(`/changes?timeoutSeconds=${value}`)).body.code).toBe(
      'invalid_request'
    );
  });
});

describe('a cursor is invalid', () => {
  test('when it is malformed', async () => {
    expect((await parent.get('/changes?cursor=yesterday')).body.code).toBe('cursor_invalid');
  });

  test('when it is ahead of the family', async () => {
    const { cursor } = await pullState(parent);

    expect((await parent.get(`/changes?cursor=${cursor}9`)).body.code).toBe('cursor_invalid');
  });

  test('after rotate-epoch', async () => {
    const { cursor } = await pullState(parent);

    await runEntryPoint('rotateEpoch.js', { DATABASE_URL: api.database.url });

    const response = await parent.get(`/changes?cursor=${cursor}&timeoutSeconds=25`);
    expect([response.status, response.body.code]).toEqual([410, 'cursor_invalid']);
  });
});
