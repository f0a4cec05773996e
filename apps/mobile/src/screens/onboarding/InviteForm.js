import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useForm } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../components/common/Button';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { FormTextField } from '../../components/common/FormTextField';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../utils/errorMessages';
import { parseInviteText } from '../../utils/inviteText';
import { InviteScanner } from './InviteScanner';

/** Passes scanned or pasted text to `onSubmit`. `error` is why the last scan or link failed. */
export function InviteForm({ title, error, onSubmit }) {
  const navigation = useNavigation();
  const { apiUrl } = useServices();
  const { clearErrors, control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { text: '' },
  });
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // Above the keyboard, a footer with an error would cover the field on a small phone.
  const isErrorVisible = !isKeyboardVisible && !formState.errors.text;
  const submitForm = handleSubmit(({ text }) => onSubmit(text));

  function validateText(text) {
    const result = parseInviteText(text, apiUrl);
    return result.error ? getErrorMessage(result.error) : true;
  }

  function submitScan(text) {
    // The field's error would hide the scan's.
    if (formState.errors.text) clearErrors();
    onSubmit(text);
  }

  async function submitClipboard() {
    // A refused paste is treated like an empty clipboard.
    const text = await Clipboard.getStringAsync().catch(() => '');
    setValue('text', text, { shouldDirty: true });
    await submitForm();
  }

  const footer = (
    <>
      {isErrorVisible && <ErrorMessage error={error} />}
      {formState.isDirty ? (
        <Button label="Continue" onPress={submitForm} />
      ) : (
        <Button label="Paste link" icon="clipboard-outline" onPress={submitClipboard} />
      )}
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <InviteScanner onScan={submitScan} />
      <FormTextField
        control={control}
        name="text"
        rules={{ validate: validateText }}
        label="Invite link"
        placeholder="Paste it here"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Use a recovery code"
        icon="key-outline"
        variant="text"
        onPress={() => navigation.navigate('RecoverFamily')}
      />
    </Screen>
  );
}
