import { useState } from 'react';

import { ChildSwitcher } from '../../components/ChildSwitcher';
import { TabScreen } from '../../components/TabScreen';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { selectChildRewards } from '../../store/selectors/catalog';
import { selectSelectedChild } from '../../store/selectors/children';
import { selectUnsettledNet } from '../../store/selectors/entries';
import { selectGoalReward } from '../../store/selectors/goals';
import {
  selectAnsweredRequests,
  selectPendingRequests,
} from '../../store/selectors/rewardRequests';
import { getRewardStatus } from '../../utils/rewards';
import { BalanceChip } from './BalanceChip';
import { Celebration } from './Celebration';
import { createListItems } from './createListItems';
import { GoalSheet } from './GoalSheet';
import { NoRewardsState } from './NoRewardsState';
import { RedeemSheet } from './RedeemSheet';
import { RewardsList } from './RewardsList';

export function RewardsScreen() {
  const child = useAppStore(selectSelectedChild);
  const rewards = useAppStore(selectChildRewards);
  const goal = useAppStore(selectGoalReward);
  const unsettledNet = useAppStore(state => selectUnsettledNet(state, child.id));
  const pendingRequests = useAppStore(selectPendingRequests);
  const today = useToday();
  const answeredRequests = useAppStore(state => selectAnsweredRequests(state, today));
  const [redemption, setRedemption] = useState(null);
  const [celebration, setCelebration] = useState(null);
  const [goalChoice, setGoalChoice] = useState(null);

  const { balance } = child;
  const savings = { balance, unsettledNet };
  const items = createListItems({ rewards, goal, balance, pendingRequests, answeredRequests });
  const isEmpty = items.length === 0;

  function openReward(reward) {
    if (getRewardStatus(reward, savings).isAffordable) {
      setRedemption({ child, reward });
    } else {
      setGoalChoice({ childId: child.id, reward, goal, savings, isVisible: true });
    }
  }

  function finishRedemption(isRedeemed) {
    setCelebration(isRedeemed ? redemption : null);
    setRedemption(null);
  }

  return (
    <>
      <TabScreen
        title="Rewards"
        headerActions={<BalanceChip balance={balance} />}
        isScrollable={isEmpty}
      >
        {isEmpty ? (
          <>
            <ChildSwitcher />
            <NoRewardsState />
          </>
        ) : (
          <RewardsList
            items={items}
            savings={savings}
            onPressReward={openReward}
            onApprove={setRedemption}
            onCelebrate={setCelebration}
          />
        )}
      </TabScreen>
      {goalChoice && (
        <GoalSheet
          {...goalChoice}
          onClose={() => setGoalChoice({ ...goalChoice, isVisible: false })}
        />
      )}
      {redemption && (
        <RedeemSheet
          key={redemption.reward.id}
          child={redemption.child}
          reward={redemption.reward}
          onFinish={finishRedemption}
        />
      )}
      {celebration && (
        <Celebration
          child={celebration.child}
          reward={celebration.reward}
          onHidden={() => setCelebration(null)}
        />
      )}
    </>
  );
}
