import { createSelector } from 'reselect';

import { getLocalDay } from '../../utils/dates';
import { isOwnRequest, isRewardAvailable } from '../../utils/rewards';
import { compareStrings } from '../../utils/sorting';
import { selectSelectableChildren } from './children';
import { selectCurrentDevice } from './family';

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
        status === 'pending' && children.includes(child) && isRewardAvailable(reward, child.id)
    )
);

const selectUndismissedAnswers = createSelector(
  [selectRequests, selectSelectableChildren, state => state.preferences.dismissedRequestIds],
  (requests, children, dismissedRequestIds = []) =>
    requests.filter(
      ({ id, status, child }) =>
        ANSWERED_STATUSES.includes(status) &&
        children.includes(child) &&
        !dismissedRequestIds.includes(id)
    )
);

/**
 * The answers to show on `today`. An own request's stays until it is dismissed. The child may look
 * on any shared device, so the others show it too, but only on the day that it was given.
 */
export const selectAnsweredRequests = createSelector(
  [selectUndismissedAnswers, selectCurrentDevice, (state, today) => today],
  (requests, device, today) =>
    requests.filter(
      request =>
        isOwnRequest(request, device) || getLocalDay(Date.parse(request.resolvedAt)) === today
    )
);

/** The number of requests, and of answers to own requests, that wait on this device. */
export function selectRequestBadgeCount(state) {
  const device = selectCurrentDevice(state);
  const answers = selectUndismissedAnswers(state).filter(request => isOwnRequest(request, device));
  return selectPendingRequests(state).length + answers.length;
}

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
