import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectPendingRequest } from '../../store/selectors/rewardRequests';

/** @returns {object} The actions on reward requests. Each shows its own failure in a toast. */
export function useRequestActions() {
  const { store, rewardRequests, parentMode, preferences } = useServices();
  const requireParentMode = useRequireParentMode();
  const { showToast, showErrorToast } = useToast();

  function createRequest(childId, reward) {
    if (selectPendingRequest(store.getState(), childId, reward.id)) {
      return;
    }
    showToast({ icon: reward.icon, message: `Asked for ${reward.title}` });
    rewardRequests.createRequest({ childId, rewardId: reward.id }).catch(showErrorToast);
  }

  function cancelRequest(requestId) {
    return rewardRequests.cancelRequest(requestId).catch(showErrorToast);
  }

  // The device may go straight back to the child, so one that was locked is locked again.
  async function declineRequest(requestId) {
    const wasLocked = !store.getState().isParentMode;
    if (!(await requireParentMode('to decline this request'))) {
      return;
    }
    await rewardRequests.declineRequest(requestId).catch(showErrorToast);
    if (wasLocked) {
      parentMode.lock();
    }
  }

  function dismissAnswer(requestId) {
    const state = store.getState();
    const { dismissedRequestIds = [] } = state.preferences;
    const knownIds = dismissedRequestIds.filter(id => id in state.data.rewardRequests);
    preferences.update({ dismissedRequestIds: [...knownIds, requestId] });
  }

  return { createRequest, cancelRequest, declineRequest, dismissAnswer };
}
