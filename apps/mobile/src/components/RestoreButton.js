import { useToast } from '../hooks/useToast';
import { Button } from './common/Button';

/** The accessory of an archived row. `onRestore` returns the promise of a queued write. */
export function RestoreButton({ name, icon, onRestore }) {
  const { showToast, showErrorToast } = useToast();

  function handlePress() {
    showToast({ icon, message: `${name} restored` });
    onRestore().catch(showErrorToast);
  }

  return (
    <Button
      label="Restore"
      aria-label={`Restore ${name}`}
      variant="text"
      isCompact
      onPress={handlePress}
    />
  );
}
