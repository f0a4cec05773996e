import { setUpApi } from '../support/api.js';
import { createFamily, joinDevice } from '../support/families.js';
import { settleEntries } from '../support/ledger.js';
import {
  addEntry,
  applyOp,
  buildOp,
  buildTapOp,
  createCard,
  createChild,
  getOutcome,
  pushOp,
  pushOps,
  tapCard,
} from '../support/ops.js';
import { pullRow, startIdlePoll } from '../support/sync.js';

const api = setUpApi();
let parent;
let tablet;
let card;
let entry;

beforeEach(async () => {
  parent = await createFamily(api);
  tablet = await joinDevice(parent);
  card = await createCard(parent);
  entry = await tapCard(tablet, card);
});

function pushUndo(device, { id }, createdAt = api.clock.getTimestamp()) {
  return pushOp(device, 'entry.undo', { id }, { createdAt });
}

describe('entry.undo', () => {
  test.each([
    [5, 'applied'],
    [5.001, 'undo_expired'],
    [-60, 'undo_expired'],
  ])(
    'made %d seconds after the device’s own tap and sent an hour later is %s',
    async (seconds, expected) => {
      const createdAt = api.clock.getTimestamp(seconds);
      api.clock.advanceSeconds(3600);

      expect(await pushUndo(tablet, entry, createdAt)).toBe(expected);
    }
  );

  test.each([
    [5, 'applied'],
    [6, 'undo_expired'],
  ])('arriving %d seconds after another device’s tap is %s', async (seconds, expected) => {
    api.clock.advanceSeconds(seconds);

    expect(await pushUndo(parent, entry, entry.loggedAt)).toBe(expected);
  });

  test('works on a device whose clock is ahead', async () => {
    const tap = await tapCard(tablet, card, { loggedAt: api.clock.getTimestamp(3600) });

    expect(await pushUndo(tablet, tap, api.clock.getTimestamp(3602))).toBe('applied');
  });

  test('works on an entry that was just added for an earlier day', async () => {
    const earlierEntry = await addEntry(parent, { loggedAt: '2026-11-20T12:00:00.000Z' });

    expect(await pushUndo(parent, earlierEntry)).toBe('applied');
  });

  test('in the batch of its tap hides the entry from other devices', async () => {
    const tapOp = buildTapOp(tablet, card);
    const poll = await startIdlePoll(parent);

    await pushOps(tablet, [tapOp, buildOp(tablet, 'entry.undo', { id: tapOp.payload.id })]);

    expect((await poll.response).body.entries).toMatchObject([{ status: 'deleted' }]);
  });

  test('after a settlement does not block later ops', async () => {
    const ops = [buildOp(tablet, 'entry.undo', { id: entry.id }), buildTapOp(tablet, card)];
    await settleEntries(parent, [entry]);

    expect((await pushOps(tablet, ops)).map(getOutcome)).toEqual(['entry_settled', 'applied']);
  });
});

describe('a parent', () => {
  test('deletes an entry after the undo window', async () => {
    api.clock.advanceSeconds(60);

    await applyOp(parent, 'entry.delete', { id: entry.id });

    expect((await pullRow(tablet, 'entries', entry.id)).status).toBe('deleted');
  });

  test.each([
    [' Without being asked ', 'Without being asked'],
    ['  ', null],
    [null, null],
  ])('replaces a note with %j', async (note, expectedNote) => {
    await applyOp(parent, 'entry.annotate', { id: entry.id, note: 'First' });

    await applyOp(parent, 'entry.annotate', { id: entry.id, note });

    expect((await pullRow(tablet, 'entries', entry.id)).note).toBe(expectedNote);
  });

  test('moves an entry to a sibling', async () => {
    const sibling = await createChild(parent);

    await applyOp(parent, 'entry.move', { id: entry.id, childId: sibling.id });

    expect((await pullRow(tablet, 'entries', entry.id)).childId).toBe(sibling.id);
  });
});

describe.each([
  ['entry.undo', 'applied'],
  ['entry.delete', 'applied'],
  ['entry.annotate', 'entry_not_found'],
  ['entry.move', 'entry_not_found'],
])('%s', (type, deletedOutcome) => {
  const pushEdit = () =>
    pushOp(parent, type, { id: entry.id, note: 'Late', childId: parent.childId });

  test('is rejected for a settled entry', async () => {
    await settleEntries(parent, [entry]);

    expect(await pushEdit()).toBe('entry_settled');
  });

  test(`answers ${deletedOutcome} for a deleted entry`, async () => {
    await applyOp(parent, 'entry.delete', { id: entry.id });
    api.clock.advanceSeconds(60);

    expect(await pushEdit()).toBe(deletedOutcome);
  });
});
