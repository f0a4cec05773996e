import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { useToast } from '../../hooks/useToast';

/** Confirms the removal of `device`, which is not this one. */
export function RemoveDeviceSheet({ device, isVisible, onRemoved, onClose, onHidden }) {
  const { devices } = useServices();
  const { showToast } = useToast();
  const requireParentMode = useRequireParentMode();
  const removal = useSubmission({
    mutationFn: () => devices.removeDevice(device.id),
    onSuccess() {
      showToast({ message: `${device.label} removed` });
      onClose();
      onRemoved?.();
    },
  });

  async function removeDevice() {
    if (await requireParentMode('to remove a device')) await removal.submit();
  }

  function handleHidden() {
    removal.reset();
    onHidden?.();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive
      icon="trash"
      title={`Remove “${device.label}”?`}
      message="When it next connects, it loses your family's data and any unsent changes. The points it logged stay. Your invite stops working."
      confirmLabel="Remove"
      error={removal.error}
      onConfirm={removeDevice}
      onClose={onClose}
      onHidden={handleHidden}
    />
  );
}
