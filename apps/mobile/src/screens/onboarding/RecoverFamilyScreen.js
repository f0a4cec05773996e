import { RecoveryForm } from '../../components/pinForm/RecoveryForm';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';

export function RecoverFamilyScreen() {
  const { recovery, preferences } = useServices();
  const submission = useSubmission({
    mutationFn: values => recovery.recoverFamily(values),
    // Persisted, so that `LostDeviceSheet` still opens after an interrupted download.
    onSuccess: () => preferences.update({ isLostDevicePromptPending: true }),
  });

  return (
    <RecoveryForm
      title="Recover family"
      heading="Bring your family back"
      message="Enter the recovery code you wrote down, and choose a new parent PIN."
      submitLabel="Recover family"
      submission={submission}
    />
  );
}
