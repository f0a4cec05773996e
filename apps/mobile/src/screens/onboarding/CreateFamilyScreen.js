import { useForm } from 'react-hook-form';

import { Button } from '../../components/common/Button';
import { DiscardChangesGuard } from '../../components/common/DiscardChangesGuard';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { FormTextField } from '../../components/common/FormTextField';
import { InlineMessage } from '../../components/common/InlineMessage';
import { Screen } from '../../components/common/Screen';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { NEW_PIN_DEFAULTS, NewPinFields } from '../../components/pinForm/NewPinFields';
import { MAX_FAMILY_NAME_LENGTH } from '../../config/limits';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { normalizeText } from '../../utils/text';
import { createTextRules } from '../../utils/validation';
import { JarBadge } from './JarBadge';

const NAME_RULES = createTextRules({
  maxLength: MAX_FAMILY_NAME_LENGTH,
  requiredMessage: 'Enter a name for your family.',
});

export function CreateFamilyScreen() {
  const { session } = useServices();
  const form = useForm({ defaultValues: { name: '', ...NEW_PIN_DEFAULTS } });
  const creation = useSubmission({
    mutationFn: ({ name, pin }) => session.createFamily({ name: normalizeText(name), pin }),
  });

  const footer = (
    <>
      <ErrorMessage error={creation.error} />
      <Button
        label="Create family"
        onPress={form.handleSubmit(values => creation.submit(values))}
      />
    </>
  );

  return (
    <Screen title="New family" footer={footer}>
      <ScreenIntro
        illustration={<JarBadge size={104} fillRatio={0.3} />}
        title="Start your family's jar"
        message="All it takes is a name and a PIN."
      />
      <FormTextField
        control={form.control}
        name="name"
        rules={NAME_RULES}
        label="Family name"
        placeholder="e.g. The Parkers"
        characterLimit={MAX_FAMILY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('pin')}
      />
      <NewPinFields form={form} label="Parent PIN" />
      <InlineMessage
        icon="lock-closed"
        message="Pick a PIN your children won't guess. It approves their rewards."
      />
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
