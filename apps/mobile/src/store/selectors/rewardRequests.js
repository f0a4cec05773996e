import { createSelector } from 'reselect';

import { selectActiveRewards } from './catalog';
import { selectSelectableChildren } from './children';
import { compareStrings } from './sorting';

const ANSWERED_STATUSES = ['approved', 'declined'];

const selectSortedRequests = createSelector([state => state.data.rewardRequests], requests =>
  Object.values(requests).sort((first, second) =>
    compareStrings(first.requestedAt, second.requestedAt)
  )
);

/** The unanswered requests for active rewards, of the children this device shows; oldest first. */
export const selectPendingRequests = createSelector(
  [selectSortedRequests, selectSelectableChildren, selectActiveRewards],
  (requests, children, rewards) =>
    requests.filter(
      request =>
        request.status === 'pending' &&
        children.some(child => child.id === request.childId) &&
        rewards.some(reward => reward.id === request.rewardId)
    )
);

/** This device's own requests whose answer has not been dismissed; oldest first. */
export const selectAnsweredRequests = createSelector(
  [selectSortedRequests, state => state.deviceId, state => state.preferences.dismissedRequestIds],
  (requests, deviceId, dismissedRequestIds = []) =>
    requests.filter(
      request =>
        request.deviceId === deviceId &&
        ANSWERED_STATUSES.includes(request.status) &&
        !dismissedRequestIds.includes(request.id)
    )
);

/** The number of requests and answers that wait for someone on this device. */
export const selectRequestBadgeCount = state =>
  selectPendingRequests(state).length + selectAnsweredRequests(state).length;

/**
 * @param {import('../createAppStore').AppState} state
 * @param {string} childId
 * @param {string} rewardId
 * @returns {import('../tables').Schemas['RewardRequest'] | undefined}
 */
export function selectPendingRequest(state, childId, rewardId) {
  return selectPendingRequests(state).find(
    request => request.childId === childId && request.rewardId === rewardId
  );
}
