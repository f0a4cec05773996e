import { randomUUID } from 'node:crypto';
import { setUpApi } from '../support/api.js';
import { createFamily, joinDevice, PIN } from '../support/families.js';
import { addSettledEntry } from '../support/ledger.js';
import {
  addEntry,
  applyOp,
  buildEntry,
  buildTap,
  buildTapOp,
  createCard,
  createChild,
  pushOp,
  pushOps,
  tapCard,
} from '../support/ops.js';
import { pullRow, pullState } from '../support/sync.js';

const api = setUpApi();
let parent;
let tablet;
let card;

beforeEach(async () => {
  parent = await createFamily(api);
  tablet = await joinDevice(parent);
  card = await createCard(parent, { points: 15 });
});

const pushTap = (tappedCard, fields) =>
  pushOp(tablet, 'entry.log', buildTap(tablet, tappedCard, fields));

describe('entry.log', () => {
  test('adds an unsettled entry and leaves the balance', async () => {
    const tap = await tapCard(tablet, card);

    expect(await pullState(parent)).toMatchObject({
      family: { balance: 0 },
      entries: [{ ...tap, status: 'today', deviceId: tablet.deviceId, settlementId: null }],
    });
  });

  test('keeps its snapshot when the card is edited', async () => {
    const tap = await tapCard(tablet, card);

    await applyOp(parent, 'card.save', { ...card, title: 'Renamed', points: 1, icon: '🌞' });

    expect(await pullRow(parent, 'entries', tap.id)).toMatchObject(tap);
  });

  test('delivers offline taps unsettled, with their own times, after a settlement', async () => {
    const ops = [-300, -200, -100].map(seconds =>
      buildTapOp(tablet, card, { loggedAt: api.clock.getTimestamp(seconds) })
    );
    await addSettledEntry(parent);
    const { cursor } = await pullState(parent);

    await pushOps(tablet, ops);

    expect((await pullState(parent, cursor)).entries).toMatchObject(
      ops.map(op => ({ ...op.payload, status: 'today', receivedAt: api.clock.getTimestamp() }))
    );
  });

  test('keeps each offset when the clocks go back between two taps', async () => {
    const taps = [
      await tapCard(tablet, card, { loggedAt: '2026-11-01T05:45:00.000Z', utcOffsetMinutes: -240 }),
      await tapCard(tablet, card, { loggedAt: '2026-11-01T06:15:00.000Z', utcOffsetMinutes: -300 }),
    ];

    expect((await pullState(parent)).entries).toMatchObject(taps);
  });

  test('clamps a future time to now', async () => {
    const tap = await tapCard(tablet, card, { loggedAt: api.clock.getTimestamp(3600) });

    expect((await pullRow(parent, 'entries', tap.id)).loggedAt).toBe(api.clock.getTimestamp());
  });

  test('accepts the points that the card had before an edit', async () => {
    await applyOp(parent, 'card.save', { ...card, kind: 'fee', points: 5 });

    expect(await pushTap(card)).toBe('applied');
  });

  test('accepts the points of an edit that lost', async () => {
    const losingEdit = { ...card, points: 20, updatedAt: api.clock.getTimestamp(-60) };
    await applyOp(parent, 'card.save', losingEdit);

    expect(await pushTap(losingEdit)).toBe('applied');
  });

  test.each([
    { kind: 'deposit', points: 999 },
    { kind: 'fee', points: -15 },
    { kind: 'fee', points: 15 },
  ])('rejects %j for a deposit card of 15', async fields => {
    expect(await pushTap(card, fields)).toBe('points_mismatch');
  });

  test.each(['redemption', 'correction'])('cannot write a %s', async kind => {
    expect(await pushTap(card, { kind })).toBe('invalid_op');
  });

  test.each(['id', 'mediaId'])('rejects the %s of another entry', async field => {
    const tap = await tapCard(tablet, card, { mediaId: randomUUID() });

    expect(await pushTap(card, { [field]: tap[field] })).toBe('duplicate_id');
  });

  test('brings a deleted card back as archived', async () => {
    await applyOp(parent, 'card.delete', { id: card.id });

    await tapCard(tablet, card);

    expect(await pullRow(parent, 'cards', card.id)).toMatchObject({
      deleted: false,
      archived: true,
      isUsed: true,
    });
  });

  test.each([{ archived: true }, { dailyLimit: 1 }, { weekdays: [7] }])(
    'accepts another tap on a card with %j',
    async fields => {
      await tapCard(tablet, card);
      await applyOp(parent, 'card.save', { ...card, ...fields });

      expect(await pushTap(card)).toBe('applied');
    }
  );

  test('accepts a tap for an archived child whom the card is not for', async () => {
    const sibling = await createChild(parent, { archived: true });
    await applyOp(parent, 'card.save', { ...card, childIds: [parent.childId] });

    expect(await pushTap(card, { childId: sibling.id })).toBe('applied');
  });
});

describe('on a device whose fees need the PIN', () => {
  let feeCard;

  beforeEach(async () => {
    feeCard = await createCard(parent, { kind: 'fee' });
    await applyOp(parent, 'device.configure', {
      id: tablet.deviceId,
      childId: null,
      feesNeedPin: true,
    });
  });

  test('a fee is rejected outside parent mode', async () => {
    expect(await pushTap(feeCard)).toBe('parent_mode_required');
  });

  test('a fee is applied with pinHash', async () => {
    const results = await pushOps(tablet, [buildTapOp(tablet, feeCard)], PIN.pinHash);

    expect(results).toMatchObject([{ status: 'applied' }]);
  });

  test('a deposit needs no PIN', async () => {
    expect(await pushTap(card)).toBe('applied');
  });
});

describe('entry.add', () => {
  test('adds one-off points with a note', async () => {
    const entry = await addEntry(parent, { points: -40, note: 'Broke the window' });

    expect(await pullRow(tablet, 'entries', entry.id)).toMatchObject({ ...entry, status: 'today' });
  });

  test('logs a card for an earlier day', async () => {
    const entry = buildTap(parent, card, { loggedAt: '2026-11-20T12:00:00.000Z' });

    await applyOp(parent, 'entry.add', entry);

    expect(await pullState(tablet)).toMatchObject({ entries: [entry], cards: [{ isUsed: true }] });
  });

  test.each([0, -5])('rejects a deposit of %i', async points => {
    const entry = buildEntry(parent, { kind: 'deposit', points });

    expect(await pushOp(parent, 'entry.add', entry)).toBe('points_mismatch');
  });
});
