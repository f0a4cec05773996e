import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { PinSheet } from '../../components/parentMode/PinSheet';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { AppError } from '../../services/AppError';
import { selectPendingRequest } from '../../store/selectors/rewardRequests';
import { isRewardAvailable } from '../../utils/rewards';
import { RedemptionSummary } from './RedemptionSummary';
import { useRequestActions } from './useRequestActions';

/**
 * The PIN prompt of one redemption. It opens on mount, and calls `onFinish(isRedeemed)` once it has
 * closed.
 */
export function RedeemSheet({ child: initialChild, reward: initialReward, onFinish }) {
  const { store, ledger } = useServices();
  const { createRequest, dismissAnswer } = useRequestActions();
  const [status, setStatus] = useState('open');
  // A parent approves only the cost on screen, so the reward is refreshed only after a refusal.
  const [reward, setReward] = useState(initialReward);
  // The new balance arrives before the sheet closes, and must not be reduced a second time.
  const [submittedChild, setSubmittedChild] = useState(null);
  const child = useAppStore(state => state.data.children[initialChild.id]) ?? initialChild;
  // Naming the request makes the server refuse if another parent answers it in the meantime.
  const [requestId] = useState(
    () => selectPendingRequest(store.getState(), child.id, reward.id)?.id
  );

  async function submitPin(pin) {
    setSubmittedChild(child);
    try {
      await ledger.redeem({ childId: child.id, reward, pin, requestId });
    } catch (error) {
      setSubmittedChild(null);
      const currentReward = store.getState().data.rewards[reward.id] ?? reward;
      setReward(currentReward);
      throw isRewardAvailable(currentReward, child.id) ? error : new AppError('reward_not_found');
    }
    if (requestId) {
      // The celebration is the answer on this device.
      dismissAnswer(requestId);
    }
    setStatus('redeemed');
  }

  // Once the PIN is sent the redemption cannot be cancelled, so the sheet waits for its outcome.
  const isSubmitted = submittedChild !== null;

  function closeSheet() {
    if (!isSubmitted) setStatus('closed');
  }

  function askParent() {
    createRequest(child.id, reward);
    closeSheet();
  }

  return (
    <PinSheet
      isVisible={status === 'open'}
      heading={<RedemptionSummary child={submittedChild ?? child} reward={reward} />}
      onSubmit={submitPin}
      onClose={closeSheet}
      onHidden={() => onFinish(status === 'redeemed')}
    >
      {!requestId && (
        <Button
          label="Ask a parent"
          icon="hand-right"
          variant="secondary"
          disabled={isSubmitted}
          onPress={askParent}
        />
      )}
    </PinSheet>
  );
}
