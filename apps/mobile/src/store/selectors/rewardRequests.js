import { createSelector } from 'reselect';

import { compareStrings } from '../../utils/sorting';
import { selectSelectableChildren } from './children';

const ANSWERED_STATUSES = ['approved', 'declined'];

/** Every request, oldest first, with its `child` and `reward` rows. */
const selectRequests = createSelector(
  [state => state.data.rewardRequests, state => state.data.children, state => state.data.rewards],
  (requests, children, rewards) =>
    Object.values(requests)
      .map(request => ({
        ...request,
        child: children[request.childId],
        reward: rewards[request.rewardId],
      }))
      // A queued request can outlive a queued child or reward that the server has refused.
      .filter(({ child, reward }) => child && reward)
      .sort((first, second) => compareStrings(first.requestedAt, second.requestedAt))
);

/** The unanswered requests of the children that this device shows, for rewards still on offer. */
export const selectPendingRequests = createSelector(
  [selectRequests, selectSelectableChildren],
  (requests, children) =>
    requests.filter(
      ({ status, child, reward }) =>
        status === 'pending' && children.includes(child) && !reward.archived && !reward.deleted
    )
);

/** This device's own requests whose answer has not been dismissed. */
export const selectAnsweredRequests = createSelector(
  [selectRequests, state => state.deviceId, state => state.preferences.dismissedRequestIds],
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
