import keyBy from 'lodash/keyBy';

import { createInitialState } from '../../src/store/createAppStore';
import { selectGoalReward } from '../../src/store/selectors/goals';
import {
  selectAnsweredRequests,
  selectPendingRequests,
} from '../../src/store/selectors/rewardRequests';
import { buildChild, buildDevice, buildReward, buildRewardRequest } from '../support/rowFactories';

/** Maya has asked for the zoo trip on this device. Each option overrides fields of that row. */
function buildState({ child, device, reward, request, preferences = {} }) {
  const state = createInitialState();
  const requestIds = { id: 'request', childId: 'maya', rewardId: 'zoo', deviceId: 'tablet' };
  const children = [buildChild({ id: 'maya', ...child }), buildChild({ id: 'leo', sortOrder: 1 })];
  const data = {
    ...state.data,
    children: keyBy(children, 'id'),
    devices: { tablet: buildDevice({ id: 'tablet', ...device }) },
    rewards: { zoo: buildReward({ id: 'zoo', ...reward }) },
    rewardRequests: { request: buildRewardRequest({ ...requestIds, ...request }) },
  };
  return { ...state, deviceId: 'tablet', preferences, data };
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
    ["an archived child's request", { child: { archived: true } }],
    ["a request on a sibling's own device", { device: { childId: 'leo' } }],
    ['a request for an unknown reward', { request: { rewardId: 'unknown' } }],
  ])('omits %s', (description, overrides) => {
    expect(selectPendingRequests(buildState(overrides))).toEqual([]);
  });
});

describe('selectAnsweredRequests', () => {
  test.each(['approved', 'declined'])("includes this device's %s request", status => {
    expect(selectAnsweredRequests(buildState({ request: { status } }))).toHaveLength(1);
  });

  test.each([
    ['a cancelled request', { request: { status: 'cancelled' } }],
    ["another device's request", { request: { status: 'declined', deviceId: 'phone' } }],
    [
      'a dismissed answer',
      { request: { status: 'declined' }, preferences: { dismissedRequestIds: ['request'] } },
    ],
  ])('omits %s', (description, overrides) => {
    expect(selectAnsweredRequests(buildState(overrides))).toEqual([]);
  });
});
