import { FormTextField } from '../../components/common/FormTextField';
import { MAX_TITLE_LENGTH } from '../../config/limits';
import { createTextRules } from '../../utils/validation';

const RULES = createTextRules({ maxLength: MAX_TITLE_LENGTH, requiredMessage: 'Enter a title.' });

export function TitleField({ control, placeholder }) {
  return (
    <FormTextField
      control={control}
      name="title"
      label="Title"
      placeholder={placeholder}
      rules={RULES}
      characterLimit={MAX_TITLE_LENGTH}
      returnKeyType="done"
    />
  );
}
