import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { JarWithItems } from '../../components/JarWithItems';
import { STARTER_PACKS } from '../../config/starterPacks';
import { useOpenParentScreen } from '../../hooks/useOpenParentScreen';

const PIN_REASON = 'to add rewards';

export function NoRewardsState() {
  const openParentScreen = useOpenParentScreen();

  return (
    <EmptyState
      illustration={<JarWithItems items={STARTER_PACKS[1].rewards} />}
      title="No rewards yet."
      message="Add something worth saving for, like a film night or a trip to the zoo."
    >
      <Button
        label="Choose starter rewards"
        onPress={() => openParentScreen('StarterPack', PIN_REASON)}
      />
      <Button
        label="Add a reward"
        variant="secondary"
        onPress={() => openParentScreen('RewardEditor', PIN_REASON)}
      />
    </EmptyState>
  );
}
