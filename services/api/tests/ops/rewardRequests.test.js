import { setUpApi } from '../support/api.js';
import { createFamily, joinDevice } from '../support/families.js';
import {
  applyOp,
  buildRequest,
  createChild,
  createReward,
  pushOp,
  requestReward,
} from '../support/ops.js';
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

describe('a reward request', () => {
  test('is pending from the time that it was queued', async () => {
    const request = buildRequest(tablet, reward);
    const createdAt = api.clock.getTimestamp(-600);

    await pushOp(tablet, 'request.create', request, { createdAt });

    expect(await pullRow(parent, 'rewardRequests', request.id)).toEqual({
      ...request,
      status: 'pending',
      requestedAt: createdAt,
      resolvedAt: null,
      deviceId: tablet.deviceId,
    });
  });

  test('is rejected while the child has one pending for the reward', async () => {
    await requestReward(tablet, reward);

    expect(await pushOp(parent, 'request.create', buildRequest(parent, reward))).toBe(
      'request_exists'
    );
  });

  test('is independent of a sibling’s', async () => {
    await requestReward(tablet, reward, { childId: (await createChild(parent)).id });

    expect(await pushOp(tablet, 'request.create', buildRequest(tablet, reward))).toBe('applied');
  });

  test('can be made again after a decline', async () => {
    await applyOp(parent, 'request.decline', await requestReward(tablet, reward));

    expect(await pushOp(tablet, 'request.create', buildRequest(tablet, reward))).toBe('applied');
  });

  test('cannot reuse an id', async () => {
    const request = await applyOp(tablet, 'request.cancel', await requestReward(tablet, reward));

    expect(await pushOp(tablet, 'request.create', request)).toBe('duplicate_id');
  });

  test.each([
    ['request.cancel', 'cancelled'],
    ['request.decline', 'declined'],
  ])('is resolved by %s as %s', async (type, status) => {
    const { id } = await requestReward(tablet, reward);

    await applyOp(parent, type, { id });

    expect(await pullRow(tablet, 'rewardRequests', id)).toMatchObject({
      status,
      resolvedAt: api.clock.getTimestamp(),
    });
  });

  test('is resolved only once', async () => {
    const { id } = await requestReward(tablet, reward);
    await applyOp(parent, 'request.decline', { id });

    expect(await pushOp(tablet, 'request.cancel', { id })).toBe('request_resolved');
  });

  test('is declined when its reward is deleted', async () => {
    const { id } = await requestReward(tablet, reward);

    await applyOp(parent, 'reward.delete', { id: reward.id });

    expect((await pullRow(tablet, 'rewardRequests', id)).status).toBe('declined');
  });
});
