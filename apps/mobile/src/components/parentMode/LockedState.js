import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function LockedState({ reason }) {
  const requireParentMode = useRequireParentMode();

  function showPinPrompt() {
    requireParentMode(reason);
  }

  return (
    <EmptyState icon="lock-closed" title="Parents only" message={`Enter the PIN ${reason}.`}>
      <Button label="Enter PIN" onPress={showPinPrompt} />
    </EmptyState>
  );
}
