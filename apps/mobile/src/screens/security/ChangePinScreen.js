import { useForm } from 'react-hook-form';

import { Button } from '../../components/common/Button';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { InlineMessage } from '../../components/common/InlineMessage';
import { Screen } from '../../components/common/Screen';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { NEW_PIN_DEFAULTS, NewPinFields } from '../../components/pinForm/NewPinFields';
import { PinField } from '../../components/pinForm/PinField';
import { useAppStore } from '../../hooks/useAppStore';
import { useLockoutMessage } from '../../hooks/useLockoutMessage';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errorMessages';
import { createIconKey } from '../../utils/icons';

// These appear beside the field and as the lockout notice, so `ErrorMessage` leaves them out.
const isWrongPinError = error => ['pin_incorrect', 'pin_locked'].includes(error?.code);

export function ChangePinScreen({ navigation }) {
  const { parentMode } = useServices();
  const { showToast } = useToast();
  const isPinLocked = useAppStore(state => state.isPinLocked);
  const form = useForm({ defaultValues: { currentPin: '', ...NEW_PIN_DEFAULTS } });

  const pinChange = useSubmission({
    mutationFn: ({ currentPin, pin }) => parentMode.changePin({ currentPin, pin }),
    onSuccess: () => showToast({ icon: createIconKey('checkmark-circle'), message: 'PIN changed' }),
    onError(error) {
      if (isWrongPinError(error)) form.setValue('currentPin', '');
      if (error.code === 'pin_incorrect') {
        form.setError('currentPin', { message: getErrorMessage(error) }, { shouldFocus: true });
      }
    },
  });
  const submitForm = form.handleSubmit(values =>
    pinChange.submit(values, { onSuccess: () => navigation.goBack() })
  );

  const footer = (
    <>
      {isPinLocked && <LockoutNotice />}
      {!isWrongPinError(pinChange.error) && <ErrorMessage error={pinChange.error} />}
      <Button label="Save new PIN" disabled={isPinLocked} onPress={submitForm} />
    </>
  );

  return (
    <Screen title="Change PIN" footer={footer}>
      <ScreenIntro
        icon="keypad"
        title="Choose a new PIN"
        message="It changes on all your devices."
      />
      <PinField
        control={form.control}
        name="currentPin"
        label="Current PIN"
        onComplete={() => form.setFocus('pin')}
      />
      <NewPinFields form={form} />
      <Button label="Forgot PIN?" variant="text" onPress={() => navigation.replace('ForgotPin')} />
    </Screen>
  );
}

// The `error` variant would announce the message again every second.
function LockoutNotice() {
  const message = useLockoutMessage();
  return <InlineMessage icon="time" message={message} />;
}
