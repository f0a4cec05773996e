import { randomUUID } from 'node:crypto';
import { setUpApi } from '../support/api.js';
import { createFamily } from '../support/families.js';
import { addSettledEntry, redeemReward } from '../support/ledger.js';
import {
  applyOp,
  buildCard,
  buildReward,
  createCard,
  createReward,
  pushOp,
  tapCard,
} from '../support/ops.js';
import { pullRow, pullState } from '../support/sync.js';

const api = setUpApi();
let parent;

beforeEach(async () => {
  parent = await createFamily(api);
});

async function earnAndRedeemReward(device, reward) {
  await addSettledEntry(device, { points: reward.cost });
  await redeemReward(device, reward);
}

describe.each([
  { name: 'card', createRow: createCard, createEntry: tapCard },
  { name: 'reward', createRow: createReward, createEntry: earnAndRedeemReward },
])('a $name', ({ name, createRow, createEntry }) => {
  const collection = `${name}s`;
  let row;

  beforeEach(async () => {
    row = await createRow(parent, { title: 'First' });
  });

  const saveRow = fields => pushOp(parent, `${name}.save`, { ...row, ...fields });
  const deleteRow = () => pushOp(parent, `${name}.delete`, { id: row.id });
  const pullSavedRow = () => pullRow(parent, collection, row.id);

  async function pullOrderedTitles() {
    const rows = (await pullState(parent))[collection];
    return rows.sort((left, right) => left.sortOrder - right.sortOrder).map(({ title }) => title);
  }

  test('starts unused and for every child', async () => {
    expect(await pullSavedRow()).toMatchObject({
      ...row,
      isUsed: false,
      deleted: false,
      childIds: [],
    });
  });

  test('goes last when it is new', async () => {
    const secondRow = await createRow(parent);

    expect((await pullRow(parent, collection, secondRow.id)).sortOrder).toBe(1);
  });

  test.each([
    [1, 'Edited'],
    [0, 'Edited'],
    [-1, 'First'],
  ])('after an edit stamped %i seconds later has the title %s', async (seconds, expectedTitle) => {
    const updatedAt = api.clock.getTimestamp(seconds);
    api.clock.advanceSeconds(10);

    const outcome = await saveRow({ title: 'Edited', updatedAt });

    expect([outcome, (await pullSavedRow()).title]).toEqual(['applied', expectedTitle]);
  });

  test('stays editable after an edit from a clock that is a day ahead', async () => {
    await saveRow({ title: 'Future', updatedAt: api.clock.getTimestamp(86_400) });
    api.clock.advanceSeconds(1);

    await saveRow({ title: 'Edited', updatedAt: api.clock.getTimestamp() });

    expect((await pullSavedRow()).title).toBe('Edited');
  });

  test('keeps childIds when an edit omits them', async () => {
    await saveRow({ childIds: [parent.childId] });

    await saveRow({ archived: true });

    expect(await pullSavedRow()).toMatchObject({ archived: true, childIds: [parent.childId] });
  });

  test('leaves a tombstone when deleted', async () => {
    await deleteRow();

    expect((await pullSavedRow()).deleted).toBe(true);
  });

  test('can be deleted by two devices', async () => {
    await deleteRow();

    expect(await deleteRow()).toBe('applied');
  });

  test('cannot be edited once deleted', async () => {
    await deleteRow();

    expect(await saveRow({ title: 'Edited' })).toBe(`${name}_deleted`);
  });

  test('cannot be deleted once an entry uses it', async () => {
    await createEntry(parent, row);

    expect(await deleteRow()).toBe(`${name}_in_use`);
  });

  test('is reordered by a list with unknown, repeated and missing ids', async () => {
    await createRow(parent, { title: 'Second' });
    const { id } = await createRow(parent, { title: 'Third' });

    await applyOp(parent, `${name}.reorder`, { orderedIds: [randomUUID(), id, id] });

    expect(await pullOrderedTitles()).toEqual(['Third', 'First', 'Second']);
  });

  test('changes only in sortOrder when reordered', async () => {
    const { id } = await createRow(parent);
    const rowBefore = await pullSavedRow();
    api.clock.advanceSeconds(10);

    await applyOp(parent, `${name}.reorder`, { orderedIds: [id, row.id] });

    expect(await pullSavedRow()).toEqual({ ...rowBefore, sortOrder: 1 });
  });
});

describe('card.save', () => {
  test('clears a daily limit with null', async () => {
    const card = await createCard(parent, { dailyLimit: 2 });

    await applyOp(parent, 'card.save', { ...card, dailyLimit: null });

    expect((await pullRow(parent, 'cards', card.id)).dailyLimit).toBeNull();
  });

  test('keeps the daily limit and weekdays that it omits', async () => {
    const card = buildCard(parent);
    const optionalFields = { dailyLimit: 2, weekdays: [1, 5] };
    await applyOp(parent, 'card.save', { ...card, ...optionalFields });

    await applyOp(parent, 'card.save', card);

    expect(await pullRow(parent, 'cards', card.id)).toMatchObject(optionalFields);
  });

  test.each([
    [{ points: 999, title: 'W'.repeat(30), dailyLimit: 99 }, 'applied'],
    [{ points: 0 }, 'invalid_op'],
    [{ points: 1000 }, 'invalid_op'],
    [{ points: 1.5 }, 'invalid_op'],
    [{ points: '15' }, 'invalid_op'],
    [{ title: ' ' }, 'invalid_op'],
    [{ title: 'W'.repeat(31) }, 'invalid_op'],
    [{ icon: 'x'.repeat(65) }, 'invalid_op'],
    [{ dailyLimit: 100 }, 'invalid_op'],
    [{ weekdays: [0] }, 'invalid_op'],
  ])('answers %j with %s', async (fields, expected) => {
    expect(await pushOp(parent, 'card.save', buildCard(parent, fields))).toBe(expected);
  });
});

test.each([
  [0, 'invalid_op'],
  [99_999, 'applied'],
  [100_000, 'invalid_op'],
])('reward.save answers a cost of %i with %s', async (cost, expected) => {
  expect(await pushOp(parent, 'reward.save', buildReward(parent, { cost }))).toBe(expected);
});
