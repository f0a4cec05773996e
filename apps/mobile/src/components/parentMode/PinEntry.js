import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { PIN_LENGTH } from '../../config/limits';
import { useAppStore } from '../../hooks/useAppStore';
import { PinDots } from './PinDots';
import { PinKeypad } from './PinKeypad';
import { PinStatus } from './PinStatus';

/** Calls `onSubmit(pin)` after the last digit, and shows the error if its promise rejects. */
export function PinEntry({ onSubmit, onCancel }) {
  const isPinLocked = useAppStore(state => state.isPinLocked);
  const { control, getValues, setValue } = useForm({ defaultValues: { pin: '' } });
  const digitCount = useWatch({ control, name: 'pin' }).length;

  const submission = useMutation({
    mutationFn: pin => onSubmit(pin),
    onError() {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
    },
    onSettled: () => setValue('pin', ''),
  });
  const hasLockoutEnded = submission.error?.code === 'pin_locked' && !isPinLocked;
  const error = hasLockoutEnded ? null : submission.error;

  function appendDigit(digit) {
    const pin = getValues('pin') + digit;
    if (pin.length > PIN_LENGTH) return;

    Haptics.selectionAsync();
    submission.reset();
    setValue('pin', pin);
    if (pin.length === PIN_LENGTH) submission.mutate(pin);
  }

  function deleteDigit() {
    const pin = getValues('pin');
    const isSubmitted = pin.length === PIN_LENGTH;
    if (pin === '' || isSubmitted) return;

    Haptics.selectionAsync();
    setValue('pin', pin.slice(0, -1));
  }

  return (
    <View style={styles.container}>
      <PinDots digitCount={digitCount} hasError={Boolean(error)} />
      <PinStatus isLocked={isPinLocked} isPending={submission.isPending} error={error} />
      <PinKeypad
        disabled={isPinLocked}
        onDigit={appendDigit}
        onBackspace={deleteDigit}
        onCancel={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
