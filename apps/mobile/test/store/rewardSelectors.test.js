import { createInitialState } from '../../src/store/createAppStore';
import { selectGoalReward } from '../../src/store/selectors/goals';
import {
  selectAnsweredRequests,
  selectPendingRequests,
  selectRequestBadgeCount,
} from '../../src/store/selectors/rewardRequests';
import {
  buildChild,
  buildData,
  buildDevice,
  buildReward,
  buildRewardRequest,
} from '../support/rowFactories';

/** Maya has asked for the zoo trip on this device. Each option overrides fields of that row. */
function buildState({ child, device, reward, request, preferences = {} }) {
  const requestIds = { id: 'request', childId: 'maya', rewardId: 'zoo', deviceId: 'tablet' };
  const data = buildData({
    children: [buildChild({ id: 'maya', ...child }), buildChild({ id: 'leo', sortOrder: 1 })],
    devices: [buildDevice({ id: 'tablet', ...device })],
    rewards: [buildReward({ id: 'zoo', ...reward })],
    rewardRequests: [buildRewardRequest({ ...requestIds, ...request })],
  });
  return { ...createInitialState(), deviceId: 'tablet', preferences, data };
}

describe('selectGoalReward', () => {
  const child = { goalRewardId: 'zoo' };

  test("returns the selected child's goal", () => {
    expect(selectGoalReward(buildState({ child }))).toMatchObject({ id: 'zoo' });
  });

  test.each([
    ['archived', { archived: true }],
    ['now only for a sibling', { childIds: ['leo'] }],
  ])('ignores a goal that is %s', (description, reward) => {
    expect(selectGoalReward(buildState({ child, reward }))).toBeNull();
  });
});

describe('selectPendingRequests', () => {
  test('includes the request of a child who is not selected', () => {
    const state = buildState({ preferences: { selectedChildId: 'leo' } });

    expect(selectPendingRequests(state)).toMatchObject([{ child: { id: 'maya' } }]);
  });

  test.each([
    ['an answered request', { request: { status: 'approved' } }],
    ['a request for an archived reward', { reward: { archived: true } }],
    ['a request for a reward that is now only for a sibling', { reward: { childIds: ['leo'] } }],
    ["an archived child's request", { child: { archived: true } }],
    ["a request on a sibling's own device", { device: { childId: 'leo' } }],
    ['a request for an unknown reward', { request: { rewardId: 'unknown' } }],
  ])('omits %s', (description, overrides) => {
    expect(selectPendingRequests(buildState(overrides))).toEqual([]);
  });
});

describe('answers', () => {
  const resolvedAt = new Date(2027, 0, 13, 18).toISOString();
  const ownRequest = { status: 'declined', resolvedAt };
  const phoneRequest = { ...ownRequest, deviceId: 'phone' };
  const ANSWER_DAY = '2027-01-13';
  const NEXT_DAY = '2027-01-14';

  test.each([
    ["this device's declined request", { request: ownRequest }],
    ["this device's approved request", { request: { ...ownRequest, status: 'approved' } }],
    ["a request of this device's child", { request: phoneRequest, device: { childId: 'maya' } }],
  ])('still include %s on the next day', (description, overrides) => {
    expect(selectAnsweredRequests(buildState(overrides), NEXT_DAY)).toHaveLength(1);
  });

  test("include another device's request only on the day of the answer", () => {
    const state = buildState({ request: phoneRequest });

    expect(selectAnsweredRequests(state, ANSWER_DAY)).toHaveLength(1);
    expect(selectAnsweredRequests(state, NEXT_DAY)).toEqual([]);
  });

  test("add no badge for another device's request", () => {
    expect(selectRequestBadgeCount(buildState({ request: phoneRequest }))).toBe(0);
  });

  test.each([
    ['a cancelled request', { request: { ...ownRequest, status: 'cancelled' } }],
    ["a request on a sibling's own device", { request: phoneRequest, device: { childId: 'leo' } }],
    [
      'a dismissed answer',
      { request: ownRequest, preferences: { dismissedRequestIds: ['request'] } },
    ],
  ])('omit %s', (description, overrides) => {
    expect(selectAnsweredRequests(buildState(overrides), ANSWER_DAY)).toEqual([]);
  });
});
