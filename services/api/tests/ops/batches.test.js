import { setUpApi } from '../support/api.js';
import { runConcurrently } from '../support/client.js';
import {
  changePin,
  createFamily,
  enterWrongPins,
  isInParentMode,
  joinDevice,
  PIN,
} from '../support/families.js';
import {
  applyOp,
  buildCard,
  buildOp,
  buildTapOp,
  createCard,
  getOutcome,
  pushOps,
} from '../support/ops.js';
import { pullRow, pullState } from '../support/sync.js';

const api = setUpApi();
let parent;
let tablet;
let card;

beforeEach(async () => {
  parent = await createFamily(api);
  tablet = await joinDevice(parent);
  card = await createCard(parent);
});

describe('a batch', () => {
  test('applies its ops in order', async () => {
    const newCard = buildCard(parent);
    const ops = [
      buildTapOp(parent, newCard),
      buildOp(parent, 'card.save', newCard),
      buildTapOp(parent, newCard),
    ];

    expect(await pushOps(parent, ops)).toEqual([
      { opId: ops[0].opId, status: 'rejected', code: 'card_not_found' },
      { opId: ops[1].opId, status: 'applied' },
      { opId: ops[2].opId, status: 'applied' },
    ]);
  });

  test.each([
    [{ type: 'entry.teleport' }, 'unknown_op'],
    [{ type: 'constructor' }, 'unknown_op'],
    [{ type: undefined }, 'unknown_op'],
    [{ payload: null }, 'invalid_op'],
    [{ payload: {} }, 'invalid_op'],
    [{ createdAt: '2026-02-31T00:00:00.000Z' }, 'invalid_op'],
  ])('continues after an op with %j', async (fields, expectedCode) => {
    const ops = [{ ...buildTapOp(tablet, card), ...fields }, buildTapOp(tablet, card)];

    expect((await pushOps(tablet, ops)).map(getOutcome)).toEqual([expectedCode, 'applied']);
  });

  test('ignores payload fields that are not the sender’s to set', async () => {
    await applyOp(parent, 'card.save', { ...card, isUsed: true, deleted: true, sortOrder: 7 });

    expect(await pullRow(parent, 'cards', card.id)).toMatchObject({
      isUsed: false,
      deleted: false,
      sortOrder: 0,
    });
  });

  test('moves only its sender’s lastProcessedOpId', async () => {
    const ops = [buildTapOp(parent, card), buildTapOp(parent, card)];

    await pushOps(parent, ops);

    expect((await pullState(parent)).lastProcessedOpId).toBe(ops[1].opId);
    expect((await pullState(tablet)).lastProcessedOpId).toBeNull();
  });
});

describe('a repeated opId', () => {
  test('is applied once when its copies arrive together', async () => {
    const op = buildTapOp(tablet, card);

    const results = await runConcurrently(4, () => pushOps(tablet, [op, op]));

    expect(results.flat().map(getOutcome)).toEqual(Array(8).fill('applied'));
    expect((await pullState(parent)).entries).toHaveLength(1);
  });

  test('does not overwrite a later change', async () => {
    const op = buildOp(parent, 'device.rename', { id: tablet.deviceId, label: 'First' });
    await pushOps(parent, [op]);
    await applyOp(parent, 'device.rename', { id: tablet.deviceId, label: 'Second' });
    const expectedState = await pullState(parent);

    await pushOps(parent, [op]);

    expect(await pullState(parent)).toEqual(expectedState);
  });

  test('gets its stored rejection after the cause is gone', async () => {
    const newCard = buildCard(parent);
    const op = buildTapOp(tablet, newCard);
    await pushOps(tablet, [op]);
    await applyOp(parent, 'card.save', newCard);

    expect(await pushOps(tablet, [op])).toMatchObject([{ code: 'card_not_found' }]);
  });
});

describe('outside parent mode', () => {
  let ops;

  beforeEach(() => {
    ops = [buildOp(tablet, 'card.save', buildCard(tablet)), buildTapOp(tablet, card)];
  });

  test('pinHash authorizes the parent ops of a batch', async () => {
    expect((await pushOps(tablet, ops, PIN.pinHash)).map(getOutcome)).toEqual([
      'applied',
      'applied',
    ]);
  });

  test('pinHash does not start parent mode', async () => {
    await pushOps(tablet, ops, PIN.pinHash);

    expect(await isInParentMode(tablet)).toBe(false);
  });

  test('only the parent ops are rejected when the PIN has changed', async () => {
    await changePin(parent);

    expect((await pushOps(tablet, ops, PIN.pinHash)).map(getOutcome)).toEqual([
      'pin_changed',
      'applied',
    ]);
  });

  test('a lockout postpones parent ops instead of rejecting them', async () => {
    await enterWrongPins(tablet, 5);

    const lockedResponse = await tablet.post('/ops', { ops, pinHash: PIN.pinHash });
    api.clock.advanceSeconds(60);
    const results = await pushOps(tablet, ops, PIN.pinHash);

    expect([lockedResponse.status, lockedResponse.body.code]).toEqual([429, 'pin_locked']);
    expect(results.map(getOutcome)).toEqual(['applied', 'applied']);
  });

  test('a lockout does not block taps', async () => {
    await enterWrongPins(tablet, 5);

    const results = await pushOps(tablet, [buildTapOp(tablet, card)], PIN.pinHash);

    expect(results.map(getOutcome)).toEqual(['applied']);
  });
});
