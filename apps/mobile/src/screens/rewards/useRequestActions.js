import { REPEAT_TAP_WINDOW_MS } from '../../config/gestures';
import { useCooldown } from '../../hooks/useCooldown';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectCurrentDevice } from '../../store/selectors/family';
import { selectPendingRequest } from '../../store/selectors/rewardRequests';
import { isOwnRequest } from '../../utils/rewards';

/** @returns {object} The actions on reward requests. Each shows its own failure in a toast. */
export function useRequestActions() {
  const { store, rewardRequests, parentMode, preferences } = useServices();
  const requireParentMode = useRequireParentMode();
  const { showToast, showErrorToast } = useToast();
  // Cancelling or declining moves the next request's buttons under the finger.
  const repeatTapWindow = useCooldown(REPEAT_TAP_WINDOW_MS);

  function createRequest(childId, reward) {
    if (selectPendingRequest(store.getState(), childId, reward.id)) return;
    showToast({ icon: reward.icon, message: `Asked for ${reward.title}` });
    rewardRequests.createRequest({ childId, rewardId: reward.id }).catch(showErrorToast);
  }

  async function cancelRequest(request) {
    if (repeatTapWindow.isActive()) return;
    repeatTapWindow.start();
    await rewardRequests.cancelRequest(request.id).catch(showErrorToast);
  }

  // The device may go straight back to the child, so one that was locked is locked again.
  async function declineRequest(request) {
    const wasLocked = !store.getState().isParentMode;
    if (repeatTapWindow.isActive() || !(await requireParentMode('to decline this request'))) return;
    repeatTapWindow.start();
    if (!isOwnRequest(request, selectCurrentDevice(store.getState()))) dismissAnswer(request.id);
    await rewardRequests.declineRequest(request.id).catch(showErrorToast);
    if (wasLocked) parentMode.lock();
  }

  function dismissAnswer(requestId) {
    const state = store.getState();
    const { dismissedRequestIds = [] } = state.preferences;
    const knownIds = dismissedRequestIds.filter(id => id in state.data.rewardRequests);
    preferences.update({ dismissedRequestIds: [...knownIds, requestId] });
  }

  return { createRequest, cancelRequest, declineRequest, dismissAnswer };
}
