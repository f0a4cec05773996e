import * as Haptics from 'expo-haptics';

import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { SheetHeading } from '../../components/common/SheetHeading';
import { ItemIcon } from '../../components/ItemIcon';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { RewardProgress } from './RewardProgress';

function getMessage(reward, goal) {
  if (!goal) return 'Make it your goal and watch the jar fill.';
  if (goal.id === reward.id) {
    return 'This is your goal. Your points stay yours if you change your mind.';
  }
  return `Make it your goal instead of ${goal.title}. You keep all your points.`;
}

/** Offers to set `reward` as the goal, or to clear it when it already is the `goal`. */
export function GoalSheet({ childId, reward, goal, savings, isVisible, onClose }) {
  const { children } = useServices();
  const { showErrorToast } = useToast();
  const isGoal = goal?.id === reward.id;

  function setGoal(rewardId) {
    Haptics.selectionAsync();
    children.setGoal(childId, rewardId).catch(showErrorToast);
    onClose();
  }

  const footer = isGoal ? (
    <>
      <Button label="Keep going" onPress={onClose} />
      <Button label="Stop saving for this" variant="text" onPress={() => setGoal(null)} />
    </>
  ) : (
    <>
      <Button label="Save for this" icon="flag" onPress={() => setGoal(reward.id)} />
      <Button label="Not now" variant="text" onPress={onClose} />
    </>
  );

  return (
    <Sheet label="Savings goal" isVisible={isVisible} onClose={onClose} footer={footer}>
      <SheetHeading
        illustration={<ItemIcon icon={reward.icon} kind="redemption" size={72} />}
        title={reward.title}
        message={getMessage(reward, goal)}
      />
      <RewardProgress reward={reward} savings={savings} align="center" />
    </Sheet>
  );
}
