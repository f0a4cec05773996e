import { useForm } from 'react-hook-form';

import { useControlFontScale } from '../../hooks/useControlFontScale';
import { useLayout } from '../../hooks/useLayout';
import { getErrorMessage } from '../../utils/errorMessages';
import { parseRecoveryCode, validateRecoveryCode } from '../../utils/recoveryCode';
import { Button } from '../common/Button';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';
import { ErrorMessage } from '../common/ErrorMessage';
import { FormTextField } from '../common/FormTextField';
import { Screen } from '../common/Screen';
import { ScreenIntro } from '../common/ScreenIntro';
import { NEW_PIN_DEFAULTS, NewPinFields } from './NewPinFields';

const isCodeError = error => error?.code === 'recovery_code_invalid';

/** A screen that passes `{recoveryCode, pin}` to `submission`, a `useSubmission` result. */
export function RecoveryForm({ title, heading, message, submitLabel, submission, children }) {
  const { isNarrow, hasLargeText } = useLayout();
  const maxFontScale = useControlFontScale();
  const form = useForm({ defaultValues: { recoveryCode: '', ...NEW_PIN_DEFAULTS } });

  function showCodeError(error) {
    if (isCodeError(error)) {
      form.setError('recoveryCode', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  const submitForm = form.handleSubmit(({ recoveryCode, pin }) =>
    submission.submit(
      { recoveryCode: parseRecoveryCode(recoveryCode), pin },
      { onError: showCodeError }
    )
  );

  const footer = (
    <>
      {!isCodeError(submission.error) && <ErrorMessage error={submission.error} />}
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScreenIntro icon="key" title={heading} message={message} />
      <FormTextField
        control={form.control}
        name="recoveryCode"
        rules={{ validate: validateRecoveryCode }}
        label="Recovery code"
        placeholder="Six groups of four"
        multiline={isNarrow || hasLargeText}
        maxFontSizeMultiplier={maxFontScale}
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('pin')}
      />
      <NewPinFields form={form} />
      {children}
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
