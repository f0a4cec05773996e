import { FormTextField } from '../../components/common/FormTextField';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { createTextRules } from '../../utils/validation';

/** An entry's note or a correction's reason. Without `requiredMessage` it may be empty. */
export function NoteField({ requiredMessage, ...props }) {
  return (
    <FormTextField
      rules={createTextRules({ maxLength: MAX_NOTE_LENGTH, requiredMessage })}
      characterLimit={MAX_NOTE_LENGTH}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      {...props}
    />
  );
}
