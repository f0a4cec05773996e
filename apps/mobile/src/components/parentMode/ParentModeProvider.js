import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { ParentModeContext } from '../../context/ParentModeContext';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { PinSheet } from './PinSheet';

/** Owns the PIN prompt that starts parent mode; see `useRequireParentMode`. */
export function ParentModeProvider({ children }) {
  const navigation = useNavigation();
  const { parentMode } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  const [reason, setReason] = useState(null);
  const pendingResolvers = useRef([]);

  const requireParentMode = useCallback(
    async promptReason => {
      // After a resume, `isParentMode` can be stale until the countdown's next check.
      if (parentMode.getRemainingMs() > 0) return true;

      setReason(promptReason);
      setIsVisible(true);
      return new Promise(resolve => pendingResolvers.current.push(resolve));
    },
    [parentMode]
  );

  function closePrompt(isUnlocked) {
    setIsVisible(false);
    pendingResolvers.current.splice(0).forEach(resolve => resolve(isUnlocked));
  }

  async function submitPin(pin) {
    await parentMode.unlock(pin);
    closePrompt(true);
  }

  function openForgotPin() {
    closePrompt(false);
    navigation.navigate('ForgotPin');
  }

  return (
    <ParentModeContext value={requireParentMode}>
      {children}
      <PinSheet
        isVisible={isVisible}
        reason={reason}
        onSubmit={submitPin}
        onClose={() => closePrompt(false)}
      >
        <Button label="Forgot PIN?" variant="text" isCompact onPress={openForgotPin} />
      </PinSheet>
    </ParentModeContext>
  );
}
