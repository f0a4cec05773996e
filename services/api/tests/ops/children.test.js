import { setUpApi } from '../support/api.js';
import { createFamily, joinDevice } from '../support/families.js';
import { addSettledEntry } from '../support/ledger.js';
import { applyOp, buildChild, createChild, createReward, pushOp } from '../support/ops.js';
import { pullRow } from '../support/sync.js';

const api = setUpApi();
let parent;
let tablet;
let reward;

beforeEach(async () => {
  parent = await createFamily(api);
  tablet = await joinDevice(parent);
  reward = await createReward(parent);
});

const saveChild = fields => pushOp(parent, 'child.save', buildChild(parent, fields));
const pullFirstChild = () => pullRow(parent, 'children', parent.childId);
const setGoal = rewardId => pushOp(tablet, 'goal.set', { childId: tablet.childId, rewardId });

describe('child.save', () => {
  test('adds a sibling last, with no points', async () => {
    const sibling = await createChild(parent);

    expect(await pullRow(tablet, 'children', sibling.id)).toEqual({
      ...sibling,
      balance: 0,
      goalRewardId: null,
      sortOrder: 1,
    });
  });

  test('renames a child without touching the balance', async () => {
    await addSettledEntry(parent, { points: 15 });

    await saveChild({ id: parent.childId, name: 'Mia', balance: 9000 });

    expect(await pullFirstChild()).toMatchObject({ name: 'Mia', balance: 15 });
  });

  test('has no effect when a later edit is stored', async () => {
    await saveChild({ id: parent.childId, name: 'Mia' });

    await saveChild({ id: parent.childId, name: 'Stale', updatedAt: api.clock.getTimestamp(-1) });

    expect((await pullFirstChild()).name).toBe('Mia');
  });

  test('keeps one child active when both are archived at once', async () => {
    const sibling = await createChild(parent);

    const outcomes = await Promise.all(
      [parent.childId, sibling.id].map(id => saveChild({ id, archived: true }))
    );

    expect(outcomes.sort()).toEqual(['applied', 'last_child']);
  });
});

describe('a goal', () => {
  test('is set without a PIN', async () => {
    await setGoal(reward.id);

    expect((await pullFirstChild()).goalRewardId).toBe(reward.id);
  });

  test('is cleared with null', async () => {
    await setGoal(reward.id);

    await setGoal(null);

    expect((await pullFirstChild()).goalRewardId).toBeNull();
  });

  test('merges with an earlier offline edit of the child', async () => {
    const updatedAt = api.clock.getTimestamp(1);
    api.clock.advanceSeconds(10);
    await setGoal(reward.id);

    await saveChild({ id: parent.childId, name: 'Mia', updatedAt });

    expect(await pullFirstChild()).toMatchObject({ name: 'Mia', goalRewardId: reward.id });
  });

  test('is cleared when its reward is deleted', async () => {
    await setGoal(reward.id);

    await applyOp(parent, 'reward.delete', { id: reward.id });

    expect((await pullFirstChild()).goalRewardId).toBeNull();
  });

  test('cannot be a deleted reward', async () => {
    await applyOp(parent, 'reward.delete', { id: reward.id });

    expect(await setGoal(reward.id)).toBe('reward_deleted');
  });
});
