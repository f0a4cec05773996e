import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconBadge } from '../../components/common/IconBadge';
import { Screen } from '../../components/common/Screen';
import { RecoveryForm } from '../../components/pinForm/RecoveryForm';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { selectFamily } from '../../store/selectors/family';
import { NoRecoveryCode } from './NoRecoveryCode';

const TITLE = 'Forgot PIN';
const SUCCESS_TITLE = 'Your new PIN is ready';

export function ForgotPinScreen({ navigation }) {
  const { recovery } = useServices();
  const hasRecoveryCode = useAppStore(state => selectFamily(state)?.hasRecoveryCode);
  const pinReset = useSubmission({ mutationFn: values => recovery.resetPin(values) });
  const [isCodeLost, setIsCodeLost] = useState(false);

  if (pinReset.isSuccess) return <PinResetSuccess navigation={navigation} />;
  // A reset whose reply was lost has used up the code, and the form must stay to repeat it.
  if (isCodeLost || (!hasRecoveryCode && pinReset.isIdle)) return <NoRecoveryCode title={TITLE} />;
  return (
    <RecoveryForm
      title={TITLE}
      heading="Set a new PIN"
      message="Enter the recovery code you wrote down. Your points and history stay as they are."
      submitLabel="Save new PIN"
      submission={pinReset}
    >
      <Button label="I can't find the code" variant="text" onPress={() => setIsCodeLost(true)} />
    </RecoveryForm>
  );
}

function PinResetSuccess({ navigation }) {
  useAnnouncement(SUCCESS_TITLE);

  return (
    <Screen title={TITLE}>
      <EmptyState
        illustration={
          <IconBadge name="checkmark-circle" size={72} color="deposit" tint="depositTint" />
        }
        title={SUCCESS_TITLE}
        message="That recovery code is now used up. Create another in case you need it again."
      >
        <Button label="Create a new code" onPress={() => navigation.replace('RecoveryCode')} />
        <Button label="Not now" variant="text" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
