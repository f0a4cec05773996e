import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { FactList } from '../../components/common/FactList';
import { Screen } from '../../components/common/Screen';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { PinSheet } from '../../components/parentMode/PinSheet';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectFamily } from '../../store/selectors/family';
import { RecoveryCodeDisplay } from './RecoveryCodeDisplay';

const FACTS = [
  { icon: 'keypad', title: 'Forgot the PIN?', subtitle: 'The code lets you set a new one.' },
  {
    icon: 'phone-portrait',
    title: 'Lost your phone?',
    subtitle: 'It brings your family onto a new device.',
  },
  { icon: 'create', title: 'Have a pen ready', subtitle: "It's shown once, and works once." },
];

const CREATE_TEXT = {
  intro: {
    icon: 'key',
    title: 'A spare key for your family',
    message: 'Kudojar has no accounts, so this code is the only way to get back in.',
  },
  buttonLabel: 'Create recovery code',
  pinReason: 'to create a recovery code',
};

const REPLACE_TEXT = {
  intro: {
    icon: 'shield-checkmark',
    title: 'Your family has a code',
    message: "Can't find it? Make a new one. The old code then stops working.",
  },
  buttonLabel: 'Replace recovery code',
  pinReason: 'to replace the code. The old one will stop working.',
};

export function RecoveryCodeScreen({ navigation }) {
  const { recovery } = useServices();
  const hasRecoveryCode = useAppStore(state => selectFamily(state)?.hasRecoveryCode);
  const [isPinSheetVisible, setIsPinSheetVisible] = useState(false);
  // The code exists only in this state: it is never written to the device.
  const [code, setCode] = useState(null);
  // Fixed on mount, because creating a code changes `hasRecoveryCode` while the sheet is open.
  const [{ intro, buttonLabel, pinReason }] = useState(
    hasRecoveryCode ? REPLACE_TEXT : CREATE_TEXT
  );

  async function createCode(pin) {
    setCode(await recovery.createRecoveryCode(pin));
    setIsPinSheetVisible(false);
  }

  const footer = code ? (
    <Button label="Done" onPress={() => navigation.goBack()} />
  ) : (
    <Button label={buttonLabel} onPress={() => setIsPinSheetVisible(true)} />
  );

  return (
    <Screen title="Recovery code" footer={footer}>
      {code ? (
        <RecoveryCodeDisplay code={code} />
      ) : (
        <>
          <ScreenIntro {...intro} />
          <FactList facts={FACTS} />
        </>
      )}
      <PinSheet
        isVisible={isPinSheetVisible}
        reason={pinReason}
        onSubmit={createCode}
        onClose={() => setIsPinSheetVisible(false)}
      />
    </Screen>
  );
}
