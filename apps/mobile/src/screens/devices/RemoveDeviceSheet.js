import { useMutation } from '@tanstack/react-query';

import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Confirms the removal of `device`, which is not this one. */
export function RemoveDeviceSheet({ device, isVisible, onRemoved, onClose }) {
  const { devices } = useServices();
  const { showToast } = useToast();
  const requireParentMode = useRequireParentMode();
  const removal = useMutation({
    mutationFn: () => devices.removeDevice(device.id),
    onSuccess() {
      showToast({ message: `${device.label} removed` });
      onClose();
      onRemoved?.();
    },
  });

  async function removeDevice() {
    if (await requireParentMode('to remove a device')) {
      removal.mutate();
    }
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive
      icon="trash"
      title={`Remove “${device.label}”?`}
      message="Your family's data is erased from it when it next connects, with anything it hasn't sent. The points it logged stay. Your current invite stops working too."
      confirmLabel="Remove"
      isLoading={removal.isPending}
      error={removal.error}
      onConfirm={removeDevice}
      onClose={onClose}
      onHidden={removal.reset}
    />
  );
}
