import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { JarWithItems } from '../../components/JarWithItems';
import { STARTER_PACKS } from '../../config/starterPacks';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';

export function NoRewards() {
  const navigation = useNavigation();
  const requireParentMode = useRequireParentMode();

  async function openParentScreen(routeName) {
    if (await requireParentMode('to add rewards')) {
      navigation.navigate(routeName);
    }
  }

  return (
    <EmptyState
      illustration={<JarWithItems items={STARTER_PACKS[1].rewards} />}
      title="No rewards yet."
      message="Add something worth saving for, like a film night or a trip to the zoo."
    >
      <Button
        label="Choose starter rewards"
        icon="sparkles"
        onPress={() => openParentScreen('StarterPack')}
      />
      <Button
        label="Add a reward"
        variant="secondary"
        onPress={() => openParentScreen('RewardEditor')}
      />
    </EmptyState>
  );
}
