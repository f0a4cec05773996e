import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { PinEntry } from '../../components/parentMode/PinEntry';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { AppError } from '../../services/AppError';
import { selectPendingRequest } from '../../store/selectors/rewardRequests';
import { getMissingPoints } from '../../utils/points';
import { isRewardAvailable } from '../../utils/rewards';
import { BlockedActions } from './BlockedActions';
import { RedemptionSummary } from './RedemptionSummary';
import { useRequestActions } from './useRequestActions';

/** The error that a redemption would fail with whatever the PIN, or null. */
function getBlockingError({ missingPoints, isOffline }) {
  if (missingPoints > 0) return { code: 'insufficient_balance', details: { missingPoints } };
  return isOffline ? { code: 'offline' } : null;
}

/**
 * The PIN prompt of one redemption. It opens on mount, and calls `onFinish(isRedeemed)` once it has
 * closed.
 */
export function RedeemSheet({ child: initialChild, reward: initialReward, onFinish }) {
  const { store, ledger } = useServices();
  const { createRequest, dismissAnswer } = useRequestActions();
  const [status, setStatus] = useState('open');
  const isOffline = useAppStore(state => state.isOffline);
  // Once the PIN is sent the redemption cannot be cancelled, so the sheet waits for its outcome.
  const [isSubmitted, setIsSubmitted] = useState(false);
  // A parent approves only the cost on screen, so the reward is refreshed only after a refusal.
  const [reward, setReward] = useState(initialReward);
  // The new balance arrives before the sheet closes, and must not be reduced a second time.
  const [submittedChild, setSubmittedChild] = useState(null);
  const currentChild = useAppStore(state => state.data.children[initialChild.id]);
  const child = submittedChild ?? currentChild ?? initialChild;
  // Naming the request makes the server refuse if another parent answers it in the meantime.
  const [requestId] = useState(
    () => selectPendingRequest(store.getState(), child.id, reward.id)?.id
  );

  async function submitPin(pin) {
    setIsSubmitted(true);
    setSubmittedChild(child);
    try {
      await ledger.redeem({ childId: child.id, reward, pin, requestId });
    } catch (error) {
      setIsSubmitted(false);
      // After a lost reply, a lower balance may be this redemption's own, which a retry confirms.
      if (error.code !== 'offline') setSubmittedChild(null);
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

  function closeSheet() {
    if (!isSubmitted) setStatus('closed');
  }

  function askParent() {
    createRequest(child.id, reward);
    closeSheet();
  }

  const missingPoints = getMissingPoints(reward, child.balance);
  const blockingError = isSubmitted ? null : getBlockingError({ missingPoints, isOffline });
  const canAskParent = !requestId && missingPoints === 0;

  const footer = blockingError && (
    <BlockedActions
      error={blockingError}
      onAskParent={canAskParent ? askParent : undefined}
      onClose={closeSheet}
    />
  );

  return (
    <Sheet
      label={blockingError ? 'Redeem reward' : 'Enter parent PIN'}
      isVisible={status === 'open'}
      footer={footer}
      onClose={closeSheet}
      onHidden={() => onFinish(status === 'redeemed')}
    >
      <RedemptionSummary child={child} reward={reward} hasPinHeading={!blockingError} />
      {!blockingError && (
        <>
          <PinEntry onSubmit={submitPin} onCancel={closeSheet} />
          {canAskParent && (
            <Button
              label="Ask a parent"
              icon="hand-right"
              variant="secondary"
              disabled={isSubmitted}
              onPress={askParent}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
