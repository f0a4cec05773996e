import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FactList } from '../../components/common/FactList';
import { IconBadge } from '../../components/common/IconBadge';
import { Screen } from '../../components/common/Screen';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { RecoveryForm } from '../../components/pinForm/RecoveryForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { selectFamily } from '../../store/selectors/family';

const TITLE = 'Forgot PIN';

const OPTIONS_WITHOUT_CODE = [
  {
    icon: 'people',
    title: 'Ask another parent',
    subtitle: 'The PIN is the same on every device.',
  },
  {
    icon: 'keypad',
    title: 'Try the PINs you often use',
    subtitle: 'Wrong tries never erase anything.',
  },
  {
    icon: 'calendar',
    title: 'Keep your history',
    subtitle: 'The statement exports without the PIN, if you need to start a new family.',
  },
];

export function ForgotPinScreen({ navigation }) {
  const { recovery } = useServices();
  const hasRecoveryCode = useAppStore(state => selectFamily(state)?.hasRecoveryCode);
  const pinReset = useSubmission({ mutationFn: values => recovery.resetPin(values) });

  if (pinReset.isSuccess) {
    return <PinResetSuccess navigation={navigation} />;
  }
  // A reset whose reply was lost has used up the code, and the form must stay to repeat it.
  if (!hasRecoveryCode && pinReset.isIdle) {
    return <NoRecoveryCode navigation={navigation} />;
  }
  return (
    <RecoveryForm
      title={TITLE}
      heading="Set a new PIN"
      message="Enter the recovery code you wrote down. Your points and history stay as they are."
      submitLabel="Save new PIN"
      mutation={pinReset}
    />
  );
}

function PinResetSuccess({ navigation }) {
  return (
    <Screen title={TITLE}>
      <EmptyState
        illustration={<IconBadge name="checkmark" size={72} color="deposit" tint="depositTint" />}
        title="Your new PIN is ready"
        message="That recovery code is now used up. Create another in case you need it again."
      >
        <Button label="Create a new code" onPress={() => navigation.replace('RecoveryCode')} />
        <Button label="Not now" variant="text" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

function NoRecoveryCode({ navigation }) {
  const footer = (
    <Button
      label="Open Statement"
      variant="secondary"
      onPress={() => navigation.popTo('Tabs', { screen: 'Statement' })}
    />
  );

  return (
    <Screen title={TITLE} footer={footer}>
      <ScreenIntro
        icon="key"
        title="There's no recovery code"
        message="Kudojar has no accounts, so only a recovery code can reset the PIN, and your family doesn't have one."
      />
      <FactList title="What you can do" facts={OPTIONS_WITHOUT_CODE} />
    </Screen>
  );
}
