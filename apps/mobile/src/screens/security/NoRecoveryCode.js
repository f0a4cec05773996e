import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { FactList } from '../../components/common/FactList';
import { Screen } from '../../components/common/Screen';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { StartOverSheet } from '../../components/sync/StartOverSheet';
import { useAppStore } from '../../hooks/useAppStore';

const PIN_OPTIONS = [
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
];

const START_OVER_OPTION = {
  icon: 'refresh',
  title: 'Start a new family',
  subtitle: 'Export the statement, which needs no PIN, then tap Start over.',
};

const REINSTALL_OPTION = {
  ...START_OVER_OPTION,
  subtitle:
    'Export the statement, which needs no PIN, then reinstall Kudojar. If this family comes back, Start over appears here.',
};

export function NoRecoveryCode({ title }) {
  const navigation = useNavigation();
  const canStartOver = useAppStore(state => state.preferences.canStartOver);
  const [isConfirming, setIsConfirming] = useState(false);
  const options = [...PIN_OPTIONS, canStartOver ? START_OVER_OPTION : REINSTALL_OPTION];

  const footer = (
    <>
      <Button
        label="Open Statement"
        variant="secondary"
        onPress={() => navigation.popTo('Tabs', { screen: 'Statement' })}
      />
      {canStartOver && (
        <Button label="Start over" variant="dangerText" onPress={() => setIsConfirming(true)} />
      )}
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScreenIntro
        icon="key"
        title="No recovery code?"
        message="Kudojar has no accounts, so only a code made beforehand can reset the PIN."
      />
      <FactList title="What you can do" facts={options} />
      <StartOverSheet isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </Screen>
  );
}
